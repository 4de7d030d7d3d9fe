import { StyleSheet, View } from 'react-native';
import { listWeekdaySlots } from '../../../functions/domain/availability.js';
import { spacing } from '../../styles/theme.js';
import {
  formatForeignTimeZone,
  formatTimeOfDay,
  formatWeekday,
  WEEKDAYS_FROM_MONDAY,
} from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import IconText from '../common/IconText.js';

const formatSlot = ({ start, end }) =>
  start === '00:00' && end === '24:00' ? 'All day' : `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;

function WeeklyHours({ availability, timeZone }) {
  const zoneName = formatForeignTimeZone(timeZone, new Date());
  return (
    <View style={styles.rows}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const hours = listWeekdaySlots(availability, weekday).map(formatSlot).join('\n');
        return (
          <View key={weekday} accessible style={styles.row}>
            <AppText variant="detail">{formatWeekday(weekday)}</AppText>
            <AppText variant="detail" color="textSecondary" isBold={Boolean(hours)} style={styles.hours}>
              {hours || 'Unavailable'}
            </AppText>
          </View>
        );
      })}
      {zoneName && <IconText icon="earth">Shown in {zoneName}</IconText>}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.small },
  row: { flexDirection: 'row', gap: spacing.small },
  hours: { flex: 1, textAlign: 'right' },
});

export default WeeklyHours;
