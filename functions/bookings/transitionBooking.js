import { DomainError } from '../domain/errors.js';
import { FINAL_STATUSES, getPartyRole, isActionApplied, listTransitions } from '../domain/transitions.js';
import { getDocument } from '../middleware/documents.js';
import { getPayment, queueOperation, savePayment } from '../payments/paymentRecord.js';
import { createPayout } from '../payments/payouts.js';
import { reconcilePayment } from '../payments/reconcilePayment.js';
import { notifyBookingStatus } from './bookingNotifications.js';
import { getApprovedProfile } from './getApprovedProfile.js';

const TIMESTAMP_FIELDS = { accepted: 'acceptedAt', in_progress: 'startedAt', completed: 'completedAt' };

/** Reads a booking. `userId` must be one of its parties, or null for the system; others get `not-found`. */
export async function getPartyBooking({ db }, { bookingId, userId }, transaction) {
  const booking = await getDocument(db.doc(`bookings/${bookingId}`), transaction);
  if (!booking || (userId !== null && !getPartyRole(booking, userId))) {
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

// Unlike Promise.all, it leaves no read running, and the order of `promises` decides between rejections.
async function awaitAllSettled(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

async function applyTransition(context, transaction, request) {
  const { bookingId, action, userId, reason, allowsRepeat, extendTransaction } = request;
  const reference = context.db.doc(`bookings/${bookingId}`);
  const now = context.getNow();
  const booking = await getPartyBooking(context, { bookingId, userId }, transaction);
  const actor = userId ? getPartyRole(booking, userId) : 'system';
  if (allowsRepeat && isActionApplied(booking, actor, action)) return booking;

  const transition = findTransition(booking, actor, action, now);
  const [, payment] = await awaitAllSettled([
    transition.needsApproval && getApprovedProfile(context, booking.providerId, transaction),
    transition.paymentOperation && getPayment(context, bookingId, transaction),
    extendTransaction?.(transaction, booking),
  ]);

  const changes = { status: transition.target, statusReason: reason ?? transition.reason ?? null };
  if (transition.target in TIMESTAMP_FIELDS) changes[TIMESTAMP_FIELDS[transition.target]] = now;
  if (transition.target === 'accepted') changes.chatUpdatedAt = now;
  if (transition.target === 'cancelled') changes.cancelledBy = actor;
  const changedBooking = { ...booking, ...changes };
  transaction.update(reference, changes);
  if (payment) savePayment(context, transaction, payment, queueOperation(transition.paymentOperation));
  if (transition.target === 'completed') createPayout(context, transaction, changedBooking);
  return changedBooking;
}

/**
 * Applies one row of the transition table, then notifies the parties and settles the payment; neither of
 * those can make it reject. Returns the booking as committed, before the settlement.
 * @param {object} request
 * @param {string} request.bookingId
 * @param {string} request.action
 * @param {string | null} request.userId The acting party, or null for the system.
 * @param {string} [request.reason] Overrides the row's `statusReason`.
 * @param {boolean} [request.allowsRepeat] Succeeds if the booking already has the action's target status.
 * @param {(transaction: object, booking: object) => Promise<void>} [request.extendTransaction] Runs after
 *   the row's guard and before the booking is written. It may read, then write, or reject to refuse.
 */
export async function transitionBooking(context, request) {
  const booking = await context.db.runTransaction((transaction) =>
    applyTransition(context, transaction, request),
  );
  await Promise.all([
    notifyBookingStatus(context, booking),
    FINAL_STATUSES.includes(booking.status) && reconcilePayment(context, booking.id),
  ]);
  return booking;
}
