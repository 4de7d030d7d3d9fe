import { DomainError } from '../domain/errors.js';
import {
  FINAL_STATUSES,
  getPartyRole,
  isActionApplied,
  listTransitions,
  TRANSITIONS,
} from '../domain/transitions.js';
import { getDocument, getDocuments } from '../middleware/documents.js';
import { getPayment, queueOperation, savePayment } from '../payments/paymentRecord.js';
import { createPayout } from '../payments/payouts.js';
import { reconcilePayment } from '../payments/reconcilePayment.js';
import { assertApproved } from './assertApproved.js';
import { notifyBookingStatus } from './bookingNotifications.js';

const TIMESTAMP_FIELDS = { accepted: 'acceptedAt', in_progress: 'startedAt', completed: 'completedAt' };

/** `userId` must be one of the booking's parties, or null for the system; others get `not-found`. */
function assertParty(booking, { bookingId, userId }) {
  if (!booking || (userId !== null && !getPartyRole(booking, userId))) {
    throw new DomainError('not-found', `The caller has no booking with bookingId=${bookingId}`);
  }
}

export async function getPartyBooking({ db }, request, transaction) {
  const booking = await getDocument(db.doc(`bookings/${request.bookingId}`), transaction);
  assertParty(booking, request);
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

async function applyTransition(context, transaction, request) {
  const { bookingId, action, userId, reason, allowsRepeat, extendTransaction } = request;
  const reference = context.db.doc(`bookings/${bookingId}`);
  const now = context.getNow();
  // Only the provider takes an action that needs approval, so one request reads both documents.
  const needsProfile = TRANSITIONS.some((row) => row.action === action && row.needsApproval);
  const paths = needsProfile ? [reference.path, `providerProfiles/${userId}`] : [reference.path];
  const [booking, profile] = await getDocuments(context.db, paths, transaction);
  assertParty(booking, request);
  const actor = userId ? getPartyRole(booking, userId) : 'system';
  if (allowsRepeat && isActionApplied(booking, actor, action)) return booking;

  const transition = findTransition(booking, actor, action, now);
  if (transition.needsApproval) assertApproved(profile);
  const payment = transition.paymentOperation && (await getPayment(context, bookingId, transaction));
  await extendTransaction?.(transaction, booking);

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
