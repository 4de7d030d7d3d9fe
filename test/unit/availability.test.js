import { isAvailableThroughout, listAvailableTimes } from '../../functions/domain/availability.js';

const EPOCH = new Date(0);
const SUNDAY = 0;
const MONDAY = 1;

const createSchedule = (timeZone, ...slots) => ({
  timeZone,
  availability: slots.map(([weekday, start, end]) => ({ weekday, start, end })),
});

const listTimesOfDay = (schedule, options) =>
  listAvailableTimes(schedule, { after: EPOCH, ...options }).map(({ timeOfDay }) => timeOfDay);

test('offers the quarter hours from which a walk fits inside a slot', () => {
  const schedule = createSchedule('Asia/Kathmandu', [MONDAY, '14:00', '14:45'], [MONDAY, '09:10', '10:20']);
  expect(listAvailableTimes(schedule, { dateKey: '2027-03-01', after: EPOCH, durationMinutes: 45 })).toEqual([
    { timeOfDay: '09:15', date: new Date('2027-03-01T09:15+05:45') },
    { timeOfDay: '09:30', date: new Date('2027-03-01T09:30+05:45') },
    { timeOfDay: '14:00', date: new Date('2027-03-01T14:00+05:45') },
  ]);
});

test('offers a handover from later than `after` up to the end of the slot', () => {
  const schedule = createSchedule('UTC', [MONDAY, '09:00', '10:00']);
  const after = new Date('2027-03-01T09:30Z');
  expect(listTimesOfDay(schedule, { dateKey: '2027-03-01', after })).toEqual(['09:45', '10:00']);
  expect(listTimesOfDay(schedule, { dateKey: '2027-03-02', after })).toEqual([]);
});

test.each([
  ['America/Los_Angeles', '2027-03-14', ['02:00', '02:15', '02:30', '02:45']],
  ['America/Santiago', '2027-09-05', ['00:00', '00:15', '00:30', '00:45']],
  ['Australia/Lord_Howe', '2027-10-03', ['02:00', '02:15']],
  ['America/Los_Angeles', '2027-11-07', []],
  ['Pacific/Kiritimati', '2027-11-07', []],
])('%s on %s offers each quarter hour once, except %j', (timeZone, dateKey, skippedTimes) => {
  const slot = [SUNDAY, '00:00', '24:00'];
  const allTimes = listTimesOfDay(createSchedule('UTC', slot), { dateKey });
  expect(allTimes).toHaveLength(96);
  expect(listTimesOfDay(createSchedule(timeZone, slot), { dateKey })).toEqual(
    allTimes.filter((time) => !skippedTimes.includes(time)),
  );
});

test('a slot is an hour shorter when the clocks go forward', () => {
  const schedule = createSchedule('America/Los_Angeles', [SUNDAY, '01:00', '03:15']);
  expect(listTimesOfDay(schedule, { dateKey: '2027-03-14', durationMinutes: 60 })).toEqual([
    '01:00',
    '01:15',
  ]);
});

test('a walk across the repeated hour is refused if the clocks go back out of the slot', () => {
  const period = [new Date('2027-11-07T01:45-07:00'), new Date('2027-11-07T01:45-08:00')];
  const createSlotFrom = (start) => createSchedule('America/Los_Angeles', [SUNDAY, start, '03:00']);
  expect(isAvailableThroughout(createSlotFrom('01:00'), ...period)).toBe(true);
  expect(isAvailableThroughout(createSlotFrom('01:30'), ...period)).toBe(false);
});

test.each([
  ['00:00', true],
  ['00:05', false],
])('a walk across midnight into a slot from %s has isAvailable=%s', (start, expected) => {
  const schedule = createSchedule('UTC', [SUNDAY, '22:00', '24:00'], [MONDAY, start, '02:00']);
  expect(isAvailableThroughout(schedule, new Date('2027-02-28T23:45Z'), new Date('2027-03-01T00:15Z'))).toBe(
    expected,
  );
});
