import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a `count` of 0. */
function CountBadge({ count = 0, style }) {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="caption" color="onPrimary" isBold isCentered maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: 10,
    backgroundColor: colors.error,
  },
});

export default CountBadge;
