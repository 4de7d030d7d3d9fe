import { createPaymentMethod, handleNextAction, initStripe } from '@stripe/stripe-react-native';
import { DomainError } from '../../functions/domain/errors.js';
import StripeCardInput from './StripeCardInput.js';

/**
 * Tokenizes a card and runs 3-D Secure. Card numbers stay inside Stripe's native view.
 * @typedef {object} CardEntry
 * @property {(props: { onChange: (isComplete: boolean) => void }) => JSX.Element} CardInput
 * @property {() => Promise<string>} createPaymentMethod Resolves to a PaymentMethod id for the card in the
 *   mounted CardInput.
 * @property {(clientSecret: string) => Promise<boolean>} authenticatePayment Shows the bank's challenge.
 *   Resolves to false if the user cancels it.
 */

/** @returns {CardEntry} */
export function createCardEntry({ publishableKey }) {
  const initialization = initStripe({ publishableKey });
  return {
    CardInput: StripeCardInput,

    // The SDK reports every failure by resolving to `{ error }`.
    async createPaymentMethod() {
      await initialization;
      const { paymentMethod, error } = await createPaymentMethod({ paymentMethodType: 'Card' });
      if (!error) return paymentMethod.id;
      const errorCode = error.type === 'card_error' ? 'card-declined' : 'payment-unavailable';
      throw new DomainError(errorCode, `createPaymentMethod failed with type=${error.type}`);
    },

    async authenticatePayment(clientSecret) {
      const { error } = await handleNextAction(clientSecret);
      if (!error) return true;
      if (error.code === 'Canceled') return false;
      throw new DomainError('card-authentication-failed', `handleNextAction failed with code=${error.code}`);
    },
  };
}
