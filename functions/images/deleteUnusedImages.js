import { addDays } from 'date-fns/addDays';
import { createPartyQueries } from '../bookings/partyQueries.js';
import { createImageUrl } from '../domain/images.js';
import { ACTIVE_STATUSES } from '../domain/transitions.js';
import { defineBatchJob } from '../middleware/defineBatchJob.js';
import { getDocument, listDocuments } from '../middleware/documents.js';

const USAGE_CHECK_INTERVAL_DAYS = 7;

async function isPhotoInUse({ db }, transaction, { id, ownerId }) {
  const photoUrl = createImageUrl('public', id);
  const [pets, profile] = await Promise.all([
    transaction.get(
      db.collection('pets').where('ownerId', '==', ownerId).where('photoUrl', '==', photoUrl).limit(1),
    ),
    getDocument(db.doc(`providerProfiles/${ownerId}`), transaction),
  ]);
  if (!pets.empty || profile?.photoUrl === photoUrl) return true;
  const queries = Object.values(createPartyQueries(db, { userId: ownerId, statuses: ACTIVE_STATUSES }));
  const activeBookings = await Promise.all(queries.map((query) => listDocuments(query)));
  return activeBookings
    .flat()
    .some(
      (booking) =>
        booking.providerPhotoUrl === photoUrl || booking.pets.some((pet) => pet.photoUrl === photoUrl),
    );
}

function deleteImageIfUnused(context, { id }) {
  const reference = context.db.doc(`images/${id}`);
  return context.db.runTransaction(async (transaction) => {
    const now = context.getNow();
    const image = await getDocument(reference, transaction);
    // A submission may have claimed the image since the query ran.
    if (!image?.retainUntil || image.retainUntil > now) return;
    if (image.purpose === 'public' && (await isPhotoInUse(context, transaction, image))) {
      transaction.update(reference, { retainUntil: addDays(now, USAGE_CHECK_INTERVAL_DAYS) });
    } else {
      context.imageStore.deleteImage(image.id, transaction);
    }
  });
}

/** Deletes abandoned uploads, and public photos that no pet, profile or active booking shows. */
export const deleteUnusedImages = defineBatchJob({
  createQuery: ({ db, getNow }) =>
    db.collection('images').where('retainUntil', '<=', getNow()).orderBy('retainUntil', 'asc'),
  processDocument: deleteImageIfUnused,
});
