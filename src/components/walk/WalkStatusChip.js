import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement.js';
import { colors, floatingShadow, spacing, tones } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

const ICON_BOX_SIZE = 32;

/** `tone` is a key of `tones`. Only a change of `title` is announced, because `detail` may tick. */
function WalkStatusChip({ tone, icon, title, detail }) {
  useVoiceOverAnnouncement(title);
  return (
    <View testID="walk-status" style={styles.chip}>
      <View style={[styles.icon, { backgroundColor: tones[tone].foreground }]}>
        <Icon name={icon} size={18} color={colors.onPrimary} />
      </View>
      <View style={styles.text}>
        <AppText role="status" aria-live="polite" variant="detail" isBold>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...floatingShadow,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.small,
    paddingRight: spacing.medium,
    borderRadius: 26,
    backgroundColor: colors.surface,
  },
  icon: {
    width: ICON_BOX_SIZE,
    height: ICON_BOX_SIZE,
    borderRadius: ICON_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The minimum keeps the chip's width steady while an age ticks.
  text: { minWidth: 100, flexShrink: 1 },
  detail: { fontVariant: ['tabular-nums'] },
});

export default WalkStatusChip;
