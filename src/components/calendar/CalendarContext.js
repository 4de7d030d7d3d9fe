import { createContext } from 'react';

/**
 * Reaches the header and the days, to which react-native-calendars passes only its own props.
 * @typedef {object} CalendarOptions
 * @property {string | null} value The selected date key.
 * @property {{ minDate: string, maxDate: string }} dateRange The dates that can be selected.
 * @property {(dateKey: string) => boolean} [isDateAvailable] Disables further dates.
 * @property {{ startDate: string, endDate: string }} [highlightedDates]
 */

export const CalendarContext = createContext(null);
