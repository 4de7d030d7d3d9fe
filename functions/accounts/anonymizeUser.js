import { DELETED_USER_NAME } from '../domain/accounts.js';
import { iteratePages } from '../middleware/documents.js';
import { updateMatches } from '../middleware/writeMatches.js';

const CONCURRENT_BOOKING_COUNT = 25;
const ANONYMOUS_PET = { name: 'Pet', breed: null, weightKg: null, notes: null, photoUrl: null };
const ANONYMOUS_NOTIFICATION = {
  title: 'Booking update',
  body: 'The other person has deleted their account. Any upcoming booking with them is canceled.',
};

function getAnonymousFields(booking, userId) {
  const fields =
    booking.ownerId === userId
      ? {
          ownerName: DELETED_USER_NAME,
          note: null,
          pets: booking.pets.map(({ id, species }) => ({ id, species, ...ANONYMOUS_PET })),
        }
      : { providerName: DELETED_USER_NAME, providerPhotoUrl: null, providerVerifiedAt: null };
  return booking.lastMessage?.senderId === userId
    ? { ...fields, lastMessage: { ...booking.lastMessage, senderId: null } }
    : fields;
}

async function anonymizeBooking(db, snapshot, userId) {
  const booking = snapshot.data();
  const otherUserId = booking.ownerId === userId ? booking.providerId : booking.ownerId;
  await db
    .batch()
    .update(snapshot.ref, getAnonymousFields(booking, userId))
    .delete(snapshot.ref.collection('contactDetails').doc(userId))
    .commit();
  const messages = db.collection(`bookings/${snapshot.id}/messages`).where('senderId', '==', userId);
  await updateMatches(db, messages, { senderId: null });
  const notifications = db
    .collection(`users/${otherUserId}/notifications`)
    .where('bookingId', '==', snapshot.id);
  await updateMatches(db, notifications, ANONYMOUS_NOTIFICATION);
}

/** Removes the user's identity from the documents that other users keep. */
export async function anonymizeUser({ db }, userId) {
  const bookingQueries = [
    db.collection('bookings').where('ownerId', '==', userId),
    db.collection('bookings').where('providerId', '==', userId),
  ];
  for (const query of bookingQueries) {
    for await (const snapshots of iteratePages(query, CONCURRENT_BOOKING_COUNT)) {
      await Promise.all(snapshots.map((snapshot) => anonymizeBooking(db, snapshot, userId)));
    }
  }
  const reviews = db.collection('reviews').where('ownerId', '==', userId);
  await updateMatches(db, reviews, { ownerId: null, ownerName: DELETED_USER_NAME });
}
