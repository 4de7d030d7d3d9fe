// Operations of reconcilePayment that follow a capture. Each takes a possibly stale payment and returns the
// current one.
import { getDocument } from '../middleware/documents.js';
import { notifyPayoutFailure, notifyRefund } from './paymentNotifications.js';
import { changePayment, queueOperation, scheduleRetry } from './paymentRecord.js';
import { syncPayoutAccount } from './payoutAccount.js';
import { setPayoutState } from './payouts.js';

function recordTransfer(context, bookingId, transferId) {
  return changePayment(context, bookingId, async ({ state, pendingOperation }, transaction) => {
    // A refund that raced with the transfer has found nothing to reverse.
    if (state === 'refunded') return { ...queueOperation('reverse'), transferId };
    await setPayoutState(context, transaction, { bookingId, state: 'paid' });
    return { ...(pendingOperation === 'transfer' && queueOperation(null)), transferId };
  });
}

function recordTransferRefusal(context, bookingId, attemptIndex) {
  return changePayment(context, bookingId, async (payment, transaction) => {
    if (payment.pendingOperation !== 'transfer' || payment.transferAttemptIndex !== attemptIndex) return null;
    await setPayoutState(context, transaction, { bookingId, state: 'failed' });
    return { ...scheduleRetry(payment, context.getNow()), transferAttemptIndex: attemptIndex + 1 };
  });
}

/** Sends the net amount to the provider, or schedules a retry if their account cannot receive it yet. */
export async function transferPayout(
  context,
  { id: bookingId, chargeId, transferAttemptIndex: attemptIndex },
) {
  const { db, paymentGateway } = context;
  const payout = await getDocument(db.doc(`payouts/${bookingId}`));
  const { accountId, accountStatus } = await syncPayoutAccount(context, payout.providerId);
  // An idempotency key lasts only 24 h, so a transfer whose response was lost is looked up.
  const existingTransfer = accountId && (await paymentGateway.findTransfer(bookingId));
  if (existingTransfer) return recordTransfer(context, bookingId, existingTransfer.id);
  if (accountStatus !== 'active') {
    return changePayment(context, bookingId, (payment) => scheduleRetry(payment, context.getNow()));
  }
  const { amountMinor, currency } = payout;
  const transfer = await paymentGateway.createTransfer({
    bookingId,
    attemptIndex,
    accountId,
    chargeId,
    amountMinor,
    currency,
  });
  if (transfer.id) return recordTransfer(context, bookingId, transfer.id);
  context.logger.error('createTransfer was refused', { bookingId, refusalCode: transfer.refusalCode });
  const payment = await recordTransferRefusal(context, bookingId, attemptIndex);
  await notifyPayoutFailure(context, payout);
  return payment;
}

export async function refundCharge(context, { id: bookingId, hold }) {
  await context.paymentGateway.refundIntent(hold.intentId);
  const payment = await changePayment(context, bookingId, async ({ pendingOperation }, transaction) => {
    if (pendingOperation !== 'refund') return null;
    await setPayoutState(context, transaction, { bookingId, state: 'reversed' });
    return { ...queueOperation('reverse'), state: 'refunded' };
  });
  await notifyRefund(context, bookingId);
  return payment;
}

/** Reverses the transfer of a refunded booking, if there is one. */
export async function reversePayout(context, { id: bookingId, transferId }) {
  const transfer = await context.paymentGateway.findTransfer(bookingId);
  if (transfer && !transfer.isReversed) await context.paymentGateway.reverseTransfer(transfer.id);
  return changePayment(
    context,
    bookingId,
    (payment) => payment.transferId === transferId && queueOperation(null),
  );
}
