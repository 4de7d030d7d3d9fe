import Stripe from 'stripe';

// The SDK's default timeout outlasts a function invocation.
const REQUEST_TIMEOUT_MS = 15_000;

/** `clientOptions` are passed to the Stripe SDK. */
export function createStripeGateway({ secretKey, webhookSecret, clientOptions }) {
  const stripe = new Stripe(secretKey, { timeout: REQUEST_TIMEOUT_MS, ...clientOptions });
  return {
    parseWebhookEvent: (rawBody, signature) =>
      stripe.webhooks.constructEvent(rawBody, signature, webhookSecret),
  };
}
