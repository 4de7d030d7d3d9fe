import { getDocument } from '../middleware/documents.js';

const getReference = ({ db }, userId) => db.doc(`paymentProfiles/${userId}`);

/** Returns the user's Stripe ids, `{ customerId, accountId }`; each is undefined until first needed. */
export const getPaymentProfile = async (context, userId, transaction) =>
  (await getDocument(getReference(context, userId), transaction)) ?? {};

// Concurrent callers may each create an object; the first stored id wins and the others stay empty.
async function ensureStripeId(context, { userId, fieldName, createObject }) {
  const existingId = (await getPaymentProfile(context, userId))[fieldName];
  if (existingId) return existingId;
  const createdId = await createObject();
  return context.db.runTransaction(async (transaction) => {
    const storedId = (await getPaymentProfile(context, userId, transaction))[fieldName];
    if (!storedId)
      transaction.set(getReference(context, userId), { [fieldName]: createdId }, { merge: true });
    return storedId ?? createdId;
  });
}

export const ensureCustomerId = (context, userId) =>
  ensureStripeId(context, {
    userId,
    fieldName: 'customerId',
    createObject: () => context.paymentGateway.createCustomer(userId),
  });

export const ensurePayoutAccountId = (context, { id: userId, displayName }) =>
  ensureStripeId(context, {
    userId,
    fieldName: 'accountId',
    async createObject() {
      const { email } = await context.auth.getUser(userId);
      const { country } = context.config;
      return context.paymentGateway.createPayoutAccount({ userId, email, displayName, country });
    },
  });
