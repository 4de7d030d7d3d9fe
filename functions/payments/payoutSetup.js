import { getEndpointUrl } from '../domain/functionNames.js';
import { documentIdSchema, emptyInputSchema } from '../domain/schemas/fields.js';
import { defineCallable, defineEndpoint } from '../middleware/definitions.js';
import { listDocuments } from '../middleware/documents.js';
import { ensurePayoutAccountId } from './paymentProfiles.js';
import { syncPayoutAccount } from './payoutAccount.js';
import { renderReturnPage } from './payoutReturnPage.js';
import { reconcilePayment } from './reconcilePayment.js';

// The scheduler sends the remaining payouts.
const MAX_INLINE_PAYOUT_COUNT = 10;

async function syncAccountAndPayouts(context, providerId) {
  const { accountStatus } = await syncPayoutAccount(context, providerId);
  if (accountStatus !== 'active') return;
  const payouts = await listDocuments(
    context.db
      .collection('payouts')
      .where('providerId', '==', providerId)
      .where('state', 'in', ['pending', 'failed'])
      .limit(MAX_INLINE_PAYOUT_COUNT),
  );
  // Sequential, because each transfer updates the same totals.
  for (const { bookingId } of payouts) await reconcilePayment(context, bookingId);
}

/** Returns the single-use `url` of the provider's Stripe onboarding form or, once active, dashboard. */
export const createPayoutLink = defineCallable({
  role: 'provider',
  schema: emptyInputSchema,
  async handler(context, { user }) {
    await ensurePayoutAccountId(context, user);
    const { accountId, accountStatus } = await syncPayoutAccount(context, user.id);
    const returnUrl = `${getEndpointUrl(context.config.functionsUrl, 'returnFromPayoutSetup')}?account=${accountId}`;
    const url = await context.paymentGateway.createPayoutAccountLink({
      accountId,
      isOnboarded: accountStatus === 'active',
      returnUrl,
      refreshUrl: `${returnUrl}&expired=true`,
    });
    return { url };
  },
});

/** Re-reads the provider's account status and sends the payouts that were waiting for it. */
export const refreshPayoutAccount = defineCallable({
  role: 'provider',
  schema: emptyInputSchema,
  handler: (context, { userId }) => syncAccountAndPayouts(context, userId),
});

/**
 * The page to which Stripe returns the browser, because account links accept no app scheme. It needs no
 * sign-in, so it reveals nothing about the account and never issues a link.
 */
export const returnFromPayoutSetup = defineEndpoint({
  async handler(context, { request, response }) {
    const { data: accountId } = documentIdSchema.safeParse(request.query.account);
    const profiles = accountId
      ? await listDocuments(context.db.collection('paymentProfiles').where('accountId', '==', accountId))
      : [];
    for (const { id: providerId } of profiles) {
      await syncAccountAndPayouts(context, providerId).catch((error) =>
        context.logger.error('syncAccountAndPayouts failed', { cause: error.message }),
      );
    }
    response
      .set('Cache-Control', 'no-store')
      .send(renderReturnPage({ isExpired: request.query.expired === 'true' }));
  },
});
