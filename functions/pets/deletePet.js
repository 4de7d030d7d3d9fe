import { DomainError } from '../domain/errors.js';
import { deletePetInputSchema } from '../domain/schemas/pet.js';
import { ACTIVE_STATUSES } from '../domain/transitions.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument } from '../middleware/documents.js';

/** Deleting a pet that no longer exists succeeds, so that a retry does. */
export const deletePet = defineCallable({
  role: 'user',
  schema: deletePetInputSchema,
  async handler({ db }, { userId, input: { petId } }) {
    const reference = db.doc(`pets/${petId}`);
    await db.runTransaction(async (transaction) => {
      const pet = await getDocument(reference, transaction);
      if (!pet) return;
      if (pet.ownerId !== userId)
        throw new DomainError('not-found', `The caller has no pet with petId=${petId}`);
      const activeBookings = await transaction.get(
        db
          .collection('bookings')
          .where('petIds', 'array-contains', petId)
          .where('status', 'in', ACTIVE_STATUSES)
          .limit(1),
      );
      if (!activeBookings.empty)
        throw new DomainError('pet-in-active-booking', `petId=${petId} is in an active booking`);
      transaction.delete(reference);
    });
  },
});
