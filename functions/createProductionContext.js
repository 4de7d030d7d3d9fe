import { initializeApp } from 'firebase-admin/app';
import { createContext } from './createContext.js';
import { requireSetting } from './domain/settings.js';
import { createStripeGateway } from './payments/stripeGateway.js';

export const SECRET_NAMES = ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET', 'IMAGE_LINK_SECRET'];

/** Builds the Context from `environment`; see .env.example. */
export function createProductionContext(environment) {
  const getSetting = (variableName) => requireSetting(variableName, environment[variableName]);
  return createContext(initializeApp(), {
    config: {
      currency: environment.CURRENCY || 'USD',
      country: environment.COUNTRY || 'US',
      functionsUrl: getSetting('PUBLIC_FUNCTIONS_URL'),
      imageLinkSecret: getSetting('IMAGE_LINK_SECRET'),
    },
    paymentGateway: createStripeGateway({
      secretKey: getSetting('STRIPE_SECRET_KEY'),
      webhookSecret: getSetting('STRIPE_WEBHOOK_SECRET'),
    }),
  });
}
