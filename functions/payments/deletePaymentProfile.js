import { listDocuments } from '../middleware/documents.js';
import { cleanUpAttempts } from './authorization.js';
import { getPaymentProfile } from './paymentProfiles.js';

/**
 * Releases the user's holds that have no booking, then deletes their Stripe customer and saved cards.
 * The Stripe ids stay as financial records, so that refunds and outstanding transfers still work.
 */
export async function deletePaymentProfile(context, userId) {
  const { customerId } = await getPaymentProfile(context, userId);
  if (!customerId) return;
  const payments = await listDocuments(
    context.db.collection('payments').where('ownerId', '==', userId).where('cleanupAt', '>', new Date(0)),
  );
  for (const payment of payments) await cleanUpAttempts(context, payment);
  await context.paymentGateway.deleteCustomer(customerId);
}
