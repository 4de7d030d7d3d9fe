import { checkBookingPeriod } from '../../functions/domain/bookingPeriod.js';
import { bookingRequestSchema } from '../../functions/domain/schemas/booking.js';

// A Monday; in UTC it is still Sunday.
const NOW = new Date('2027-03-01T07:00+09:00');
const SCHEDULE = {
  timeZone: 'Asia/Tokyo',
  availability: [0, 1, 2, 3, 6].map((weekday) => ({ weekday, start: '06:00', end: '18:00' })),
};

test.each([
  ['walk', '2027-03-01T08:00', '2027-03-01T08:45', null],
  ['walk', '2027-03-01T10:00', '2027-03-01T18:00', null],
  ['walk', '2027-03-01T09:59', '2027-03-01T18:00', 'walk-too-long'],
  ['walk', '2027-03-01T17:31', '2027-03-01T18:01', 'outside-availability'],
  ['walk', '2027-03-04T08:00', '2027-03-04T08:30', 'outside-availability'],
  ['walk', '2027-03-01T06:59', '2027-03-01T07:30', 'start-in-past'],
  ['walk', '2027-03-01T08:00', '2027-03-01T08:00', 'end-before-start'],
  ['walk', '2028-02-29T17:00', '2028-02-29T17:30', null],
  ['walk', '2028-03-01T06:00', '2028-03-01T06:30', 'start-too-far'],
  ['boarding', '2027-03-03T18:00', '2027-03-06T06:00', null],
  ['boarding', '2027-03-03T18:00', '2027-03-05T12:00', 'outside-availability'],
  ['boarding', '2027-03-03T18:15', '2027-03-06T12:00', 'outside-availability'],
  ['boarding', '2027-03-01T08:00', '2027-03-01T18:00', 'boarding-without-night'],
  ['boarding', '2027-03-01T08:00', '2027-05-30T08:00', null],
  ['boarding', '2027-03-01T08:00', '2027-05-31T08:00', 'stay-too-long'],
  ['daycare', '2027-03-01T08:00', '2027-03-01T18:00', null],
  ['daycare', '2027-03-01T08:00', '2027-05-29T08:00', null],
  ['daycare', '2027-03-01T08:00', '2027-05-30T08:00', 'stay-too-long'],
])('%s from %s to %s has errorCode=%s', (kind, start, end, expectedCode) => {
  const period = { ...SCHEDULE, kind, start: new Date(`${start}+09:00`), end: new Date(`${end}+09:00`) };
  expect(checkBookingPeriod(period, NOW)).toBe(expectedCode);
});

test('refuses instants that fall in the year 10000 in the provider’s zone', () => {
  const period = { ...SCHEDULE, kind: 'daycare', end: new Date('9999-12-31T23:59Z') };
  expect(checkBookingPeriod({ ...period, start: new Date('9999-12-31T23:00Z') }, NOW)).toBe('start-too-far');
  expect(checkBookingPeriod({ ...period, start: NOW }, NOW)).toBe('stay-too-long');
});

describe('bookingRequestSchema', () => {
  const request = {
    bookingId: 'booking',
    providerId: 'provider',
    kind: 'walk',
    startMs: 1,
    endMs: 2,
    petIds: ['pet'],
    note: null,
    pickupDetails: { address: '12 Alder Street', entryNotes: null, phone: null },
    expectedPriceMinor: 2000,
  };

  test('accepts a walk with a pickup address, and a stay without one', () => {
    expect(bookingRequestSchema.parse({ ...request, note: '  ' })).toEqual(request);
    expect(bookingRequestSchema.safeParse({ ...request, kind: 'daycare', pickupDetails: null }).success).toBe(
      true,
    );
  });

  test.each([
    ['pickupDetails', null],
    ['petIds', []],
    ['petIds', ['pet', 'pet']],
    ['petIds', Array.from({ length: 21 }, (_, index) => `${index}`)],
    ['kind', 'grooming'],
    ['expectedPriceMinor', 19.99],
  ])('refuses %s=%j', (fieldName, value) => {
    const { error } = bookingRequestSchema.safeParse({ ...request, [fieldName]: value });
    expect(error.issues.map(({ path }) => path)).toEqual([[fieldName]]);
  });
});
