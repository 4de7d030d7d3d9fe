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

function listTimeLines(period) {
  const { kind, start, end, timeZone } = period;
  if (kind === 'walk') {
    return [
      { icon: 'calendar-blank-outline', text: formatPeriodDays(period) },
      { icon: 'clock-outline', text: formatPeriodTimes(period) },
    ];
  }
  return [
    { icon: 'calendar-import', text: `Drop-off ${formatDayAndTime(start, timeZone)}` },
    { icon: 'calendar-export', text: `Pickup ${formatDayAndTime(end, timeZone)}` },
  ];
}

function getServiceLine({ kind, start, end, unitCount }) {
  const { name, unit, icon } = SERVICE_LABELS[kind];
  return {
    icon,
    text: `${name} · ${kind === 'walk' ? formatDuration(end - start) : formatCount(unitCount, unit)}`,
  };
}

const renderLine = ({ icon, text }) => (
  <IconText key={icon} icon={icon} color="textPrimary">
    {text}
  </IconText>
);

/** The dates, times and service of `period`, a booking or a quote, then `children`. Compact lines pair up. */
function PeriodLines({ period, isCompact, children }) {
  const groupStyle = [styles.lines, isCompact && styles.compact];
  return (
    <View style={styles.lines}>
      <View style={groupStyle}>{listTimeLines(period).map(renderLine)}</View>
      <View style={groupStyle}>
        {renderLine(getServiceLine(period))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { rowGap: spacing.small, columnGap: spacing.medium },
  compact: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default PeriodLines;
