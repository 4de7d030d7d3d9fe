import { convertToStripeAmount } from './stripeAmount.js';

// By the status of the `stripe_transfers` capability. Any other status needs input from the provider.
const ACCOUNT_STATUSES = {
  active: 'active',
  pending: 'in_review',
  rejected: 'rejected',
  unsupported: 'rejected',
};

/** The gateway's operations on a provider's Stripe Connect account. */
export function createConnectOperations({ v1: { transfers }, v2: { core } }) {
  return {
    async createPayoutAccount({ userId, email, displayName, country }) {
      const account = await core.accounts.create({
        contact_email: email,
        display_name: displayName,
        dashboard: 'express',
        identity: { country: country.toLowerCase() },
        defaults: { responsibilities: { fees_collector: 'application', losses_collector: 'application' } },
        configuration: {
          recipient: { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } },
        },
        metadata: { userId },
      });
      return account.id;
    },

    /** @returns {Promise<'incomplete' | 'in_review' | 'active' | 'rejected'>} */
    async getPayoutAccountStatus(accountId) {
      const { configuration } = await core.accounts.retrieve(accountId, {
        include: ['configuration.recipient'],
      });
      const capability = configuration?.recipient?.capabilities?.stripe_balance?.stripe_transfers;
      return ACCOUNT_STATUSES[capability?.status] ?? 'incomplete';
    },

    /** Returns a single-use URL of Stripe's onboarding form or, if `isOnboarded`, of the account's dashboard. */
    async createPayoutAccountLink({ accountId, isOnboarded, returnUrl, refreshUrl }) {
      const useCase = isOnboarded
        ? { type: 'account_dashboard', account_dashboard: { refresh_url: refreshUrl } }
        : {
            type: 'account_onboarding',
            account_onboarding: { refresh_url: refreshUrl, return_url: returnUrl },
          };
      return (await core.accountLinks.create({ account: accountId, use_case: useCase })).url;
    },

    /** Returns the booking's transfer as `{ id, isReversed }`, or null. */
    async findTransfer(bookingId) {
      const [transfer] = (await transfers.list({ transfer_group: bookingId, limit: 1 })).data;
      return transfer ? { id: transfer.id, isReversed: transfer.reversed } : null;
    },

    /** Returns `{ id }`, or `{ id: null, refusalCode }`. */
    async createTransfer({ bookingId, attemptIndex, accountId, chargeId, amountMinor, currency }) {
      const params = {
        ...convertToStripeAmount(amountMinor, currency),
        destination: accountId,
        source_transaction: chargeId,
        transfer_group: bookingId,
      };
      try {
        const { id } = await transfers.create(params, {
          idempotencyKey: `${bookingId}:transfer:${attemptIndex}`,
        });
        return { id };
      } catch (error) {
        if (error.type !== 'StripeInvalidRequestError') throw error;
        return { id: null, refusalCode: error.code ?? null };
      }
    },

    async reverseTransfer(transferId) {
      await transfers.createReversal(transferId);
    },
  };
}
