import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { seedSampleAccounts } from './sampleAccounts.js';
import { seedPet, seedUser } from './seedAccounts.js';
import { seedBooking } from './seedBooking.js';
import { seedReview } from './seedReview.js';
import { seedWalk } from './seedWalk.js';

const WALK_NOTE = 'Biscuit made two friends at the park and had a good drink. Paws wiped!';

// Provider, owner's name, pet's name, kind, stars, text.
const COMPLETED_BOOKING_ROWS = [
  [
    'walker',
    'Dana Whitfield',
    'Juno',
    'walk',
    5,
    'I watched the whole walk from my desk. Juno slept all afternoon.',
  ],
  ['walker', 'Kenji Mori', 'Pepper', 'walk', 5, 'On time, and so calm with our nervous rescue.'],
  ['walker', 'Lucía Ferrer', 'Otto', 'daycare', 5, null],
  [
    'sitter',
    'Noah Feldman',
    'Waffles',
    'boarding',
    5,
    'Priya handled his medication and sent an update every evening.',
  ],
  ['sitter', 'Grace Adeyemi', 'Luna', 'daycare', 4, 'Lovely yard. Parking is a little tricky at pickup.'],
  ['weekdayWalker', 'Tom Becker', 'Scout', 'walk', 4, 'Scout came home happy and tired.'],
];

const getPastMorning = (now, dayCount) =>
  set(subDays(now, dayCount), { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 });

async function seedCompletedBooking(context, options, note = null) {
  const { booking } = await seedBooking(context, { ...options, status: 'completed' });
  if (booking.kind === 'walk') await seedWalk(context, { booking, note });
  return booking;
}

export async function seedSampleData(context) {
  const now = context.getNow();
  const accounts = await seedSampleAccounts(context);

  for (const [
    index,
    [providerName, displayName, petName, kind, stars, text],
  ] of COMPLETED_BOOKING_ROWS.entries()) {
    const owner = await seedUser(context, { displayName });
    const pets = [await seedPet(context, { owner, name: petName })];
    const start = getPastMorning(now, 3 + 2 * index);
    const booking = await seedCompletedBooking(context, {
      owner,
      provider: accounts[providerName],
      pets,
      kind,
      start,
    });
    await seedReview(context, { booking, stars, text });
  }

  const parties = { owner: accounts.owner, provider: accounts.walker, pets: [accounts.pets[0]] };
  await seedCompletedBooking(
    context,
    { ...parties, id: 'past-walk', start: getPastMorning(now, 1) },
    WALK_NOTE,
  );
  const start = roundToNearestMinutes(addMinutes(now, 10), { nearestTo: 5 });
  await seedBooking(context, {
    ...parties,
    id: 'upcoming-walk',
    start,
    note: 'A loop around the park, please.',
  });
}
