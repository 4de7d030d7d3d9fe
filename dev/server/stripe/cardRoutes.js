import { secondsInDay } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Router } from 'express';
import { getCardName } from '../../testCards.js';
import { ApiError, createId, createTable } from './store.js';
import { emitWebhookEvent } from './webhooks.js';

const HOLD_SECONDS = 7 * secondsInDay;

const createDeclineError = () => new ApiError(402, { type: 'card_error', code: 'card_declined' });
const createStateError = () => new ApiError(400, { code: 'payment_intent_unexpected_state' });

/** Customers, PaymentIntents and refunds. An intent's `latest_charge` is always expanded. */
export function createCardRoutes({ charges }) {
  const customers = createTable('customer', 'cus');
  const intents = createTable('payment_intent', 'pi');
  const router = Router();

  function placeHold(intent) {
    intent.status = 'requires_capture';
    intent.latest_charge = charges.insert(intent.projectId, {
      payment_intent: intent.id,
      captured: false,
      refunded: false,
      payment_method_details: { card: { capture_before: intent.created + HOLD_SECONDS } },
    });
    if (intent.setup_future_usage)
      customers.get(intent.customer).paymentMethodIds.push(intent.payment_method);
  }

  function cancelIntent(intent) {
    intent.status = 'canceled';
    emitWebhookEvent('payment_intent.canceled', intent);
  }

  function applyLapse(intent, nowMs) {
    const captureBefore = intent.latest_charge?.payment_method_details.card.capture_before;
    if (intent.status === 'requires_capture' && getUnixTime(nowMs) >= captureBefore) cancelIntent(intent);
    return intent;
  }

  const getIntent = ({ params, nowMs }) => applyLapse(intents.get(params.intentId), nowMs);

  router.post('/v1/customers', ({ projectId, body }, response) => {
    response.json(customers.insert(projectId, { ...body, paymentMethodIds: [] }));
  });

  router.delete('/v1/customers/:customerId', ({ params }, response) => {
    response.json(Object.assign(customers.get(params.customerId), { deleted: true }));
  });

  router.post('/v1/payment_intents', ({ projectId, body, nowMs }, response) => {
    const { paymentMethodIds } = customers.get(body.customer, 'customer');
    if (body.off_session && !paymentMethodIds.includes(body.payment_method)) {
      throw new ApiError(400, { message: 'The PaymentMethod is not attached', param: 'payment_method' });
    }
    const intent = intents.insert(projectId, {
      metadata: {},
      ...body,
      amount: Number(body.amount),
      created: getUnixTime(nowMs),
      status: 'requires_payment_method',
      latest_charge: null,
    });
    intent.client_secret = createId(`${intent.id}_secret`);
    const cardName = getCardName(body.payment_method);
    if (cardName === 'declined' || (cardName === 'renewalDeclined' && body.off_session))
      throw createDeclineError();
    if (cardName === 'threeDSecure' && !body.off_session) intent.status = 'requires_action';
    else placeHold(intent);
    response.json(intent);
  });

  router.get('/v1/payment_intents', ({ projectId, query, nowMs }, response) => {
    // Stripe has no `transfer_group` filter here; tests use it.
    const list = intents.list(projectId, { customer: query.customer, transfer_group: query.transfer_group });
    list.data.forEach((intent) => applyLapse(intent, nowMs));
    response.json({
      ...list,
      data: list.data.filter(({ created }) => created >= Number(query['created[gte]'] ?? 0)),
    });
  });

  router.get('/v1/payment_intents/:intentId', (request, response) => response.json(getIntent(request)));

  router.post('/v1/payment_intents/:intentId/capture', (request, response) => {
    const intent = getIntent(request);
    if (intent.status !== 'requires_capture') throw createStateError();
    if (getCardName(intent.payment_method) === 'captureDeclined') throw createDeclineError();
    intent.status = 'succeeded';
    intent.latest_charge.captured = true;
    emitWebhookEvent('payment_intent.succeeded', intent);
    response.json(intent);
  });

  router.post('/v1/payment_intents/:intentId/cancel', (request, response) => {
    const intent = getIntent(request);
    if (['succeeded', 'canceled'].includes(intent.status)) throw createStateError();
    cancelIntent(intent);
    response.json(intent);
  });

  router.post('/v1/refunds', ({ body }, response) => {
    const charge = intents.get(body.payment_intent, 'payment_intent').latest_charge;
    if (!charge?.captured) throw createStateError();
    if (charge.refunded) throw new ApiError(400, { code: 'charge_already_refunded' });
    charge.refunded = true;
    emitWebhookEvent('charge.refunded', charge);
    response.json({ id: createId('re'), object: 'refund', status: 'succeeded' });
  });

  // Stands in for the bank's side of 3-D Secure; `outcome` is `approve` or `fail`.
  router.post('/bank/challenges/:clientSecret/:outcome', ({ params }, response) => {
    const intent = intents.get(params.clientSecret.split('_secret_')[0]);
    if (intent.status === 'requires_action') {
      if (params.outcome === 'approve') placeHold(intent);
      else intent.status = 'requires_payment_method';
    }
    response.set('Access-Control-Allow-Origin', '*').sendStatus(204);
  });

  return router;
}
