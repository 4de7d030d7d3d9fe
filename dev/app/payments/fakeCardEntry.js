import { DomainError } from '../../../functions/domain/errors.js';
import { answerBankChallenge, createPaymentMethodId } from '../../testCards.js';
import { showPrompt } from '../PromptHost.js';
import BankChallenge from './BankChallenge.js';
import TestCardChooser, { useTestCardStore } from './TestCardChooser.js';

/** @type {import('../../../src/platform/cardEntry.js').CardEntry} */
export const fakeCardEntry = {
  CardInput: TestCardChooser,

  createPaymentMethod: async () => createPaymentMethodId(useTestCardStore.getState().cardName),

  async authenticatePayment(clientSecret) {
    const outcome = await showPrompt(BankChallenge);
    if (!outcome) return false;
    const response = await answerBankChallenge(clientSecret, outcome).catch(() => null);
    if (response?.ok && outcome === 'approve') return true;
    throw new DomainError('card-authentication-failed', `The challenge failed with outcome=${outcome}`);
  },
};
