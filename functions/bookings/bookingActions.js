import { subHours } from 'date-fns/subHours';
import { DomainError } from '../domain/errors.js';
import { LIMITS } from '../domain/limits.js';
import { bookingIdInputSchema } from '../domain/schemas/fields.js';
import { defineCallable } from '../middleware/definitions.js';
import { listDocuments } from '../middleware/documents.js';
import { writeContactDetails } from './bookingDocuments.js';
import { transitionBooking } from './transitionBooking.js';

async function refuseOverlappingWalk({ db }, transaction, { id, providerId, start, end }) {
  // Reading and writing this document serializes the provider's acceptances without locking a query range.
  const lockReference = db.doc(`users/${providerId}/locks/walkSchedule`);
  await transaction.get(lockReference);
  transaction.set(lockReference, { bookingId: id });
  const nearbyWalks = await listDocuments(
    db
      .collection('bookings')
      .where('providerId', '==', providerId)
      .where('kind', '==', 'walk')
      .where('status', 'in', ['accepted', 'in_progress'])
      .where('start', '>', subHours(start, LIMITS.walkHours))
      .where('start', '<', end),
  );
  const overlappingWalk = nearbyWalks.find((walk) => walk.end > start);
  if (overlappingWalk) {
    throw new DomainError('walk-overlap', `The walk overlaps bookingId=${overlappingWalk.id}`);
  }
}

async function prepareAcceptance(context, transaction, { booking, user }) {
  if (booking.kind === 'walk') await refuseOverlappingWalk(context, transaction, booking);
  // The provider may have entered or changed their address since the request.
  else writeContactDetails(context, transaction, booking, user.homeDetails);
}

function defineBookingAction({ action, role, prepareTransition }) {
  return defineCallable({
    role,
    schema: bookingIdInputSchema,
    async handler(context, { userId, user, input: { bookingId } }) {
      await transitionBooking(context, {
        bookingId,
        action,
        userId,
        allowsRepeat: true,
        extendTransaction: (transaction, booking) =>
          prepareTransition?.(context, transaction, { booking, user }),
      });
    },
  });
}

export const acceptBooking = defineBookingAction({
  action: 'accept',
  role: 'provider',
  prepareTransition: prepareAcceptance,
});
export const declineBooking = defineBookingAction({ action: 'decline', role: 'provider' });
export const cancelBooking = defineBookingAction({ action: 'cancel', role: 'user' });
export const checkInBooking = defineBookingAction({ action: 'checkIn', role: 'provider' });
export const checkOutBooking = defineBookingAction({ action: 'checkOut', role: 'provider' });
