// The only module that formats dates, times and durations. `timeZone` defaults to the device's.
import { millisecondsInMinute } from 'date-fns/constants';
import { getDateKey, getIntlZoneName, getTimeOfDay } from '../../functions/domain/zonedTime.js';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
};
const SUNDAY_DAY_OF_JANUARY_1970 = 4;
const formatters = new Map();

function formatInZone(formatName, date, timeZone) {
  const key = `${formatName}:${timeZone}`;
  if (!formatters.has(key)) {
    formatters.set(
      key,
      new Intl.DateTimeFormat(undefined, {
        ...FORMAT_OPTIONS[formatName],
        timeZone: getIntlZoneName(timeZone),
      }),
    );
  }
  return formatters.get(key).format(date);
}

const padTwoDigits = (value) => String(value).padStart(2, '0');

export const getDeviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

// Hermes on iOS accepts some zone names only after reporting them as the device's.
getDeviceTimeZone();

/** "3:05 PM" */
export const formatTime = (date, timeZone = getDeviceTimeZone()) => formatInZone('time', date, timeZone);

/** "Jan 7, 2027" */
export const formatDate = (date, timeZone = getDeviceTimeZone()) => formatInZone('date', date, timeZone);

/** "Thu, Jan 7", or the full date outside the current year. */
export function formatDay(date, timeZone = getDeviceTimeZone()) {
  const isCurrentYear = getDateKey(date, timeZone).startsWith(String(new Date().getFullYear()));
  return formatInZone(isCurrentYear ? 'day' : 'date', date, timeZone);
}

export const formatDateKey = (dateKey) => formatDay(new Date(dateKey), 'UTC');

export const formatFullDateKey = (dateKey) => formatDate(new Date(dateKey), 'UTC');

/** Formats "HH:mm" for the locale. */
export const formatTimeOfDay = (timeOfDay) =>
  formatTime(new Date(Date.UTC(1970, 0, 1, ...timeOfDay.split(':').map(Number))), 'UTC');

/** "January 2027" */
export const formatMonth = (dateKey) => formatInZone('month', new Date(dateKey), 'UTC');

/** `month` is 1 for January. */
export const formatShortMonth = (month) =>
  formatInZone('shortMonth', new Date(Date.UTC(1970, month - 1)), 'UTC');

/** `weekday` is 0 for Sunday. */
const createWeekdayDate = (weekday) => new Date(Date.UTC(1970, 0, SUNDAY_DAY_OF_JANUARY_1970 + weekday));

export const formatWeekday = (weekday) => formatInZone('weekday', createWeekdayDate(weekday), 'UTC');

export const formatShortWeekday = (weekday) =>
  formatInZone('shortWeekday', createWeekdayDate(weekday), 'UTC');

/** "Los Angeles time" */
export const formatTimeZone = (timeZone) => `${timeZone.split('/').pop().replaceAll('_', ' ')} time`;

/** Names `timeZone` if its clocks differ from the device's at `date`; otherwise returns null. */
export function formatForeignTimeZone(timeZone, date) {
  const getWallClock = (zone) => `${getDateKey(date, zone)} ${getTimeOfDay(date, zone)}`;
  return getWallClock(timeZone) === getWallClock(getDeviceTimeZone()) ? null : formatTimeZone(timeZone);
}

/** "40 s", "45 min", "1 h 5 min", "2 d 3 h" */
export function formatDuration(durationMs) {
  const minuteCount = Math.floor(durationMs / millisecondsInMinute);
  if (minuteCount < 1) return `${Math.max(0, Math.floor(durationMs / 1000))} s`;
  const hourCount = Math.floor(minuteCount / 60);
  const parts =
    hourCount < 24
      ? { h: hourCount, min: minuteCount % 60 }
      : { d: Math.floor(hourCount / 24), h: hourCount % 24 };
  return Object.entries(parts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}`)
    .join(' ');
}

/** "07:32", "1:07:32" */
export function formatTimer(durationMs) {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000));
  const hourCount = Math.floor(secondCount / 3600);
  const minutesAndSeconds = `${padTwoDigits(Math.floor(secondCount / 60) % 60)}:${padTwoDigits(secondCount % 60)}`;
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}
