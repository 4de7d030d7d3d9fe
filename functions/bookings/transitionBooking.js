import { DomainError } from '../domain/errors.js';
import { getPartyRole, listTransitions } from '../domain/transitions.js';
import { getDocument } from '../middleware/documents.js';

const TIMESTAMP_FIELDS = { accepted: 'acceptedAt', in_progress: 'startedAt', completed: 'completedAt' };

/** Reads a booking. A caller who is not one of its parties gets `not-found`. */
export async function getPartyBooking({ db }, { bookingId, userId }, transaction) {
  const booking = await getDocument(db.doc(`bookings/${bookingId}`), transaction);
  if (!booking || !getPartyRole(booking, userId)) {
    throw new DomainError('not-found', `The caller has no booking with bookingId=${bookingId}`);
  }
  return booking;
}

function findTransition(booking, actor, action, now) {
  const transition = listTransitions(booking, actor, now).find((row) => row.action === action);
  const errorCode = transition ? transition.errorCode : 'invalid-transition';
  if (errorCode) {
    throw new DomainError(
      errorCode,
      `action=${action} is refused for actor=${actor}, status=${booking.status}`,
    );
  }
  return transition;
}

/**
 * Applies one row of the transition table and returns the updated booking.
 * @param {object} request
 * @param {string | null} request.userId The acting party, or null for the system.
 * @param {string} [request.reason] Overrides the row's `statusReason`.
 * @param {(transaction: object, booking: object) => Promise<void>} [request.extendTransaction] Runs after
 *   the guards and before the booking is written. It may read, then write, or throw to refuse.
 */
export async function transitionBooking(context, { bookingId, action, userId, reason, extendTransaction }) {
  const { db } = context;
  const reference = db.doc(`bookings/${bookingId}`);
  return db.runTransaction(async (transaction) => {
    const now = context.getNow();
    const booking = userId
      ? await getPartyBooking(context, { bookingId, userId }, transaction)
      : await getDocument(reference, transaction);
    const actor = userId ? getPartyRole(booking, userId) : 'system';
    const transition = findTransition(booking, actor, action, now);
    if (transition.needsApproval) {
      const profile = await getDocument(db.doc(`providerProfiles/${booking.providerId}`), transaction);
      if (profile?.verification !== 'approved') {
        throw new DomainError('provider-not-verified', `action=${action} requires verification=approved`);
      }
    }
    await extendTransaction?.(transaction, booking);
    const changes = { status: transition.target, statusReason: reason ?? transition.reason ?? null };
    if (transition.target in TIMESTAMP_FIELDS) changes[TIMESTAMP_FIELDS[transition.target]] = now;
    if (transition.target === 'cancelled') changes.cancelledBy = actor;
    transaction.update(reference, changes);
    return { ...booking, ...changes };
  });
}
