import { listStripeIntents, listStripeTransfers } from './stripeFake.js';

const PAYMENT_STATES = { completed: 'captured', declined: 'refunded', cancelled: 'refunded' };

/**
 * Compares a settled booking, which may not exist, with what the Stripe fake holds for it. The provider must
 * have an active payout account and no other booking. Returns the booking's status, or 'absent'.
 */
export async function expectSettledPayment(context, { bookingId, provider }) {
  const [booking, payout, earnings, intents, transfers] = await Promise.all([
    context.readDocument(`bookings/${bookingId}`),
    context.readDocument(`payouts/${bookingId}`),
    context.readDocument(`earnings/${provider.id}`),
    listStripeIntents(context, bookingId),
    listStripeTransfers(context, bookingId),
  ]);
  const paymentState = booking ? (PAYMENT_STATES[booking.status] ?? 'authorized') : undefined;
  const intentStatus = { authorized: 'requires_capture', captured: 'succeeded' }[paymentState];
  const netAmounts = paymentState === 'captured' ? [booking.priceMinor - booking.feeMinor] : [];

  expect({
    bookingId,
    paymentState: booking?.paymentState,
    holdsAndCharges: intents
      .filter(({ status }) => ['requires_capture', 'succeeded'].includes(status))
      .map(({ id, status, amount }) => ({ id, status, amount })),
    transferAmounts: transfers.map(({ amount }) => amount),
    payouts: payout ? [{ state: payout.state, amountMinor: payout.amountMinor }] : [],
    totals: { paidMinor: earnings.paidMinor ?? 0, unpaidMinor: earnings.unpaidMinor ?? 0 },
  }).toEqual({
    bookingId,
    paymentState,
    holdsAndCharges: intentStatus
      ? [{ id: booking.paymentId, status: intentStatus, amount: booking.priceMinor }]
      : [],
    transferAmounts: netAmounts,
    payouts: netAmounts.map((amountMinor) => ({ state: 'paid', amountMinor })),
    totals: { paidMinor: netAmounts[0] ?? 0, unpaidMinor: 0 },
  });
  return booking?.status ?? 'absent';
}
