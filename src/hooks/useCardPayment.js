import { useCallback, useRef, useState } from 'react';
import { DomainError } from '../../functions/domain/errors.js';
import { requestBooking, updatePayment } from '../api/payments.js';
import { useServices } from '../context/ServicesContext.js';
import { isRetryableError } from '../utils/errorMessages.js';

/**
 * Pays with the card in `<CardSection payment />`. `requestBooking` and `updatePayment` resolve to the
 * callable's result, or to null if the card is incomplete or the user canceled 3-D Secure.
 */
export function useCardPayment() {
  const { backend, cardEntry } = useServices();
  const cardRef = useRef({ isComplete: false, paymentMethodId: null });
  const [cardError, setCardError] = useState();

  const handleCardChange = useCallback((isComplete) => {
    cardRef.current = { isComplete, paymentMethodId: null };
    setCardError(undefined);
  }, []);

  async function sendWithAuthentication(sendRequest, request) {
    const firstResult = await sendRequest(backend, request);
    if (!firstResult.clientSecret) return firstResult;
    if (!(await cardEntry.authenticatePayment(firstResult.clientSecret))) return null;
    const result = await sendRequest(backend, request);
    if (result.clientSecret) {
      throw new DomainError('card-authentication-failed', 'The intent still has status=requires_action');
    }
    return result;
  }

  async function payWithCard(sendRequest, request) {
    const card = cardRef.current;
    if (!card.isComplete) {
      setCardError('Enter all of your card details.');
      return null;
    }
    const isRetry = card.paymentMethodId !== null;
    const paymentMethodId = isRetry ? card.paymentMethodId : await cardEntry.createPaymentMethod();
    card.paymentMethodId = null;
    try {
      return await sendWithAuthentication(sendRequest, { ...request, paymentMethodId });
    } catch (error) {
      // With the same PaymentMethod, a retry resumes this attempt instead of placing another hold. Only the
      // first retry does, because Stripe replays a server error for as long as the attempt is the same.
      if (isRetryableError(error) && !isRetry) card.paymentMethodId = paymentMethodId;
      throw error;
    }
  }

  return {
    CardInput: cardEntry.CardInput,
    cardError,
    onCardChange: handleCardChange,
    requestBooking: (bookingRequest) => payWithCard(requestBooking, bookingRequest),
    updatePayment: (bookingId) => payWithCard(updatePayment, { bookingId }),
  };
}
