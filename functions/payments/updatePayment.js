import { getPartyBooking } from '../bookings/transitionBooking.js';
import { DomainError } from '../domain/errors.js';
import { bookingIdInputSchema } from '../domain/schemas/fields.js';
import { paymentMethodIdSchema } from '../domain/schemas/payment.js';
import { defineCallable } from '../middleware/definitions.js';
import { authorizeOnSession } from './authorizeOnSession.js';
import { canReplaceHold, getPayment } from './paymentRecord.js';
import { reconcilePayment } from './reconcilePayment.js';

function needsNewHold(payment) {
  const { state, pendingOperation } = payment;
  if (state === 'refunded' || pendingOperation === 'release') {
    throw new DomainError('invalid-transition', `bookingId=${payment.id} needs no payment`);
  }
  if (state === 'failed' && !canReplaceHold(payment)) {
    throw new DomainError(
      'payment-unavailable',
      `pendingOperation=${pendingOperation} is using the earlier hold`,
    );
  }
  return state === 'failed';
}

/**
 * Puts a failed payment on another card, and charges it at once if the booking is completed. Returns
 * `{ clientSecret }` if the card needs 3-D Secure, after which the app repeats the call.
 */
export const updatePayment = defineCallable({
  role: 'user',
  schema: bookingIdInputSchema.extend({ paymentMethodId: paymentMethodIdSchema }),
  async handler(context, { userId, input: { bookingId, paymentMethodId } }) {
    const clientSecret = await authorizeOnSession(context, {
      bookingId,
      ownerId: userId,
      paymentMethodId,
      async prepareHold(transaction, payment) {
        const booking = await getPartyBooking(context, { bookingId, userId }, transaction);
        return needsNewHold(payment) ? { booking } : null;
      },
    });
    if (clientSecret) return { clientSecret };
    await reconcilePayment(context, bookingId);
    if ((await getPayment(context, bookingId)).state === 'failed') {
      throw new DomainError('card-declined', 'The capture of the new hold was refused');
    }
    return { bookingId };
  },
});
