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

const findInterval = (intervals, instant) =>
  intervals.find(({ startMs, endMs }) => startMs <= instant && instant <= endMs);

/** Returns whether slots cover all of `start` to `end`, which may be one instant. Slot ends are inclusive. */
export function isAvailableThroughout({ availability, timeZone }, start, end) {
  const steps = listSteps(timeZone, start.getTime(), end.getTime());
  return findInterval(listOpenIntervals(availability, steps), start)?.endMs >= end;
}

/**
 * Returns the quarter hours of `dateKey` that are inside a slot and later than `after`, each with `openMinutes`,
 * for how long the provider then stays available, counted up to `maxMinutes`.
 */
function listOpenings(schedule, { dateKey, after, maxMinutes }) {
  if (!isAvailableOnWeekday(schedule, dateKey)) return [];
  const { availability, timeZone } = schedule;
  const noonMs = createZonedDate(dateKey, '12:00', timeZone).getTime();
  const toMs = noonMs + MAX_HALF_DAY_MS + maxMinutes * millisecondsInMinute;
  const steps = listSteps(timeZone, noonMs - MAX_HALF_DAY_MS, toMs);
  const intervals = listOpenIntervals(availability, steps);
  return steps
    .filter((step) => step.dateKey === dateKey)
    .filter((step, _, daySteps) => step === daySteps.find(({ timeOfDay }) => timeOfDay === step.timeOfDay))
    .flatMap(({ epochMs, timeOfDay }) => {
      const interval = epochMs > after && findInterval(intervals, epochMs);
      if (!interval) return [];
      const openMinutes = Math.min(maxMinutes, (interval.endMs - epochMs) / millisecondsInMinute);
      return { timeOfDay, date: new Date(epochMs), openMinutes };
    });
}

/**
 * Returns `{ timeOfDay, date }` for each quarter hour of `dateKey` that is later than the Date `after` and
 * from which the provider is available for `durationMinutes`. A time that the clocks skip is left out, and
 * a time that they repeat means its first occurrence.
 */
export const listAvailableTimes = (schedule, { dateKey, after, durationMinutes = 0 }) =>
  listOpenings(schedule, { dateKey, after, maxMinutes: durationMinutes })
    .filter(({ openMinutes }) => openMinutes === durationMinutes)
    .map(({ timeOfDay, date }) => ({ timeOfDay, date }));

/** Returns the entries of `durationsMinutes` for which `listAvailableTimes` has a time. */
export function listAvailableDurations(schedule, { dateKey, after, durationsMinutes }) {
  const openings = listOpenings(schedule, { dateKey, after, maxMinutes: Math.max(...durationsMinutes) });
  return durationsMinutes.filter((minutes) => openings.some(({ openMinutes }) => openMinutes >= minutes));
}
