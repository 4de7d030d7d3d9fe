import { isActiveUser } from '../domain/accounts.js';
import { DomainError } from '../domain/errors.js';
import { addRating } from '../domain/reviews.js';
import { getDocuments } from '../middleware/documents.js';

/** Stores the only review of `booking` and updates its provider's rating, in one transaction. */
export function storeReview({ db }, booking, { stars, text, createdAt }) {
  const { id: bookingId, ownerId, providerId } = booking;
  const reviewReference = db.doc(`reviews/${bookingId}`);
  const profileReference = db.doc(`providerProfiles/${providerId}`);
  return db.runTransaction(async (transaction) => {
    const paths = [reviewReference.path, profileReference.path, `users/${ownerId}`];
    const [existingReview, profile, owner] = await getDocuments(db, paths, transaction);
    if (existingReview) throw new DomainError('already-reviewed', `bookingId=${bookingId} has a review`);
    if (!isActiveUser(owner)) {
      throw new DomainError('account-missing', `The owner of bookingId=${bookingId} is being deleted`);
    }
    const review = { bookingId, ownerId, ownerName: owner.displayName, providerId, stars, text, createdAt };
    transaction.create(reviewReference, review);
    // A provider who has deleted their account has no rating to update.
    if (profile) transaction.update(profileReference, addRating(profile, stars));
    return { ...review, id: bookingId };
  });
}
