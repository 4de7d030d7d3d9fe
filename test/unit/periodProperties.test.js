import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';
import { listAvailableTimes } from '../../functions/domain/availability.js';
import { checkBookingPeriod } from '../../functions/domain/bookingPeriod.js';
import {
  createSelection,
  listEndTimes,
  listStartTimes,
  quoteSelection,
} from '../../functions/domain/periodSelection.js';
import { SERVICE_KINDS } from '../../functions/domain/pricing.js';
import { addDaysToDateKey, countDaysBetween } from '../../functions/domain/zonedTime.js';

const PROPERTY_OPTIONS = { seed: 20270314, numRuns: 200 };
// A date on which each zone's clocks change, or any date for the zones whose clocks do not.
const ZONE_DATES = [
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07'],
  ['America/St_Johns', '2027-11-07'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Europe/London', '2027-03-28'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Asia/Kathmandu', '2028-02-29'],
  ['Pacific/Kiritimati', '2028-01-01'],
  ['Pacific/Pago_Pago', '2028-01-01'],
];

const formatMinutes = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

const createSlotArbitrary = (weekday) =>
  fc
    .uniqueArray(fc.oneof(fc.constantFrom(0, 288), fc.nat(48), fc.nat(288)), { minLength: 2, maxLength: 2 })
    .map((bounds) => ({
      weekday,
      start: formatMinutes(5 * Math.min(...bounds)),
      end: formatMinutes(5 * Math.max(...bounds)),
    }));

const scenarioArbitrary = fc
  .record({
    zoneDate: fc.constantFrom(...ZONE_DATES),
    dayOffset: fc.constantFrom(-1, 0, 0),
    slots: fc.tuple(
      ...[0, 1, 2, 3, 4, 5, 6].map((weekday) => fc.array(createSlotArbitrary(weekday), { maxLength: 2 })),
    ),
    durationMinutes: fc.constantFrom(30, 45, 120, 480),
  })
  .map(({ zoneDate: [timeZone, changeDate], dayOffset, slots, durationMinutes }) => ({
    provider: {
      timeZone,
      availability: slots.flat(),
      services: SERVICE_KINDS.map((kind) => ({ kind, priceMinor: 1000 })),
    },
    dateKey: addDaysToDateKey(changeDate, dayOffset),
    now: new Date(addDaysToDateKey(changeDate, -3)),
    durationMinutes,
  }));

const wallClocks = new Map();

/** The reference clock: "yyyy-MM-dd HH:mm:ss" from the runtime, without the code under test. */
function getWallClock(date, timeZone) {
  const key = `${timeZone} ${date.getTime()}`;
  if (!wallClocks.has(key)) wallClocks.set(key, date.toLocaleString('sv-SE', { timeZone }));
  return wallClocks.get(key);
}

/** The reference rule: every 5 minutes of the walk start inside a slot. */
function fitsSlots({ availability, timeZone }, start, durationMinutes) {
  return Array.from({ length: durationMinutes / 5 }).every((_, index) => {
    const [dateKey, time] = getWallClock(addMinutes(start, 5 * index), timeZone).split(' ');
    return availability.some(
      (slot) => slot.weekday === new Date(dateKey).getUTCDay() && slot.start <= time && time < slot.end,
    );
  });
}

test('the form offers exactly the walk starts that fit the slots', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ provider, dateKey, now, durationMinutes }) => {
      const firstOccurrences = new Map();
      for (let minutes = -24 * 60; minutes < 48 * 60; minutes += 15) {
        const date = addMinutes(new Date(dateKey), minutes);
        const wallClock = getWallClock(date, provider.timeZone);
        if (wallClock.startsWith(dateKey) && !firstOccurrences.has(wallClock)) {
          firstOccurrences.set(wallClock, { timeOfDay: wallClock.slice(11, 16), date });
        }
      }
      expect(listAvailableTimes(provider, { dateKey, after: now, durationMinutes })).toEqual(
        [...firstOccurrences.values()].filter(({ date }) => fitsSlots(provider, date, durationMinutes)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the server accepts exactly the walks that fit the slots', () => {
  fc.assert(
    fc.property(
      scenarioArbitrary,
      fc.integer({ min: -170, max: 290 }),
      ({ provider, dateKey, now, durationMinutes }, stepCount) => {
        const start = addMinutes(new Date(dateKey), 5 * stepCount);
        const period = { ...provider, kind: 'walk', start, end: addMinutes(start, durationMinutes) };
        expect(checkBookingPeriod(period, now)).toBe(
          fitsSlots(provider, start, durationMinutes) ? null : 'outside-availability',
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('every offered stay is accepted, at the picked wall clocks, and priced by its calendar dates', () => {
  const picksArbitrary = fc.record({
    kind: fc.constantFrom('boarding', 'daycare'),
    nightCount: fc.nat(4),
    startIndex: fc.nat(95),
    endIndex: fc.nat(95),
  });
  const pickTime = (times, index) => times[index % times.length]?.timeOfDay;
  fc.assert(
    fc.property(scenarioArbitrary, picksArbitrary, ({ provider, dateKey, now }, picks) => {
      const criteria = {
        kind: picks.kind,
        startDate: dateKey,
        endDate: addDaysToDateKey(dateKey, picks.nightCount),
      };
      const selection = createSelection(provider, criteria, now);
      selection.startTime = pickTime(listStartTimes(provider, selection, now), picks.startIndex);
      selection.endTime = pickTime(listEndTimes(provider, selection), picks.endIndex);
      const { kind, startDate, startTime, endDate, endTime } = selection;
      fc.pre(Boolean(startTime && endTime));

      const { quote, errorCode } = quoteSelection(provider, selection, now);
      expect(errorCode).toBeUndefined();
      expect(getWallClock(quote.start, provider.timeZone)).toBe(`${startDate} ${startTime}:00`);
      expect(getWallClock(quote.end, provider.timeZone)).toBe(`${endDate} ${endTime}:00`);
      expect(quote.unitCount).toBe(countDaysBetween(startDate, endDate) + (kind === 'daycare' ? 1 : 0));
    }),
    PROPERTY_OPTIONS,
  );
});
