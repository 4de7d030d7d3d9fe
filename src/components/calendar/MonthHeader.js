import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import { formatMonth, formatShortWeekday } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import { CalendarContext } from './CalendarContext.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The `customHeader` of react-native-calendars; `month` is an XDate. */
function MonthHeader({ month, addMonth }) {
  const { minDate, maxDate } = useContext(CalendarContext).dateRange;
  const monthKey = month.toString('yyyy-MM');
  const getArrowProps = (monthCount, isDisabled) => ({
    isDisabled,
    color: isDisabled ? colors.divider : colors.primary,
    onPress: () => addMonth(monthCount),
  });
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          {...getArrowProps(-1, minDate.startsWith(monthKey))}
        />
        <AppText isBold isCentered style={styles.cell}>
          {formatMonth(`${monthKey}-01`)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          {...getArrowProps(1, maxDate.startsWith(monthKey))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {formatShortWeekday(weekday)}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.tiny },
  cell: { flex: 1 },
});

export default MonthHeader;
