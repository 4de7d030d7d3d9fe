import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../styles/theme.js';
import AppText from '../../common/AppText.js';

function ScaleBar({ label, width, insets }) {
  return (
    <View testID="scale-bar" style={[styles.container, { left: insets.left, bottom: insets.bottom }]}>
      <AppText variant="caption" isBold>
        {label}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', marginHorizontal: spacing.medium, marginVertical: spacing.compact },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textPrimary },
});

export default ScaleBar;
