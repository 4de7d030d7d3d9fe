import { changePayment, getPayment, queueOperation } from './paymentRecord.js';
import { reconcilePayment } from './reconcilePayment.js';

/**
 * Refunds a captured booking in full and reverses its payout. Repeating it has no effect.
 * Returns false if Stripe has not confirmed every step yet; the scheduler then completes them.
 */
export async function refundBooking(context, bookingId) {
  const payment = await changePayment(
    context,
    bookingId,
    ({ state }) => state === 'captured' && queueOperation('refund'),
  );
  if (!payment?.state) throw new Error(`No booking has bookingId=${bookingId}`);
  if (!payment.chargeId) {
    throw new Error(`bookingId=${bookingId} has not been charged; paymentState=${payment.state}`);
  }
  await reconcilePayment(context, bookingId);
  return (await getPayment(context, bookingId)).pendingOperation === null;
}
