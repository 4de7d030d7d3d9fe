// `payments/{bookingId}` holds everything that reconcilePayment needs; docs/payments.md lists its fields.
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { getDocument } from '../middleware/documents.js';

const RENEWAL_WINDOW_HOURS = 48;
const LAPSE_MARGIN_HOURS = 24;
const BASE_RETRY_DELAY_MINUTES = 1;
const MAX_RETRY_DELAY_MINUTES = 12 * 60;

const getReference = ({ db }, bookingId) => db.doc(`payments/${bookingId}`);

export const getPayment = (context, bookingId, transaction) =>
  getDocument(getReference(context, bookingId), transaction);

/** Returns an unsaved payment that has no booking yet. */
export const createPayment = (context, { bookingId, ownerId }) => ({
  id: bookingId,
  ownerId,
  createdAt: context.getNow(),
  state: null,
  bookingStart: null,
  pendingOperation: null,
  attemptCount: 0,
  attempt: null,
  paymentMethodId: null,
  hold: null,
  chargeId: null,
  transferAttemptIndex: 0,
  transferId: null,
  cleanupAt: null,
  retryCount: 0,
  retryAt: null,
});

/** A hold that may be being captured or released is never replaced, so a booking is charged at most once. */
export const canReplaceHold = ({ state, pendingOperation, hold }) =>
  ['authorized', 'failed'].includes(state) &&
  (pendingOperation === null || (pendingOperation === 'capture' && !hold));

function getRenewalTime({ bookingStart, hold }) {
  const windowStart = subHours(bookingStart, RENEWAL_WINDOW_HOURS);
  return hold ? max([windowStart, subHours(hold.captureBefore, LAPSE_MARGIN_HOURS)]) : windowStart;
}

/** Returns the outstanding operations of `payment` as `{ name, dueAt }`, in order of priority. */
export function listOperations(payment, now) {
  const { state, pendingOperation, cleanupAt } = payment;
  const operations = [];
  if (!canReplaceHold(payment)) {
    if (pendingOperation) operations.push({ name: pendingOperation, dueAt: now });
  } else if (state === 'authorized') {
    operations.push({ name: 'renew', dueAt: pendingOperation ? now : getRenewalTime(payment) });
  }
  if (cleanupAt) operations.unshift({ name: 'cleanUp', dueAt: cleanupAt });
  return operations;
}

// Clients cannot read payments, so the state is copied to the documents that they can read.
function publishState({ db }, transaction, { id, pendingOperation }, { state, hold }) {
  transaction.update(db.doc(`bookings/${id}`), {
    paymentState: state,
    ...(hold && { paymentId: hold.intentId }),
  });
  if (pendingOperation === 'capture') {
    transaction.update(db.doc(`payouts/${id}`), { hasFailedPayment: state === 'failed' });
  }
}

/**
 * Writes `payment` with `changes` and returns the result. It derives `dueAt`, by which the scheduler finds
 * the payment.
 */
export function savePayment(context, transaction, payment, changes) {
  const { id, ...fields } = { ...payment, ...changes };
  const dueTimes = listOperations(fields, context.getNow()).map(({ dueAt }) => dueAt);
  fields.dueAt = dueTimes.length > 0 ? max([min(dueTimes), fields.retryAt ?? 0]) : null;
  transaction.set(getReference(context, id), fields);
  if (payment.state && changes.state) publishState(context, transaction, payment, fields);
  return { ...fields, id };
}

/**
 * Saves the changes that `getChanges(payment, transaction)` returns for the current payment, in one
 * transaction; a falsy result changes nothing. Returns the payment as it is afterwards.
 */
export function changePayment(context, bookingId, getChanges) {
  return context.db.runTransaction(async (transaction) => {
    const payment = await getPayment(context, bookingId, transaction);
    const changes = payment && (await getChanges(payment, transaction));
    return changes ? savePayment(context, transaction, payment, changes) : payment;
  });
}

/** Returns the changes that make `operationName`, or null for none, the pending operation. */
export const queueOperation = (operationName) => ({
  pendingOperation: operationName,
  attempt: null,
  retryCount: 0,
  retryAt: null,
});

/** Returns the changes that delay the scheduler's next run of `payment`, with exponential backoff. */
export function scheduleRetry({ retryCount }, now) {
  const delayMinutes = Math.min(MAX_RETRY_DELAY_MINUTES, BASE_RETRY_DELAY_MINUTES * 2 ** retryCount);
  return { retryCount: retryCount + 1, retryAt: addMinutes(now, delayMinutes) };
}
