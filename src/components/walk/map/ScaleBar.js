import { StyleSheet, View } from 'react-native';
import { colors, mapColors, spacing } from '../../../styles/theme.js';
import AppText from '../../common/AppText.js';

function ScaleBar({ label, width, insets }) {
  return (
    <View testID="scale-bar" style={[styles.container, { left: insets.left, bottom: insets.bottom }]}>
      <AppText variant="caption" isBold style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.bar, { width: Math.round(width) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', marginHorizontal: spacing.medium, marginVertical: spacing.compact },
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.tiny,
    borderRadius: spacing.tiny,
    backgroundColor: mapColors.land,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textPrimary },
});

export default ScaleBar;
