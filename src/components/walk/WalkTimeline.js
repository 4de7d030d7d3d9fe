import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import { formatDuration, formatTime } from '../../utils/dateFormat.js';
import { OUTAGE_CAUSE_LABELS } from '../../utils/outageCauseLabels.js';
import { TIMELINE_LABELS } from '../../utils/walkLabels.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';
import EventBadge from './EventBadge.js';

const BADGE_SIZE = 28;

const formatEntryTitle = ({ type, durationMs }) =>
  type === 'gap'
    ? `${TIMELINE_LABELS.gap.name} for ${formatDuration(durationMs)}`
    : TIMELINE_LABELS[type].name;

/** The `timeline` of a walk report. A press on an entry calls `onSelect(timeMs)`. */
function WalkTimeline({ timeline, timeZone, onSelect }) {
  return (
    <View testID="walk-timeline">
      <View style={styles.connector} />
      {timeline.map((entry, index) => (
        <Touchable
          key={index}
          accessibilityHint="Shows this moment on the map"
          style={styles.entry}
          onPress={() => onSelect(entry.timeMs)}
        >
          <EventBadge type={entry.type} size={BADGE_SIZE} />
          <View style={styles.text}>
            <AppText>{formatEntryTitle(entry)}</AppText>
            {entry.cause && (
              <AppText variant="caption" color="textSecondary">
                {OUTAGE_CAUSE_LABELS[entry.cause].past}
              </AppText>
            )}
          </View>
          <AppText variant="detail" color="textSecondary">
            {formatTime(new Date(entry.timeMs), timeZone)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: {
    position: 'absolute',
    top: sizes.touchTarget / 2,
    bottom: sizes.touchTarget / 2,
    left: BADGE_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.divider,
  },
  entry: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});

export default memo(WalkTimeline);
