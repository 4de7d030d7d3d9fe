import { getFractionDigits } from '../domain/money.js';

// Stripe expects hundredths for every other currency without a minor unit, such as ISK and UGX.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' ');

/** Returns the `amount` and `currency` parameters of a Stripe request. */
export function convertToStripeAmount(amountMinor, currency) {
  const needsHundredths =
    getFractionDigits(currency) === 0 && !ZERO_DECIMAL_CURRENCIES.includes(currency.toUpperCase());
  return { amount: needsHundredths ? amountMinor * 100 : amountMinor, currency: currency.toLowerCase() };
}
