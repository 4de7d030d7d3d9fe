import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import {
  formatCount,
  formatDayAndTime,
  formatPeriodDays,
  formatPeriodTimes,
} from '../../utils/bookingLabels.js';
import { formatDuration } from '../../utils/dateFormat.js';
import { SERVICE_LABELS } from '../../utils/labels.js';
import IconText from '../common/IconText.js';

function listLines(period, isCompact) {
  const { kind, start, end, timeZone, unitCount } = period;
  const { name, unit, icon } = SERVICE_LABELS[kind];
  const length = kind === 'walk' ? formatDuration(end - start) : formatCount(unitCount, unit);
  const timeLines =
    kind === 'walk' || isCompact
      ? [
          { icon: 'calendar-blank-outline', text: formatPeriodDays(period) },
          { icon: 'clock-outline', text: formatPeriodTimes(period) },
        ]
      : [
          { icon: 'calendar-import', text: `Drop-off ${formatDayAndTime(start, timeZone)}` },
          { icon: 'calendar-export', text: `Pickup ${formatDayAndTime(end, timeZone)}` },
        ];
  return [...timeLines, { icon, text: `${name} · ${length}` }];
}

/** The dates, times and service of `period`, which is a booking or a quote. Compact lines share rows. */
function PeriodLines({ period, isCompact, children }) {
  return (
    <View style={[styles.lines, isCompact && styles.compact]}>
      {listLines(period, isCompact).map(({ icon, text }) => (
        <IconText key={icon} icon={icon} color={isCompact ? 'textSecondary' : 'textPrimary'}>
          {text}
        </IconText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { rowGap: spacing.small, columnGap: spacing.medium },
  compact: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default PeriodLines;
