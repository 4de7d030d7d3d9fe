import { millisecondsInDay } from 'date-fns/constants';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

// A date key is a calendar date as "yyyy-MM-dd"; a time of day is "HH:mm".

// Hermes on iOS knows these zones only by their former names, which every runtime accepts.
const FORMER_ZONE_NAMES = { 'Asia/Kolkata': 'Asia/Calcutta', 'Europe/Kyiv': 'Europe/Kiev' };

export const getIntlZoneName = (timeZone) => FORMER_ZONE_NAMES[timeZone] ?? timeZone;

const formatters = new Map();

// date-fns-tz formats through the device's own zone, which shifts times inside that zone's DST gap.
export function getZonedParts(date, timeZone) {
  if (!formatters.has(timeZone)) {
    const digits = '2-digit';
    const fields = { year: 'numeric', month: digits, day: digits, hour: digits, minute: digits };
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { timeZone: getIntlZoneName(timeZone), hourCycle: 'h23', ...fields }),
    );
  }
  const [month, day, year, hour, minute] = formatters.get(timeZone).format(date).match(/\d+/g);
  return { dateKey: `${year}-${month}-${day}`, timeOfDay: `${hour}:${minute}` };
}

export const getDateKey = (date, timeZone) => getZonedParts(date, timeZone).dateKey;

export const getTimeOfDay = (date, timeZone) => getZonedParts(date, timeZone).timeOfDay;

/** Returns the instant at which clocks in `timeZone` show `timeOfDay` on `dateKey`. */
export const createZonedDate = (dateKey, timeOfDay, timeZone) =>
  fromZonedTime(`${dateKey}T${timeOfDay}:00`, getIntlZoneName(timeZone));

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = (dateKey) => new Date(dateKey).getUTCDay();

export const addDaysToDateKey = (dateKey, dayCount) =>
  new Date(Date.parse(dateKey) + dayCount * millisecondsInDay).toISOString().slice(0, 10);

export const countDaysBetween = (startDateKey, endDateKey) =>
  (Date.parse(endDateKey) - Date.parse(startDateKey)) / millisecondsInDay;

/** Returns the number of midnights in `timeZone` between `start` and `end`. */
export const countNights = ({ start, end, timeZone }) =>
  countDaysBetween(getDateKey(start, timeZone), getDateKey(end, timeZone));
