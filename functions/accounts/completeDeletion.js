import { FieldValue } from 'firebase-admin/firestore';
import { cancelOpenBookings } from '../bookings/cancelOpenBookings.js';
import { DomainError } from '../domain/errors.js';
import { deleteUserImages } from '../images/deleteUserImages.js';
import { deletePaymentProfile } from '../payments/deletePaymentProfile.js';
import { deleteVerificationData } from '../verification/deleteVerificationData.js';
import { deleteWalkRoutes } from '../walks/deleteWalkRoutes.js';
import { anonymizeUser } from './anonymizeUser.js';
import { hasBookingInProgress } from './userBookings.js';
import { deleteMatches } from '../middleware/writeMatches.js';

const CANCELLATION_REASON = 'account_deleted';

async function closeBookings(context, userId) {
  const { db } = context;
  await cancelOpenBookings(context, { userId, role: 'owner', reason: CANCELLATION_REASON });
  // A booking may have started since the first check. Nothing is deleted yet, so the account is restored.
  // Otherwise deleting the profile keeps the user's bookings as provider from being requested or started.
  const isRestored = await db.runTransaction(async (transaction) => {
    const hasStarted = await hasBookingInProgress(context, userId, transaction);
    if (hasStarted) transaction.update(db.doc(`users/${userId}`), { deletionStartedAt: FieldValue.delete() });
    else transaction.delete(db.doc(`providerProfiles/${userId}`));
    return hasStarted;
  });
  if (isRestored) throw new DomainError('booking-in-progress', 'A booking started while the deletion began');
  await cancelOpenBookings(context, { userId, role: 'provider', reason: CANCELLATION_REASON });
}

// The users document outlasts the Auth user as a bare marker, so that an interruption can still be resumed.
async function deleteUser({ db, auth, getNow }, userId) {
  const reference = db.doc(`users/${userId}`);
  await reference.set({ deletionStartedAt: getNow() });
  for (const collection of await reference.listCollections()) await deleteMatches(db, collection);
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
  await reference.delete();
}

/** Runs every step of a started deletion. Each is idempotent, so an interrupted deletion runs them again. */
export async function completeDeletion(context, userId) {
  const { db } = context;
  await closeBookings(context, userId);
  await deletePaymentProfile(context, userId);
  await deleteVerificationData(context, userId);
  await deleteWalkRoutes(context, userId);
  await deleteMatches(db, db.collection('pets').where('ownerId', '==', userId));
  await anonymizeUser(context, userId);
  await deleteUserImages(context, userId);
  await deleteUser(context, userId);
}
