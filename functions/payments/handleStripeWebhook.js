import { documentIdSchema } from '../domain/schemas/fields.js';
import { defineEndpoint } from '../middleware/definitions.js';
import { changePayment, getPayment, queueOperation } from './paymentRecord.js';
import { reconcilePayment } from './reconcilePayment.js';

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

// A transfer that raced with a refund, and whose response was lost, is known only from its event.
async function syncTransfer(context, { transfer_group: transferGroup }) {
  const { data: bookingId } = documentIdSchema.safeParse(transferGroup);
  if (!bookingId || (await getPayment(context, bookingId))?.state !== 'refunded') return;
  await changePayment(context, bookingId, () => queueOperation('reverse'));
  await reconcilePayment(context, bookingId);
}

const EVENT_HANDLERS = new Map([
  ['payment_intent.canceled', (context, intent) => syncIntent(context, intent.id)],
  ['payment_intent.succeeded', (context, intent) => syncIntent(context, intent.id)],
  [
    'charge.refunded',
    (context, charge) => charge.payment_intent && syncIntent(context, charge.payment_intent),
  ],
  ['transfer.created', syncTransfer],
]);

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
    await EVENT_HANDLERS.get(event.type)?.(context, event.data.object);
    response.sendStatus(200);
  },
});
