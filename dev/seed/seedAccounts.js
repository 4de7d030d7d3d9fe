// Builders of stored documents, for the sample data, the tests and the benchmarks.
import { randomUUID } from 'node:crypto';
import { INITIAL_USER_FIELDS } from '../../functions/domain/accounts.js';
import { normalizeCity } from '../../functions/domain/city.js';
import { SERVICE_UNITS } from '../../functions/domain/pricing.js';

const FULL_WEEK = Array.from({ length: 7 }, (_, weekday) => ({ weekday, start: '00:00', end: '24:00' }));

/** Creates an Auth user and its users document; returns the document with `id` and `email`. */
export async function seedUser({ db, auth, getNow }, { id = randomUUID(), ...fields } = {}) {
  const email = `${id}@example.com`.toLowerCase();
  const user = {
    googleSub: email,
    displayName: 'Alex Morgan',
    city: 'Portland',
    ...INITIAL_USER_FIELDS,
    createdAt: getNow(),
    ...fields,
  };
  await auth.importUsers([
    { uid: id, email, emailVerified: true, providerData: [{ providerId: 'google.com', uid: email, email }] },
  ]);
  await db.doc(`users/${id}`).set(user);
  return { ...user, id, email };
}

/**
 * Creates a provider who is approved and always available, unless `profile` says otherwise.
 * `prices` maps a service kind to its priceMinor. Returns the user with `profile`.
 */
export async function seedProvider(
  context,
  { prices = { walk: 2000 }, profile: profileFields, ...userFields } = {},
) {
  const user = await seedUser(context, {
    displayName: 'Sam Rivera',
    isProvider: true,
    homeDetails: { address: '48 Juniper Lane', entryNotes: null, phone: null },
    ...userFields,
  });
  const verification = profileFields?.verification ?? 'approved';
  const profile = {
    userId: user.id,
    displayName: user.displayName,
    photoUrl: null,
    bio: 'I have looked after dogs of every size for six years.',
    city: user.city,
    cityKey: normalizeCity(user.city),
    timeZone: 'UTC',
    services: Object.entries(prices).map(([kind, priceMinor]) => ({
      kind,
      priceMinor,
      unit: SERVICE_UNITS[kind],
    })),
    serviceKinds: Object.keys(prices),
    availability: FULL_WEEK,
    verification,
    verifiedAt: verification === 'approved' ? context.getNow() : null,
    ratingAvg: 0,
    ratingCount: 0,
    ...profileFields,
  };
  await context.db.doc(`providerProfiles/${user.id}`).set(profile);
  return { ...user, profile };
}

export async function seedPet({ db }, { owner, id = randomUUID(), ...fields }) {
  const pet = {
    ownerId: owner.id,
    name: 'Biscuit',
    species: 'dog',
    breed: null,
    weightKg: 12,
    notes: null,
    photoUrl: null,
    ...fields,
  };
  await db.doc(`pets/${id}`).set(pet);
  return { ...pet, id };
}
