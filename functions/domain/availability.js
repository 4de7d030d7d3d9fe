// A schedule is `{ availability, timeZone }`, as stored on a provider profile.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createZonedDate, getWeekday, getZonedParts } from './zonedTime.js';

// Every UTC offset and daylight-saving change is aligned to 15 minutes, so no clock jumps inside a step.
const STEP_MINUTES = 15;
const STEP_MS = STEP_MINUTES * millisecondsInMinute;
const MAX_HALF_DAY_MS = 14 * millisecondsInHour;

/** Returns "HH:mm" as minutes since midnight. */
export function convertToMinutes(timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the wall clock of every step that touches the range from `fromMs` to `toMs`. */
function listSteps(timeZone, fromMs, toMs) {
  const steps = [];
  for (let epochMs = (Math.ceil(fromMs / STEP_MS) - 1) * STEP_MS; epochMs <= toMs; epochMs += STEP_MS) {
    steps.push({ epochMs, ...getZonedParts(epochMs, timeZone) });
  }
  return steps;
}

/** Returns the slots of `weekday`, earliest first. */
export const listWeekdaySlots = (availability, weekday) =>
  availability
    .filter((slot) => slot.weekday === weekday)
    .sort((left, right) => convertToMinutes(left.start) - convertToMinutes(right.start));

/** Returns whether the weekday of `dateKey` has a slot. */
export const isAvailableOnWeekday = ({ availability }, dateKey) =>
  availability.some(({ weekday }) => weekday === getWeekday(dateKey));

/** Returns the instants within `steps` that slots cover. Slots that touch, also at midnight, are merged. */
function listOpenIntervals(availability, steps) {
  const intervals = [];
  for (const { epochMs, dateKey, timeOfDay } of steps) {
    const midnightMs = epochMs - convertToMinutes(timeOfDay) * millisecondsInMinute;
    for (const slot of listWeekdaySlots(availability, getWeekday(dateKey))) {
      const startMs = Math.max(epochMs, midnightMs + convertToMinutes(slot.start) * millisecondsInMinute);
      const endMs = Math.min(
        epochMs + STEP_MS,
        midnightMs + convertToMinutes(slot.end) * millisecondsInMinute,
      );
      if (startMs >= endMs) continue;
      const previous = intervals.at(-1);
      if (previous?.endMs >= startMs) previous.endMs = Math.max(previous.endMs, endMs);
      else intervals.push({ startMs, endMs });
    }
  }
  return intervals;
}

const containsRange = (intervals, startMs, endMs) =>
  intervals.some((interval) => interval.startMs <= startMs && endMs <= interval.endMs);

/** Returns whether slots cover all of `start` to `end`, which may be one instant. Slot ends are inclusive. */
export function isAvailableThroughout({ availability, timeZone }, start, end) {
  const steps = listSteps(timeZone, start.getTime(), end.getTime());
  return containsRange(listOpenIntervals(availability, steps), start.getTime(), end.getTime());
}

/**
 * Returns `{ timeOfDay, date }` for each quarter hour of `dateKey` that is later than the Date `after` and
 * from which the provider is available for `durationMinutes`. A time that the clocks skip is left out, and
 * a time that they repeat means its first occurrence.
 */
export function listAvailableTimes({ availability, timeZone }, { dateKey, after, durationMinutes = 0 }) {
  if (!isAvailableOnWeekday({ availability }, dateKey)) return [];
  const durationMs = durationMinutes * millisecondsInMinute;
  const noonMs = createZonedDate(dateKey, '12:00', timeZone).getTime();
  const steps = listSteps(timeZone, noonMs - MAX_HALF_DAY_MS, noonMs + MAX_HALF_DAY_MS + durationMs);
  const intervals = listOpenIntervals(availability, steps);
  return steps
    .filter((step) => step.dateKey === dateKey)
    .filter((step, _, daySteps) => step === daySteps.find(({ timeOfDay }) => timeOfDay === step.timeOfDay))
    .filter(({ epochMs }) => epochMs > after && containsRange(intervals, epochMs, epochMs + durationMs))
    .map(({ epochMs, timeOfDay }) => ({ timeOfDay, date: new Date(epochMs) }));
}
