import { getPaymentProfile } from './paymentProfiles.js';
import { getEarningsReference } from './payouts.js';

/**
 * Reads the status of the provider's Connect account from Stripe and copies it to `earnings/{providerId}`.
 * Returns `{ accountId, accountStatus }`, both null if the provider has no account.
 */
export async function syncPayoutAccount(context, providerId) {
  const { accountId } = await getPaymentProfile(context, providerId);
  if (!accountId) return { accountId: null, accountStatus: null };
  const accountStatus = await context.paymentGateway.getPayoutAccountStatus(accountId);
  await getEarningsReference(context, providerId).set({ accountStatus }, { merge: true });
  return { accountId, accountStatus };
}
