import { defineEndpoint } from '../middleware/definitions.js';
import { changePayment, queueOperation } from './paymentRecord.js';
import { reconcilePayment } from './reconcilePayment.js';

// The handled event types, each with the field of its object that holds the PaymentIntent id.
const INTENT_ID_FIELDS = {
  'payment_intent.canceled': 'id',
  'payment_intent.succeeded': 'id',
  'charge.refunded': 'payment_intent',
};

// Events arrive late, repeated and out of order, so only a fresh read of the intent is trusted.
async function syncIntent(context, intentId) {
  const { bookingId, status, isRefunded } = await context.paymentGateway.getIntent(intentId);
  if (!bookingId) return;
  await changePayment(context, bookingId, ({ state, hold }) => {
    if (hold?.intentId !== intentId) return null;
    if (status === 'canceled') return { hold: null };
    return isRefunded && state === 'captured' && queueOperation('refund');
  });
  await reconcilePayment(context, bookingId);
}

export const handleStripeWebhook = defineEndpoint({
  async handler(context, { request, response }) {
    const event = context.paymentGateway.parseWebhookEvent(
      request.rawBody,
      request.headers['stripe-signature'],
    );
    if (!event) {
      response.sendStatus(400);
      return;
    }
    const intentId =
      Object.hasOwn(INTENT_ID_FIELDS, event.type) && event.data.object[INTENT_ID_FIELDS[event.type]];
    if (intentId) await syncIntent(context, intentId);
    response.sendStatus(200);
  },
});
