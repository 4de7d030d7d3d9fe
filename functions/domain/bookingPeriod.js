import { millisecondsInHour } from 'date-fns/constants';
import { isAvailableThroughout } from './availability.js';
import { LIMITS } from './limits.js';
import { countUnits } from './pricing.js';
import { countNights } from './zonedTime.js';

function checkLength({ kind, start, end, timeZone }) {
  if (kind === 'walk') return end - start > LIMITS.walkHours * millisecondsInHour ? 'walk-too-long' : null;
  const unitCount = countUnits({ kind, start, end, timeZone });
  if (unitCount === 0) return 'boarding-without-night';
  return unitCount <= LIMITS.stayDays ? null : 'stay-too-long';
}

// A walk needs the provider throughout; a stay needs them at the drop-off and at the pickup.
function checkAvailability({ kind, start, end, ...schedule }) {
  const isAvailable =
    kind === 'walk'
      ? isAvailableThroughout(schedule, start, end)
      : [start, end].every((instant) => isAvailableThroughout(schedule, instant, instant));
  return isAvailable ? null : 'outside-availability';
}

/**
 * Returns the error code that refuses `period` at `now`, or null if it can be requested.
 * @param {{ kind: string, start: Date, end: Date, timeZone: string, availability: object[] }} period
 *   `timeZone` and `availability` are the provider's.
 */
export function checkBookingPeriod(period, now) {
  const { start, end, timeZone } = period;
  if (end <= start) return 'end-before-start';
  if (start < now) return 'start-in-past';
  // Negated, so that a date past the year 9999, whose count is NaN, is refused too.
  if (!(countNights({ start: now, end: start, timeZone }) <= LIMITS.advanceDays)) return 'start-too-far';
  return checkLength(period) ?? checkAvailability(period);
}
