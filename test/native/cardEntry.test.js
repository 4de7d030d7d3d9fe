import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { requestBooking } from '../../src/api/payments.js';
import Button from '../../src/components/common/Button.js';
import CardSection from '../../src/components/payment/CardSection.js';
import { ServicesContext } from '../../src/context/ServicesContext.js';
import { useCardPayment } from '../../src/hooks/useCardPayment.js';
import { createCardEntry } from '../../src/platform/cardEntry.js';

// The library's JavaScript runs; only its native module is replaced. As in the Kotlin and Swift sources,
// that module reports a failure by resolving to `{ error }`.
jest.mock('@stripe/stripe-react-native', () => {
  jest.requireActual('react-native').NativeModules.StripeSdk = {
    getConstants: () => ({}),
    initialise: jest.fn(async () => {}),
    createPaymentMethod: jest.fn(),
    handleNextAction: jest.fn(),
  };
  // The library's CommonJS build warns about its own imports while it loads.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const library = jest.requireActual('@stripe/stripe-react-native');
  warnSpy.mockRestore();
  return library;
});
jest.mock('../../src/api/payments.js', () => ({ requestBooking: jest.fn() }));
jest.mock('../../src/components/common/Icon.js', () => () => null);

const { StripeSdk } = NativeModules;

function PaymentForm({ onSettled }) {
  const payment = useCardPayment();
  const handlePress = () =>
    payment.requestBooking({ bookingId: 'b1' }).then(onSettled, ({ code }) => onSettled(code));
  return (
    <>
      <CardSection payment={payment} />
      <Button label="Pay" onPress={handlePress} />
    </>
  );
}

/** Returns a function that presses Pay and resolves to the result or the error code. */
function renderForm({ isComplete = true } = {}) {
  const onSettled = jest.fn();
  render(
    <ServicesContext value={{ backend: {}, cardEntry: createCardEntry({ publishableKey: 'pk_test_1' }) }}>
      <PaymentForm onSettled={onSettled} />
    </ServicesContext>,
  );
  editCard(isComplete);
  return async () => {
    await act(async () => fireEvent.press(screen.getByLabelText('Pay')));
    return onSettled.mock.lastCall[0];
  };
}

const editCard = (complete) =>
  fireEvent(screen.getByLabelText('Card details'), 'cardChange', { nativeEvent: { card: { complete } } });

const listSentPaymentMethodIds = () =>
  requestBooking.mock.calls.map(([, request]) => request.paymentMethodId);

beforeEach(() => {
  let tokenCount = 0;
  StripeSdk.createPaymentMethod.mockImplementation(async () => ({
    paymentMethod: { id: `pm_${++tokenCount}` },
  }));
  requestBooking.mockReset().mockResolvedValue({ bookingId: 'b1' });
});

test('an incomplete card shows an error and sends nothing until it is complete', async () => {
  const pressPay = renderForm({ isComplete: false });
  expect(await pressPay()).toBeNull();
  expect(screen.getByText('Enter all of your card details.')).toBeOnTheScreen();
  editCard(true);
  expect(screen.queryByText('Enter all of your card details.')).toBeNull();
  expect(await pressPay()).toEqual({ bookingId: 'b1' });
  expect(listSentPaymentMethodIds()).toEqual(['pm_1']);
  expect(StripeSdk.initialise).toHaveBeenCalledWith(expect.objectContaining({ publishableKey: 'pk_test_1' }));
  expect(StripeSdk.createPaymentMethod).toHaveBeenCalledWith({ paymentMethodType: 'Card' }, {});
});

test.each([
  ['card_error', 'card-declined'],
  [null, 'payment-unavailable'],
])('a tokenization error with type=%s gives %s', async (type, expectedCode) => {
  StripeSdk.createPaymentMethod.mockResolvedValueOnce({ error: { code: 'Failed', type } });
  expect(await renderForm()()).toBe(expectedCode);
});

test.each([
  [{ paymentIntent: { status: 'RequiresCapture' } }, { bookingId: 'b1' }, ['pm_1', 'pm_1']],
  [{ error: { code: 'Canceled' } }, null, ['pm_1']],
  [{ error: { code: 'Failed' } }, 'card-authentication-failed', ['pm_1']],
])('a 3-D Secure result of %j gives %j', async (nativeResult, expectedOutcome, expectedIds) => {
  requestBooking.mockResolvedValueOnce({ clientSecret: 'pi_1_secret_2' });
  StripeSdk.handleNextAction.mockResolvedValueOnce(nativeResult);
  expect(await renderForm()()).toEqual(expectedOutcome);
  expect(StripeSdk.handleNextAction).toHaveBeenLastCalledWith('pi_1_secret_2', null);
  expect(listSentPaymentMethodIds()).toEqual(expectedIds);
});

test('a PaymentMethod is reused once after a timeout, but not after a decline or an edit', async () => {
  const pressPay = renderForm();
  for (const code of ['timeout', 'timeout', 'card-declined', 'timeout']) {
    requestBooking.mockRejectedValueOnce({ code });
    expect(await pressPay()).toBe(code);
  }
  editCard(true);
  await pressPay();
  expect(listSentPaymentMethodIds()).toEqual(['pm_1', 'pm_1', 'pm_2', 'pm_3', 'pm_4']);
});
