import {
  createServicesFormSchema,
  scheduleFormSchema,
} from '../../functions/domain/schemas/providerProfile.js';

const servicesSchema = createServicesFormSchema('USD');
const EMPTY_ADDRESS = { address: '', entryNotes: '', phone: '' };
const PRICES = { walk: '$20', boarding: '55', daycare: 'unfinished' };

function parseMonday(...ranges) {
  const slots = ranges.map(([start, end]) => ({ start, end }));
  return scheduleFormSchema.safeParse({ timeZone: 'Europe/Oslo', days: [[], slots, [], [], [], [], []] });
}

test('only selected services are validated and stored', () => {
  expect(servicesSchema.parse({ kinds: ['walk'], prices: PRICES, homeDetails: EMPTY_ADDRESS })).toEqual({
    services: [{ kind: 'walk', priceMinor: 2000, unit: 'per_walk_30min' }],
    serviceKinds: ['walk'],
    homeDetails: null,
  });
});

test('a stay requires the home address', () => {
  const { error } = servicesSchema.safeParse({
    kinds: ['boarding'],
    prices: PRICES,
    homeDetails: EMPTY_ADDRESS,
  });
  expect(error.issues.map(({ path }) => path.join('.'))).toEqual(['homeDetails.address']);
});

test('slots are stored in order with their weekday', () => {
  expect(parseMonday(['18:00', '24:00'], ['09:00', '12:00']).data.availability).toEqual([
    { weekday: 1, start: '09:00', end: '12:00' },
    { weekday: 1, start: '18:00', end: '24:00' },
  ]);
});

test('reversed and overlapping slots are refused', () => {
  expect(parseMonday(['17:00', '09:00']).error.issues[0].message).toMatch(/after the start/);
  expect(parseMonday(['09:00', '17:00'], ['16:00', '20:00']).error.issues[0].message).toMatch(/overlap/);
});
