import { changeDates } from '../../functions/domain/bookingDates.js';
import {
  changeSelection,
  createSelection,
  isAvailableOnDates,
  listWalkDurations,
  quoteSelection,
} from '../../functions/domain/periodSelection.js';

const PROVIDER = {
  timeZone: 'America/Los_Angeles',
  availability: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '08:00', end: '18:00' })),
  services: [
    { kind: 'walk', priceMinor: 2000 },
    { kind: 'boarding', priceMinor: 5000 },
  ],
};
const FRIDAY = '2027-03-12';
const SATURDAY = '2027-03-13';
const MONDAY = '2027-03-15';
const getFridayAt = (timeOfDay) => new Date(`${FRIDAY}T${timeOfDay}-08:00`);

test.each([
  ['07:00', { kind: 'walk' }, { startDate: FRIDAY, startTime: '12:00', durationMinutes: 30 }],
  ['14:10', { kind: 'walk' }, { startDate: FRIDAY, startTime: '15:15' }],
  ['17:00', { kind: 'walk' }, { startDate: MONDAY, startTime: '12:00' }],
  ['17:00', { kind: 'walk', startDate: FRIDAY }, { startDate: FRIDAY, startTime: '17:15' }],
  ['07:00', { kind: 'walk', startDate: SATURDAY }, { startDate: MONDAY }],
  ['07:00', { kind: 'walk', startDate: '2026-01-01' }, { startDate: FRIDAY }],
  [
    '14:10',
    { kind: 'walk', startTime: '09:30', durationMinutes: 45 },
    { startDate: MONDAY, startTime: '09:30', durationMinutes: 45 },
  ],
  ['07:00', { kind: 'walk', startTime: '20:00' }, { startDate: FRIDAY, startTime: '17:30' }],
  [
    '07:00',
    { kind: 'boarding' },
    { startDate: FRIDAY, startTime: '09:00', endDate: MONDAY, endTime: '17:00' },
  ],
  [
    '14:10',
    { kind: 'daycare' },
    { startDate: MONDAY, startTime: '08:00', endDate: MONDAY, endTime: '17:00' },
  ],
])('on Friday at %s, criteria %j default to %j', (timeOfDay, criteria, expected) => {
  expect(createSelection(PROVIDER, criteria, getFridayAt(timeOfDay))).toMatchObject(expected);
});

test('a longer walk moves its start to the latest time that fits', () => {
  const now = getFridayAt('07:00');
  const selection = createSelection(PROVIDER, { kind: 'walk', startTime: '17:30' }, now);
  expect(changeSelection(PROVIDER, selection, { durationMinutes: 90 }, now).startTime).toBe('16:30');
});

test('offers the walk lengths that still fit on the date', () => {
  const selection = { startDate: FRIDAY, durationMinutes: 30 };
  expect(listWalkDurations(PROVIDER, selection, getFridayAt('16:20'))).toEqual([30, 45, 60, 90]);
});

test('quotes a stay across the daylight-saving change by its nights', () => {
  const now = getFridayAt('07:00');
  expect(
    quoteSelection(PROVIDER, createSelection(PROVIDER, { kind: 'boarding' }, now), now).quote,
  ).toMatchObject({
    start: new Date('2027-03-12T09:00-08:00'),
    end: new Date('2027-03-15T17:00-07:00'),
    unitCount: 3,
    priceMinor: 15_000,
  });
});

test.each([
  ['12:01', {}, 'start-in-past'],
  ['07:00', { availability: [{ weekday: 5, start: '13:00', end: '18:00' }] }, 'outside-availability'],
  ['07:00', { services: [] }, 'service-not-offered'],
])(
  'a saved noon walk, quoted at %s after the profile change %j, has errorCode=%s',
  (timeOfDay, changes, errorCode) => {
    const selection = createSelection(PROVIDER, { kind: 'walk' }, getFridayAt('07:00'));
    expect(quoteSelection({ ...PROVIDER, ...changes }, selection, getFridayAt(timeOfDay))).toEqual({
      errorCode,
    });
  },
);

test.each([
  ['17:29', 'walk', FRIDAY, FRIDAY, true],
  ['17:31', 'walk', FRIDAY, FRIDAY, false],
  ['07:00', 'walk', SATURDAY, SATURDAY, false],
  ['07:00', 'boarding', FRIDAY, SATURDAY, false],
  ['17:50', 'boarding', FRIDAY, MONDAY, true],
  ['17:50', 'daycare', FRIDAY, FRIDAY, false],
])(
  'on Friday at %s, %s from %s to %s has isAvailable=%s',
  (timeOfDay, kind, startDate, endDate, expected) => {
    expect(isAvailableOnDates(PROVIDER, { kind, startDate, endDate }, getFridayAt(timeOfDay))).toBe(expected);
  },
);

test.each([
  [{ startDate: '2027-03-30' }, '2027-04-02'],
  [{ startDate: null }, null],
  [{ kind: 'daycare' }, FRIDAY],
  [{ endDate: FRIDAY }, SATURDAY],
  [{ endDate: '2028-01-01' }, '2027-06-10'],
])('the change %j to a three-night boarding gives endDate=%s', (changes, expectedEndDate) => {
  expect(changeDates({ kind: 'boarding', startDate: FRIDAY, endDate: MONDAY }, changes).endDate).toBe(
    expectedEndDate,
  );
});
