import { DomainError } from '../domain/errors.js';
import { checkDailyQuota } from '../middleware/dailyQuota.js';
import { adoptHold, cancelUnusedIntents, hasOpenAttempt, openAttempt, sendAttempt } from './authorization.js';
import { changePayment, createPayment, getPayment, savePayment } from './paymentRecord.js';

const CARD_ERROR_CODES = { declined: 'card-declined', requires_payment_method: 'card-authentication-failed' };

async function getOwnPayment(context, transaction, { bookingId, ownerId }) {
  const payment =
    (await getPayment(context, bookingId, transaction)) ?? createPayment(context, { bookingId, ownerId });
  if (payment.ownerId !== ownerId) {
    throw new DomainError('not-found', `The caller has no payment with bookingId=${bookingId}`);
  }
  return payment;
}

function beginAttempt(context, request) {
  return context.db.runTransaction(async (transaction) => {
    const payment = await getOwnPayment(context, transaction, request);
    const plan = await request.prepareHold(transaction, payment);
    if (!plan) return null;
    const attemptParams = {
      paymentMethodId: request.paymentMethodId,
      amountMinor: plan.booking.priceMinor,
      currency: plan.booking.currency,
    };
    if (hasOpenAttempt(payment, attemptParams)) return { payment, isRepeat: true };
    // Declined cards count too, which limits card testing.
    const countUse = await checkDailyQuota(context, transaction, {
      userId: request.ownerId,
      limitName: 'bookingRequestsPerDay',
    });
    countUse();
    return {
      payment: savePayment(
        context,
        transaction,
        payment,
        openAttempt(payment, attemptParams, context.getNow()),
      ),
      isRepeat: false,
    };
  });
}

function commitHold(context, request, intent) {
  return context.db.runTransaction(async (transaction) => {
    const payment = await getOwnPayment(context, transaction, request);
    const plan = await request.prepareHold(transaction, payment);
    if (!plan) return { payment };
    const changes = adoptHold(payment, intent, context.getNow());
    if (!changes) return { payment, isSuperseded: true };
    plan.write?.(intent.id);
    changes.bookingStart = plan.booking.start;
    return { payment: savePayment(context, transaction, payment, changes) };
  });
}

// A failure is only logged, because `cleanupAt` makes the scheduler repeat the cancellation.
const tryCancelUnusedIntents = (context, payment) =>
  cancelUnusedIntents(context, payment).catch((error) =>
    context.logger.warn('cancelUnusedIntents failed', { bookingId: payment.id, cause: error.message }),
  );

async function abandonAttempt(context, { bookingId, ownerId, paymentMethodId }) {
  const payment = await changePayment(
    context,
    bookingId,
    (current) =>
      current.ownerId === ownerId &&
      current.attempt?.paymentMethodId === paymentMethodId && { attempt: null },
  );
  if (payment?.ownerId === ownerId) await tryCancelUnusedIntents(context, payment);
}

async function runAttempt(context, request) {
  const attemptResult = await beginAttempt(context, request);
  if (!attemptResult) return null;
  // An earlier hold goes first, so that it does not use up the card's limit.
  if (!attemptResult.isRepeat && attemptResult.payment.attemptCount > 1)
    await cancelUnusedIntents(context, attemptResult.payment);
  const intent = await sendAttempt(context, attemptResult.payment, attemptResult);
  if (intent.status === 'requires_action') return intent.clientSecret;
  if (intent.status !== 'requires_capture') {
    const errorCode = CARD_ERROR_CODES[intent.status] ?? 'payment-unavailable';
    throw new DomainError(errorCode, `The authorization ended with status=${intent.status}`);
  }
  const { payment, isSuperseded } = await commitHold(context, request, intent);
  if (isSuperseded || payment.attemptCount > 1) await tryCancelUnusedIntents(context, payment);
  if (isSuperseded) {
    throw new DomainError('payment-unavailable', `attemptIndex=${intent.attemptIndex} has been closed`);
  }
  return null;
}

/**
 * Places a hold while the owner is in the app. Returns null when done, or a client secret with which the
 * app runs 3-D Secure before it repeats the same request.
 * @param {object} request `{ bookingId, ownerId, paymentMethodId, prepareHold }`
 * @param {(transaction: object, payment: object) => Promise<object | null>} request.prepareHold Runs in
 *   the transactions before and after the Stripe call, and only reads. It throws to refuse, returns null if
 *   no hold is needed, and otherwise `{ booking, write }`; `write(intentId)` commits with the hold.
 */
export async function authorizeOnSession(context, request) {
  try {
    return await runAttempt(context, request);
  } catch (error) {
    if (error.code === 'payment-unavailable') {
      // The outcome is unknown, so the attempt stays open for a retry under the same idempotency key.
      context.logger.error('authorizeOnSession failed', {
        bookingId: request.bookingId,
        cause: error.message,
      });
    } else if (error instanceof DomainError) {
      await abandonAttempt(context, request);
    }
    throw error;
  }
}
