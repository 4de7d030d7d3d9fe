// Operations of reconcilePayment. Each takes a possibly stale payment and returns the current one.
import { DomainError } from '../domain/errors.js';
import { getDocument } from '../middleware/documents.js';
import { adoptHold, cancelUnusedIntents, openAttempt, sendAttempt } from './authorization.js';
import { notifyPaymentFailure } from './paymentNotifications.js';
import { changePayment, listOperations, queueOperation } from './paymentRecord.js';

function requireStatus(intent, expectedStatuses) {
  if (!expectedStatuses.includes(intent.status)) {
    throw new DomainError(
      'payment-unavailable',
      `Intent ${intent.id} has unexpected status=${intent.status}`,
    );
  }
}

export async function releaseHold(context, { id: bookingId, hold }) {
  if (hold) requireStatus(await context.paymentGateway.cancelIntent(hold.intentId), ['canceled']);
  return changePayment(context, bookingId, () => ({
    ...queueOperation(null),
    state: 'refunded',
    hold: null,
  }));
}

/** A lapsed hold is dropped, so that a renewal follows. A refused capture asks the owner for another card. */
export async function captureHold(context, { id: bookingId, hold: { intentId } }) {
  const { paymentGateway } = context;
  const finalStatuses = ['succeeded', 'canceled'];
  const captureResult = await paymentGateway.captureIntent(intentId);
  const isRefused = !finalStatuses.includes(captureResult.status);
  const intent = isRefused ? await paymentGateway.cancelIntent(intentId) : captureResult;
  requireStatus(intent, finalStatuses);
  const payment = await changePayment(context, bookingId, ({ pendingOperation, hold }) => {
    if (pendingOperation !== 'capture' || hold?.intentId !== intentId) return null;
    if (intent.status === 'canceled') return { hold: null, ...(isRefused && { state: 'failed' }) };
    return { ...queueOperation('transfer'), state: 'captured', chargeId: intent.chargeId };
  });
  if (payment.state === 'failed') await notifyPaymentFailure(context, payment);
  return payment;
}

/** Replaces the hold with a new one on the saved card. The old hold stays if the card is refused. */
export async function renewHold(context, { id: bookingId }) {
  const { priceMinor: amountMinor, currency } = await getDocument(context.db.doc(`bookings/${bookingId}`));
  const now = context.getNow();
  const paymentWithAttempt = await changePayment(context, bookingId, (payment) => {
    const isDue = listOperations(payment, now).some(({ name, dueAt }) => name === 'renew' && dueAt <= now);
    const attemptParams = {
      paymentMethodId: payment.paymentMethodId,
      amountMinor,
      currency,
      isOffSession: true,
    };
    return isDue && !payment.attempt && openAttempt(payment, attemptParams, now);
  });
  if (!paymentWithAttempt.attempt?.isOffSession) return paymentWithAttempt;

  const intent = await sendAttempt(context, paymentWithAttempt);
  const payment = await changePayment(context, bookingId, (current) => {
    if (intent.status === 'requires_capture') return adoptHold(current, intent, now);
    return current.attempt?.index === paymentWithAttempt.attempt.index && { state: 'failed', attempt: null };
  });
  if (payment.state === 'failed') await notifyPaymentFailure(context, payment);
  await cancelUnusedIntents(context, payment);
  return payment;
}
