import { DEV_SERVER_URL } from '../../dev/environment.js';
import { createDevPaymentGateway } from '../../dev/functions/createDevPaymentGateway.js';
import { signWebhookEvent } from '../../dev/server/stripe/webhooks.js';
import * as definitions from '../../functions/definitions.js';

const getProjectId = (context) => context.auth.app.options.projectId;

async function listObjects(context, resourceName, bookingId) {
  const headers = {
    Authorization: `Bearer sk_test_${getProjectId(context)}`,
    'X-Test-Now': context.getNow().getTime(),
  };
  const response = await fetch(`${DEV_SERVER_URL}/v1/${resourceName}?transfer_group=${bookingId}`, {
    headers,
  });
  return (await response.json()).data.reverse();
}

// What the Stripe fake holds for a booking, oldest first, read without the gateway.
export const listStripeIntents = (context, bookingId) => listObjects(context, 'payment_intents', bookingId);
export const listStripeTransfers = (context, bookingId) => listObjects(context, 'transfers', bookingId);
export const listIntentStatuses = async (context, bookingId) =>
  (await listStripeIntents(context, bookingId)).map(({ status }) => status);

/** Returns a copy of a test context whose Stripe requests pass through `sendRequest`, without SDK retries. */
export function interceptStripe(context, sendRequest) {
  const projectId = getProjectId(context);
  const copy = {
    ...context,
    paymentGateway: createDevPaymentGateway({
      projectId,
      getNow: context.getNow,
      sendRequest,
      maxNetworkRetries: 0,
    }),
    callAs: (user, functionName, data) =>
      definitions[functionName].run(copy, { auth: { uid: user.id }, data }),
  };
  return copy;
}

/** Returns a context whose POST requests to `pathPattern` time out, 'before' or 'after' Stripe acts on them. */
export const injectStripeTimeout = (context, pathPattern, phase) =>
  interceptStripe(context, async (url, init) => {
    if (init.method !== 'POST' || !pathPattern.test(url)) return fetch(url, init);
    if (phase === 'after') await fetch(url, init);
    throw new Error(`Injected timeout with phase=${phase}`);
  });

/** Runs the webhook in this process on `{ type, object }`, and returns the response status. */
export async function runWebhook(context, event) {
  const { body, headers } = signWebhookEvent(event);
  let responseStatus;
  await definitions.handleStripeWebhook.run(context, {
    request: { rawBody: Buffer.from(body), headers },
    response: { sendStatus: (status) => (responseStatus = status) },
  });
  return responseStatus;
}
