import { subDays } from 'date-fns/subDays';
import { LOGINS } from './logins.js';
import { seedPet, seedProvider, seedUser } from './seedAccounts.js';

const WEEKDAY_HOURS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '08:00', end: '18:00' }));

const getIdentity = ({ id, displayName }) => ({ id, displayName });

const PROVIDERS = {
  walker: {
    ...getIdentity(LOGINS.walker),
    prices: { walk: 2000, daycare: 3800 },
    profile: {
      bio: 'Former shelter volunteer. I walk one household at a time, rain or shine, and I’m patient with pullers.',
    },
  },
  sitter: {
    ...getIdentity(LOGINS.sitter),
    prices: { walk: 2400, boarding: 5500, daycare: 4000 },
    profile: {
      bio: 'I work from home and have a fenced yard. Happy to give medication and to look after seniors.',
    },
  },
  weekdayWalker: {
    id: 'jose',
    displayName: 'José Álvarez',
    prices: { walk: 1800, boarding: 4800 },
    profile: { bio: 'Trail runner with energy to spare for young dogs.', availability: WEEKDAY_HOURS },
  },
  newWalker: {
    id: 'hana',
    displayName: 'Hana Sato',
    prices: { walk: 1600 },
    profile: { bio: 'Veterinary nursing student. Small and shy dogs are my favorites.' },
  },
  pendingProvider: {
    ...getIdentity(LOGINS.pendingProvider),
    profile: { bio: 'I grew up with huskies.', verification: 'pending', verifiedAt: null },
  },
};

/** Returns the owner, the owner's `pets`, the verifier and each entry of PROVIDERS. */
export async function seedSampleAccounts(context) {
  const owner = await seedUser(context, {
    ...getIdentity(LOGINS.owner),
    pickupDetails: {
      address: '12 Alder Street',
      entryNotes: 'Side gate. The leash is on the hook.',
      phone: '503-555-0142',
    },
  });
  const pets = [
    await seedPet(context, { owner, breed: 'Beagle', notes: 'Friendly. Pulls toward squirrels.' }),
    await seedPet(context, { owner, name: 'Mochi', species: 'cat', breed: 'Ragdoll', weightKg: 4.5 }),
  ];
  const accounts = {
    owner,
    pets,
    verifier: await seedUser(context, { ...getIdentity(LOGINS.verifier), isVerifier: true }),
  };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const verifiedAt = subDays(context.getNow(), 120);
  for (const [name, { profile, ...fields }] of Object.entries(PROVIDERS)) {
    accounts[name] = await seedProvider(context, {
      ...fields,
      profile: { timeZone, verifiedAt, ...profile },
    });
  }
  return accounts;
}
