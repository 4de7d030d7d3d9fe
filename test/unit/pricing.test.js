import { calculatePrice, splitPrice } from '../../functions/domain/pricing.js';

const getPrice = (kind, start, end, timeZone = 'America/Los_Angeles') =>
  calculatePrice({ kind, unitPriceMinor: 2000, start: new Date(start), end: new Date(end), timeZone });

test('a 45-minute walk is two blocks', () => {
  expect(getPrice('walk', '2027-03-01T10:00Z', '2027-03-01T10:45Z')).toEqual({
    unitCount: 2,
    priceMinor: 4000,
    feeMinor: 600,
    netMinor: 3400,
  });
});

test.each([
  ['walk', '2027-03-01T10:00Z', '2027-03-01T10:30Z', 1],
  ['walk', '2027-03-14T01:45-08:00', '2027-03-14T03:15-07:00', 1],
  ['boarding', '2027-03-13T18:00-08:00', '2027-03-15T08:00-07:00', 2],
  ['boarding', '2027-11-06T08:00-07:00', '2027-11-07T23:30-08:00', 1],
  ['daycare', '2027-03-01T08:00-08:00', '2027-03-01T18:00-08:00', 1],
  ['daycare', '2027-03-13T08:00-08:00', '2027-03-15T07:00-07:00', 3],
])('%s from %s to %s has unitCount=%i', (kind, start, end, expectedUnitCount) => {
  expect(getPrice(kind, start, end).unitCount).toBe(expectedUnitCount);
});

test.each([
  [1010, 152],
  [1003, 150],
])('the fee of priceMinor=%i rounds half up to %i', (priceMinor, feeMinor) => {
  expect(splitPrice(priceMinor)).toEqual({ feeMinor, netMinor: priceMinor - feeMinor });
});

test.each([
  ['grooming', '2027-03-01T18:00Z', '2027-03-01T19:00Z', /kind/],
  ['walk', '2027-03-01T18:00Z', '2027-03-01T18:00Z', /end must be after start/],
  ['boarding', '2027-03-01T18:00Z', '2027-03-02T02:00Z', /night/],
])('%s from %s to %s is refused', (kind, start, end, expectedMessage) => {
  expect(() => getPrice(kind, start, end)).toThrow(expectedMessage);
});
