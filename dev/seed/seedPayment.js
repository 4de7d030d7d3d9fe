import { adoptHold, openAttempt, sendAttempt } from '../../functions/payments/authorization.js';
import { ensurePayoutAccountId, getPaymentProfile } from '../../functions/payments/paymentProfiles.js';
import { createPayment } from '../../functions/payments/paymentRecord.js';
import { syncPayoutAccount } from '../../functions/payments/payoutAccount.js';
import { APP_URL } from '../environment.js';
import { createPaymentMethodId } from '../testCards.js';

/** Gives `provider` a Connect account and returns its id. `outcome` is a key of the fake's OUTCOMES. */
export async function seedPayoutAccount(context, provider, outcome = 'active') {
  const accountId = await ensurePayoutAccountId(context, provider);
  const url = await context.paymentGateway.createPayoutAccountLink({ accountId, refreshUrl: APP_URL });
  await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }) });
  await syncPayoutAccount(context, provider.id);
  return accountId;
}

async function seedTransfer(context, { booking, provider, chargeId }) {
  const { accountId = await seedPayoutAccount(context, provider) } = await getPaymentProfile(
    context,
    provider.id,
  );
  const { id: bookingId, priceMinor, feeMinor, currency } = booking;
  const amountMinor = priceMinor - feeMinor;
  return context.paymentGateway.createTransfer({
    bookingId,
    attemptIndex: 0,
    accountId,
    chargeId,
    amountMinor,
    currency,
  });
}

/** Creates the Stripe objects that match `booking.paymentState`, and returns the unsaved payment. */
export async function seedPayment(context, { booking, provider, cardName, payoutState }) {
  const { id: bookingId, ownerId, priceMinor: amountMinor, currency, start, paymentState: state } = booking;
  const now = context.getNow();
  const payment = { ...createPayment(context, { bookingId, ownerId }), state, bookingStart: start };
  if (state === 'refunded') return payment;
  if (state === 'failed')
    return { ...payment, pendingOperation: booking.status === 'completed' ? 'capture' : null };

  const paymentMethodId = createPaymentMethodId(cardName);
  Object.assign(payment, openAttempt(payment, { paymentMethodId, amountMinor, currency }, now));
  Object.assign(payment, adoptHold(payment, await sendAttempt(context, payment), now));
  if (state === 'authorized') return payment;

  const { chargeId } = await context.paymentGateway.captureIntent(payment.hold.intentId);
  if (payoutState !== 'paid') return { ...payment, state, chargeId, pendingOperation: 'transfer' };
  const transfer = await seedTransfer(context, { booking, provider, chargeId });
  return { ...payment, state, chargeId, transferId: transfer.id };
}
