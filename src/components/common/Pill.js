import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** `tone` is a key of `tones`. */
function Pill({ label, icon, tone = 'accepted', style }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="caption" isBold style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default Pill;
