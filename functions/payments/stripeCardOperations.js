import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { convertToStripeAmount } from './stripeAmount.js';

const EXPAND_CHARGE = { expand: ['latest_charge'] };
const REFUSAL_TYPES = ['StripeCardError', 'StripeInvalidRequestError'];

/**
 * @typedef {object} Intent A Stripe PaymentIntent.
 * @property {string} id
 * @property {string} status Stripe's; `requires_capture` is a live hold and `succeeded` a charge.
 * @property {string | null} bookingId
 * @property {number} attemptIndex
 * @property {string} clientSecret
 * @property {string | null} chargeId
 * @property {Date | null} captureBefore When the hold lapses, if the card network reports it.
 * @property {boolean} isRefunded
 */

/** @returns {Intent} */
function convertIntent({ id, status, metadata, client_secret: clientSecret, latest_charge: charge }) {
  const captureBefore = charge?.payment_method_details?.card?.capture_before;
  return {
    id,
    status,
    bookingId: metadata.bookingId ?? null,
    attemptIndex: Number(metadata.attemptIndex),
    clientSecret,
    chargeId: charge?.id ?? null,
    captureBefore: captureBefore ? fromUnixTime(captureBefore) : null,
    isRefunded: charge?.refunded === true,
  };
}

const isCardRefusal = ({ type, param }) =>
  type === 'StripeCardError' ||
  (type === 'StripeInvalidRequestError' && ['payment_method', 'customer'].includes(param));

const ignoreErrorCode = (code) => (error) => {
  if (error.code !== code) throw error;
};

/** The gateway's operations on an owner's card. */
export function createCardOperations({ v1: { customers, paymentIntents, refunds } }) {
  const getIntent = async (intentId) => convertIntent(await paymentIntents.retrieve(intentId, EXPAND_CHARGE));

  // An intent is captured or canceled at most once, so these calls need no stable idempotency key, which
  // would replay a server error for 24 h. After a refusal, the intent's status tells what happened.
  async function finalizeIntent(methodName, intentId) {
    try {
      return convertIntent(await paymentIntents[methodName](intentId, EXPAND_CHARGE));
    } catch (error) {
      if (!REFUSAL_TYPES.includes(error.type)) throw error;
      const intent = await getIntent(intentId);
      // Only a card error says that a hold which is still live cannot be captured.
      if (intent.status === 'requires_capture' && error.type !== 'StripeCardError') throw error;
      return intent;
    }
  }

  return {
    getIntent,
    captureIntent: (intentId) => finalizeIntent('capture', intentId),
    cancelIntent: (intentId) => finalizeIntent('cancel', intentId),

    createCustomer: async (userId) => (await customers.create({ metadata: { userId } })).id,

    /** Also removes the customer's saved cards. */
    async deleteCustomer(customerId) {
      await customers.del(customerId).catch(ignoreErrorCode('resource_missing'));
    },

    /**
     * Places a hold and saves the card. Returns the Intent as it was when `attempt` was first sent, or
     * `{ status: 'declined' }`.
     */
    async authorizeCard({ bookingId, customerId, attempt }) {
      const params = {
        ...convertToStripeAmount(attempt.amountMinor, attempt.currency),
        customer: customerId,
        payment_method: attempt.paymentMethodId,
        allowed_payment_method_types: ['card'],
        capture_method: 'manual',
        confirm: true,
        ...(attempt.isOffSession
          ? { off_session: true }
          : { setup_future_usage: 'off_session', use_stripe_sdk: true }),
        transfer_group: bookingId,
        metadata: { bookingId, attemptIndex: attempt.index },
        ...EXPAND_CHARGE,
      };
      try {
        const idempotencyKey = `${bookingId}:authorize:${attempt.index}`;
        return convertIntent(await paymentIntents.create(params, { idempotencyKey }));
      } catch (error) {
        if (!isCardRefusal(error)) throw error;
        return { status: 'declined' };
      }
    },

    /** Returns the booking's Intents without their charge fields. */
    async listIntents({ bookingId, customerId, createdAfter }) {
      const intents = [];
      await paymentIntents
        .list({ customer: customerId, created: { gte: getUnixTime(createdAfter) }, limit: 100 })
        .autoPagingEach((intent) => {
          if (intent.metadata.bookingId === bookingId) intents.push(convertIntent(intent));
        })
        .catch(ignoreErrorCode('resource_missing'));
      return intents;
    },

    /** Refunds the whole charge; a repeat has no effect. */
    async refundIntent(intentId) {
      const refund = await refunds
        .create({ payment_intent: intentId })
        .catch(ignoreErrorCode('charge_already_refunded'));
      if (['failed', 'canceled'].includes(refund?.status)) {
        throw new Error(`The refund of intentId=${intentId} has status=${refund.status}`);
      }
    },
  };
}
