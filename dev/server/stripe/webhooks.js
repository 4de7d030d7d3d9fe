import { EventEmitter } from 'node:events';
import Stripe from 'stripe';
import { getEndpointUrl } from '../../../functions/domain/functionNames.js';
import { FUNCTIONS_URL, PROJECT_ID, STRIPE_WEBHOOK_SECRET } from '../../environment.js';
import { createId } from './store.js';

const eventsByProject = new EventEmitter();

export const emitWebhookEvent = (type, object) => eventsByProject.emit(object.projectId, { type, object });

/** Returns the `body` and `headers` with which Stripe would post an event about `object`. */
export function signWebhookEvent({ type, object, secret = STRIPE_WEBHOOK_SECRET }) {
  const body = JSON.stringify({ id: createId('evt'), object: 'event', type, data: { object } }, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload: body, secret });
  return { body, headers: { 'content-type': 'application/json', 'stripe-signature': signature } };
}

export const deliverWebhookEvent = (event) =>
  fetch(getEndpointUrl(FUNCTIONS_URL, 'handleStripeWebhook'), { method: 'POST', ...signWebhookEvent(event) });

/** Posts the default project's events to the functions emulator from now on. */
export function startWebhookDelivery() {
  eventsByProject.on(PROJECT_ID, (event) => deliverWebhookEvent(event).catch(console.error));
}
