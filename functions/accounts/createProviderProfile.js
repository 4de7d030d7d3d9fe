import { normalizeCity } from '../domain/city.js';
import { createProviderProfileInputSchema } from '../domain/schemas/providerProfile.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument } from '../middleware/documents.js';

/** Grants the provider role and creates an empty, unverified profile. Repeating it has no effect. */
export const createProviderProfile = defineCallable({
  role: 'user',
  schema: createProviderProfileInputSchema,
  async handler({ db }, { userId, user, input }) {
    const reference = db.doc(`providerProfiles/${userId}`);
    await db.runTransaction(async (transaction) => {
      if (await getDocument(reference, transaction)) return;
      transaction.update(db.doc(`users/${userId}`), { isProvider: true });
      transaction.create(reference, {
        userId,
        displayName: user.displayName,
        photoUrl: null,
        bio: '',
        city: user.city,
        cityKey: normalizeCity(user.city),
        timeZone: input.timeZone,
        services: [],
        serviceKinds: [],
        availability: [],
        verification: 'none',
        verifiedAt: null,
        ratingAvg: 0,
        ratingCount: 0,
      });
    });
  },
});
