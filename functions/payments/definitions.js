export { handleStripeWebhook } from './handleStripeWebhook.js';
export { createPayoutLink, refreshPayoutAccount, returnFromPayoutSetup } from './payoutSetup.js';
export { updatePayment } from './updatePayment.js';
