// Booking dates are `{ kind, startDate, endDate }`, with date keys. A walk's `endDate` is its `startDate`.
import { LIMITS } from './limits.js';
import { addDaysToDateKey, countDaysBetween, getDateKey } from './zonedTime.js';

const NIGHT_COUNT_RANGES = {
  walk: [0, 0],
  boarding: [1, LIMITS.stayDays],
  daycare: [0, LIMITS.stayDays - 1],
};

const createDateRange = (dateKey, [minDayCount, maxDayCount]) => ({
  minDate: addDaysToDateKey(dateKey, minDayCount),
  maxDate: addDaysToDateKey(dateKey, maxDayCount),
});

export const getStartDateRange = (timeZone, now) =>
  createDateRange(getDateKey(now, timeZone), [0, LIMITS.advanceDays]);

export const getEndDateRange = ({ kind, startDate }) => createDateRange(startDate, NIGHT_COUNT_RANGES[kind]);

/** Returns the date of the range that is nearest to `dateKey`, or `minDate` if `dateKey` is missing. */
export function clampDate(dateKey, { minDate, maxDate }) {
  if (!dateKey || dateKey < minDate) return minDate;
  return dateKey > maxDate ? maxDate : dateKey;
}

/** Applies `changes` and keeps `endDate` valid: a new start keeps the length, and a new kind resets it. */
export function changeDates(dates, changes) {
  const changed = { ...dates, ...changes };
  if (!changed.startDate) return { ...changed, endDate: null };
  const keepsLength = dates.endDate && changed.kind === dates.kind;
  const nightCount = keepsLength ? countDaysBetween(dates.startDate, dates.endDate) : 0;
  const endDate = changes.endDate ?? addDaysToDateKey(changed.startDate, nightCount);
  return { ...changed, endDate: clampDate(endDate, getEndDateRange(changed)) };
}
