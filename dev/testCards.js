// A test card's PaymentMethod id carries the name of its behavior in the Stripe fake: succeeds, declined,
// threeDSecure, renewalDeclined (refuses off-session holds) or captureDeclined.
import { DEV_SERVER_URL } from './environment.js';

export const createPaymentMethodId = (cardName) => `pm_${cardName}_${Math.random().toString(36).slice(2)}`;

export const getCardName = (paymentMethodId) => paymentMethodId.split('_')[1];

/** Ends a 3-D Secure challenge; `outcome` is 'approve' or 'fail'. */
export const answerBankChallenge = (clientSecret, outcome) =>
  fetch(`${DEV_SERVER_URL}/bank/challenges/${clientSecret}/${outcome}`, { method: 'POST' });
