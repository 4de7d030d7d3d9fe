import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { LOGINS } from './logins.js';
import { seedPet, seedProvider, seedUser } from './seedAccounts.js';
import { seedPetPhoto } from './seedPhotos.js';
import { seedSubmission } from './seedSubmission.js';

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
};

const APPLICANTS = [
  { ...getIdentity(LOGINS.pendingProvider), bio: 'I grew up with huskies.', waitingHours: 3 },
  {
    id: 'amara',
    displayName: 'Amara Diallo',
    bio: 'Retired teacher with time for long walks.',
    waitingHours: 1,
  },
];

const PETS = [
  { name: 'Biscuit', species: 'dog', breed: 'Beagle', notes: 'Friendly. Pulls toward squirrels.' },
  { name: 'Mochi', species: 'cat', breed: 'Ragdoll', weightKg: 4.5 },
];

const PICKUP_DETAILS = {
  address: '12 Alder Street',
  entryNotes: 'Side gate. The leash is on the hook.',
  phone: '503-555-0142',
};

async function seedSubmittedProvider(context, { profile, ...fields }, submission) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const provider = await seedProvider(context, {
    ...fields,
    profile: { timeZone, verification: 'none', ...profile },
  });
  await seedSubmission(context, { provider, ...submission });
  return provider;
}

/** Returns the owner, the owner's `pets` and each entry of PROVIDERS. */
export async function seedSampleAccounts(context) {
  const now = context.getNow();
  const verifier = await seedUser(context, { ...getIdentity(LOGINS.verifier), isVerifier: true });
  const owner = await seedUser(context, { ...getIdentity(LOGINS.owner), pickupDetails: PICKUP_DETAILS });
  const accounts = { owner, pets: [] };
  for (const pet of PETS) {
    const photoUrl = await seedPetPhoto(context, { owner, ...pet });
    accounts.pets.push(await seedPet(context, { owner, photoUrl, ...pet }));
  }
  for (const [name, provider] of Object.entries(PROVIDERS)) {
    accounts[name] = await seedSubmittedProvider(context, provider, {
      status: 'approved',
      verifier,
      submittedAt: subDays(now, 21),
    });
  }
  for (const { bio, waitingHours, ...fields } of APPLICANTS) {
    await seedSubmittedProvider(
      context,
      { ...fields, profile: { bio } },
      { submittedAt: subHours(now, waitingHours) },
    );
  }
  return accounts;
}
