import Stripe from 'stripe';
import { DomainError } from '../domain/errors.js';
import { createCardOperations } from './stripeCardOperations.js';
import { createConnectOperations } from './stripeConnectOperations.js';

// With the SDK's defaults, one request can outlast a function invocation.
const CLIENT_OPTIONS = { timeout: 15_000, maxNetworkRetries: 1, telemetry: false };

// Stripe's own message is left out, because it can quote request parameters.
function throwGatewayError(operationName, error) {
  if (!(error instanceof Stripe.errors.StripeError)) throw error;
  throw new DomainError(
    'payment-unavailable',
    `${operationName} failed with type=${error.type}, code=${error.code}, requestId=${error.requestId}`,
  );
}

/**
 * Returns the payment gateway. A definite refusal is a return value of its operation; every other Stripe
 * error rejects with `payment-unavailable`, after which the operation may or may not have taken effect.
 * `clientOptions` are passed to the Stripe SDK.
 */
export function createStripeGateway({ secretKey, webhookSecret, clientOptions }) {
  const stripe = new Stripe(secretKey, { ...CLIENT_OPTIONS, ...clientOptions });
  const operations = Object.entries({ ...createCardOperations(stripe), ...createConnectOperations(stripe) });
  return {
    ...Object.fromEntries(
      operations.map(([name, operation]) => [
        name,
        (params) => operation(params).catch((error) => throwGatewayError(name, error)),
      ]),
    ),

    /** Returns the event, or null if `signature` does not match `rawBody` or is too old. */
    parseWebhookEvent(rawBody, signature) {
      try {
        return stripe.webhooks.constructEvent(rawBody, signature, webhookSecret);
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) return null;
        throw error;
      }
    },
  };
}
