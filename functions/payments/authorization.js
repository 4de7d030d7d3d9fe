// An attempt is one request for a hold. It is stored before Stripe is called, and only the payment's open
// attempt can become its hold. A closed attempt never reopens, so its intent can always be canceled.
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { ensureCustomerId, getPaymentProfile } from './paymentProfiles.js';
import { changePayment } from './paymentRecord.js';

const ATTEMPT_TIMEOUT_HOURS = 1;
const MAX_CLOCK_SKEW_HOURS = 1;
const MIN_HOLD_DAYS = 4;
const CANCELABLE_STATUSES = ['requires_action', 'requires_confirmation', 'requires_capture'];

export const hasOpenAttempt = ({ attempt }, { paymentMethodId, amountMinor }) =>
  attempt?.paymentMethodId === paymentMethodId && attempt.amountMinor === amountMinor;

/** Returns the payment changes that open an attempt and thereby close the previous one. */
export function openAttempt(payment, { paymentMethodId, amountMinor, currency, isOffSession = false }, now) {
  return {
    attempt: { index: payment.attemptCount, paymentMethodId, amountMinor, currency, isOffSession },
    attemptCount: payment.attemptCount + 1,
    cleanupAt: addHours(now, ATTEMPT_TIMEOUT_HOURS),
  };
}

/** Sends the open attempt to Stripe. With `isRepeat`, the replayed response is replaced by a fresh read. */
export async function sendAttempt(context, { id: bookingId, ownerId, attempt }, { isRepeat = false } = {}) {
  const customerId = await ensureCustomerId(context, ownerId);
  const intent = await context.paymentGateway.authorizeCard({ bookingId, customerId, attempt });
  return isRepeat && intent.id ? context.paymentGateway.getIntent(intent.id) : intent;
}

/** Returns the payment changes that make `intent` the hold, or null if its attempt has been closed. */
export function adoptHold({ attempt, cleanupAt }, intent, now) {
  if (attempt?.index !== intent.attemptIndex) return null;
  return {
    state: 'authorized',
    attempt: null,
    paymentMethodId: attempt.paymentMethodId,
    hold: { intentId: intent.id, captureBefore: intent.captureBefore ?? addDays(now, MIN_HOLD_DAYS) },
    cleanupAt: attempt.index === 0 ? null : cleanupAt,
    retryCount: 0,
    retryAt: null,
  };
}

/** Cancels the intents of closed attempts, including those whose response was lost. `payment` may be stale. */
export async function cancelUnusedIntents(context, payment) {
  const { customerId } = await getPaymentProfile(context, payment.ownerId);
  if (!customerId) return;
  const createdAfter = subHours(payment.createdAt, MAX_CLOCK_SKEW_HOURS);
  const intents = await context.paymentGateway.listIntents({
    bookingId: payment.id,
    customerId,
    createdAfter,
  });
  for (const { id, status, attemptIndex } of intents) {
    const isClosed = attemptIndex < payment.attemptCount && attemptIndex !== payment.attempt?.index;
    if (isClosed && id !== payment.hold?.intentId && CANCELABLE_STATUSES.includes(status)) {
      await context.paymentGateway.cancelIntent(id);
    }
  }
}

/** Closes the open attempt of `payment`, unless a newer one exists, and cancels every unused intent. */
export async function cleanUpAttempts(context, { id: bookingId, attemptCount }) {
  const changeUnlessReopened = (changes) =>
    changePayment(context, bookingId, (payment) => payment.attemptCount === attemptCount && changes);
  await cancelUnusedIntents(context, await changeUnlessReopened({ attempt: null }));
  return changeUnlessReopened({ cleanupAt: null });
}
