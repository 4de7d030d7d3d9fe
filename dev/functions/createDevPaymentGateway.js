import Stripe from 'stripe';
import { createStripeGateway } from '../../functions/payments/stripeGateway.js';
import { HOST, PORTS, STRIPE_WEBHOOK_SECRET } from '../environment.js';

/**
 * Returns the real gateway and SDK, pointed at the dev server's Stripe fake, whose clock follows `getNow`.
 * `sendRequest` has the signature of `fetch`.
 */
export function createDevPaymentGateway({
  projectId,
  getNow = () => new Date(),
  sendRequest = fetch,
  ...clientOptions
}) {
  const sendWithClock = (url, init) =>
    sendRequest(url, {
      ...init,
      headers: [...new Headers(init.headers), ['X-Test-Now', String(getNow().getTime())]],
    });
  return createStripeGateway({
    secretKey: `sk_test_${projectId}`,
    webhookSecret: STRIPE_WEBHOOK_SECRET,
    clientOptions: {
      protocol: 'http',
      host: HOST,
      port: PORTS.devServer,
      httpClient: Stripe.createFetchHttpClient(sendWithClock),
      ...clientOptions,
    },
  });
}
