import { Calendar } from 'react-native-calendars';
import { clampDate } from '../../../functions/domain/bookingDates.js';
import { CalendarContext } from './CalendarContext.js';
import CalendarDay from './CalendarDay.js';
import MonthHeader from './MonthHeader.js';

const THEME = { weekVerticalMargin: 1 };
const CONTAINER_STYLE = { paddingLeft: 0, paddingRight: 0 };

/** Takes the values of CalendarContext as props. `onSelect` receives a date key. */
function MonthCalendar({ onSelect, ...options }) {
  return (
    <CalendarContext value={options}>
      <Calendar
        initialDate={clampDate(options.value, options.dateRange)}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        theme={THEME}
        style={CONTAINER_STYLE}
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
    </CalendarContext>
  );
}

export default MonthCalendar;
