import { addMinutes } from 'date-fns/addMinutes';
import {
  convertToMinutes,
  isAvailableOnWeekday,
  listAvailableDurations,
  listAvailableTimes,
} from './availability.js';
import { changeDates, clampDate, getEndDateRange, getStartDateRange } from './bookingDates.js';
import { checkBookingPeriod } from './bookingPeriod.js';
import { LIMITS } from './limits.js';
import { calculatePrice, WALK_BLOCK_MINUTES } from './pricing.js';
import { addDaysToDateKey } from './zonedTime.js';

/**
 * A booking period as the owner picks it, on the provider's calendar and clock.
 * @typedef {object} Selection
 * @property {string} kind
 * @property {string} startDate
 * @property {string | null} startTime Null if no time is available on `startDate`.
 * @property {string} endDate
 * @property {string | null} endTime A stay's pickup time.
 * @property {number} durationMinutes A walk's length.
 */

const PREFERRED_TIMES = {
  walk: { startTime: '12:00', endTime: null },
  boarding: { startTime: '09:00', endTime: '17:00' },
  daycare: { startTime: '08:00', endTime: '17:00' },
};
const WALK_DURATIONS_MINUTES = [30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 420, LIMITS.walkHours * 60];
// A default start leaves the provider this long to answer. The owner may pick an earlier one.
const DEFAULT_NOTICE_MINUTES = 60;
// The first date may be partly over, so a search covers its weekday twice.
const SEARCH_DAY_COUNT = 8;
const EPOCH = new Date(0);

const listDatesFrom = (dateKey, { maxDate }) =>
  Array.from({ length: SEARCH_DAY_COUNT }, (_, index) => addDaysToDateKey(dateKey, index)).filter(
    (candidate) => candidate <= maxDate,
  );

function findNearestTime(times, timeOfDay) {
  const getDistance = (time) => Math.abs(convertToMinutes(time.timeOfDay) - convertToMinutes(timeOfDay));
  return [...times].sort((left, right) => getDistance(left) - getDistance(right))[0]?.timeOfDay ?? null;
}

/** Returns the times on `startDate`, later than the Date `after`, at which the selection can start. */
export function listStartTimes(provider, { kind, startDate, endDate, durationMinutes }, after) {
  if (kind === 'walk') return listAvailableTimes(provider, { dateKey: startDate, after, durationMinutes });
  const times = listAvailableTimes(provider, { dateKey: startDate, after });
  // A one-day stay needs the day's last time for its pickup.
  return startDate === endDate ? times.slice(0, -1) : times;
}

/** Returns the times on `endDate` at which a stay can end. */
export const listEndTimes = (provider, { startDate, startTime, endDate }) =>
  listAvailableTimes(provider, { dateKey: endDate, after: EPOCH }).filter(
    ({ timeOfDay }) => endDate > startDate || timeOfDay > startTime,
  );

/** Returns the walk lengths, in minutes, that fit on `startDate`, and the selected one. */
export function listWalkDurations(provider, { startDate: dateKey, durationMinutes }, after) {
  const durations = listAvailableDurations(provider, {
    dateKey,
    after,
    durationsMinutes: WALK_DURATIONS_MINUTES,
  });
  return [...new Set([...durations, durationMinutes])].sort((left, right) => left - right);
}

/** Applies `changes`, then moves the end date and the times to the nearest available ones. */
export function changeSelection(provider, selection, changes, now) {
  const changed = changeDates(selection, changes);
  const preferredTimes = PREFERRED_TIMES[changed.kind];
  const { startTime, endTime } = changed.kind === selection.kind ? changed : preferredTimes;
  changed.endDate =
    listDatesFrom(changed.endDate, getEndDateRange(changed)).find((dateKey) =>
      isAvailableOnWeekday(provider, dateKey),
    ) ?? changed.endDate;
  changed.startTime = findNearestTime(
    listStartTimes(provider, changed, now),
    startTime ?? preferredTimes.startTime,
  );
  changed.endTime =
    changed.kind === 'walk'
      ? null
      : findNearestTime(listEndTimes(provider, changed), endTime ?? preferredTimes.endTime);
  return changed;
}

/** Returns the default selection for a `kind` and, optionally, any other fields of a Selection. */
export function createSelection(provider, criteria, now) {
  const requested = { durationMinutes: WALK_BLOCK_MINUTES, ...criteria };
  const selectDate = (startDate, after) => changeSelection(provider, requested, { startDate }, after);
  const startDateRange = getStartDateRange(provider.timeZone, now);
  const firstDate = clampDate(criteria.startDate, startDateRange);
  const acceptsAnyTime = criteria.kind === 'walk' && !criteria.startTime;

  for (const dateKey of listDatesFrom(firstDate, startDateRange)) {
    const isRequestedDate = dateKey === criteria.startDate;
    let selection = selectDate(dateKey, addMinutes(now, DEFAULT_NOTICE_MINUTES));
    // Short notice is better than leaving the requested date.
    if (isRequestedDate && !selection.startTime) selection = selectDate(dateKey, now);
    if (!selection.startTime) continue;
    // A stay or a repeated walk skips today if its usual start has passed.
    if (isRequestedDate || acceptsAnyTime || selection.startTime === selectDate(dateKey, EPOCH).startTime)
      return selection;
  }
  return selectDate(firstDate, now);
}

/** Returns whether some booking of `dates.kind` fits the provider's availability on `dates`. */
export const isAvailableOnDates = (provider, dates, now) =>
  isAvailableOnWeekday(provider, dates.endDate) &&
  listStartTimes(provider, { ...dates, durationMinutes: WALK_BLOCK_MINUTES }, now).length > 0;

/**
 * Returns `{ errorCode }` if `selection` cannot be requested at `now`. Otherwise returns `{ quote }`, which
 * has a booking's `kind`, `start`, `end`, `timeZone` and price fields.
 */
export function quoteSelection(provider, selection, now) {
  const { kind, startTime, endTime, durationMinutes } = selection;
  const { timeZone, availability, services } = provider;
  const unitPriceMinor = services.find((service) => service.kind === kind)?.priceMinor;
  if (!unitPriceMinor) return { errorCode: 'service-not-offered' };
  const findDate = (times, timeOfDay) => times.find((time) => time.timeOfDay === timeOfDay)?.date;
  const start = findDate(listStartTimes(provider, selection, EPOCH), startTime);
  const end =
    kind === 'walk'
      ? start && addMinutes(start, durationMinutes)
      : findDate(listEndTimes(provider, selection), endTime);
  if (!start || !end) return { errorCode: 'outside-availability' };
  const period = { kind, start, end, timeZone };
  const errorCode = checkBookingPeriod({ ...period, availability }, now);
  if (errorCode) return { errorCode };
  return { quote: { ...period, unitPriceMinor, ...calculatePrice({ ...period, unitPriceMinor }) } };
}
