import { convertToStripeAmount } from '../../functions/payments/stripeAmount.js';

test.each([
  ['USD', 2000],
  ['JPY', 2000],
  ['KWD', 2000],
  ['ISK', 200_000],
])('amountMinor=2000 in %s is sent as amount=%i', (currency, amount) => {
  expect(convertToStripeAmount(2000, currency)).toEqual({ amount, currency: currency.toLowerCase() });
});
