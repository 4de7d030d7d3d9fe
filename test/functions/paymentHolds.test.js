import { addHours } from 'date-fns/addHours';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { deliverWebhookEvent } from '../../dev/server/stripe/webhooks.js';
import { createPaymentMethodId } from '../../dev/testCards.js';
import { listNotificationTypes, readBooking, runSchedulerAt } from '../support/bookingRequests.js';
import { injectStripeTimeout, listIntentStatuses, runWebhook } from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();
const getTime = (dayCount) => addHours(new Date('2027-03-01T12:00Z'), dayCount * 24);

// Each test runs the scheduler on its own booking only.
afterEach(() =>
  Promise.all(
    ['bookings', 'payments'].map((name) => context.db.recursiveDelete(context.db.collection(name))),
  ),
);

async function seedStay(options) {
  context.setNow(getTime(0));
  const { booking, owner, provider } = await seedBooking(context, { kind: 'boarding', ...options });
  const bookingId = booking.id;
  return {
    booking,
    owner,
    provider,
    checkOut: (caller = context) => caller.callAs(provider, 'checkOutBooking', { bookingId }),
    updateCard: (cardName, user = owner) =>
      context.callAs(user, 'updatePayment', { bookingId, paymentMethodId: createPaymentMethodId(cardName) }),
    async expectState(paymentState, intentStatuses) {
      expect(await listIntentStatuses(context, bookingId)).toEqual(intentStatuses);
      expect(await readBooking(context, booking)).toMatchObject({ paymentState });
    },
  };
}

describe('hold renewal', () => {
  test('a lapsed hold is replaced 48 h before the start', async () => {
    const { booking, expectState } = await seedStay({ start: getTime(30) });
    await runSchedulerAt(context, getTime(27.9));
    expect(await listIntentStatuses(context, booking.id)).toEqual(['canceled']);
    for (const dayCount of [28, 29]) await runSchedulerAt(context, getTime(dayCount));
    await expectState('authorized', ['canceled', 'requires_capture']);
    expect((await readBooking(context, booking)).paymentId).not.toBe(booking.paymentId);
  });

  test('a long stay gets a new hold a day before each one lapses', async () => {
    const { checkOut, expectState } = await seedStay({ status: 'in_progress', end: getTime(14) });
    for (const dayCount of [5.9, 6, 11.9]) await runSchedulerAt(context, getTime(dayCount));
    await expectState('authorized', ['canceled', 'requires_capture']);
    await runSchedulerAt(context, getTime(12));
    await checkOut();
    await expectState('captured', ['canceled', 'canceled', 'succeeded']);
  });

  test('a lost response leaves one hold, even after its idempotency key has expired', async () => {
    const { expectState } = await seedStay({ status: 'in_progress', end: getTime(14) });
    await runSchedulerAt(injectStripeTimeout(context, /payment_intents$/, 'after'), getTime(6));
    await runSchedulerAt(context, getTime(7.5));
    await expectState('authorized', ['canceled', 'canceled', 'requires_capture']);
  });

  test('a refused renewal tells both parties, and only the owner can update the card', async () => {
    const { owner, provider, updateCard, expectState } = await seedStay({
      start: getTime(7),
      cardName: 'renewalDeclined',
    });
    for (const dayCount of [6, 6.5]) await runSchedulerAt(context, getTime(dayCount));
    await expectState('failed', ['requires_capture', 'requires_payment_method']);
    for (const user of [owner, provider])
      expect(await listNotificationTypes(context, user)).toEqual(['payment_failed']);
    await expect(updateCard('succeeds', provider)).rejects.toMatchObject({ code: 'not-found' });
    await updateCard('succeeds');
    await updateCard('succeeds');
    await expectState('authorized', ['canceled', 'requires_payment_method', 'requires_capture']);
  });

  test('a canceled booking accepts no new card', async () => {
    const { booking, owner, updateCard, expectState } = await seedStay({ paymentState: 'failed' });
    await context.callAs(owner, 'cancelBooking', { bookingId: booking.id });
    await expect(updateCard('succeeds')).rejects.toMatchObject({ code: 'invalid-transition' });
    await expectState('refunded', []);
  });
});

describe('capture', () => {
  test('a hold that lapsed without a scheduler run is replaced and captured at check-out', async () => {
    const { checkOut, expectState } = await seedStay({ status: 'in_progress', end: getTime(9) });
    context.setNow(getTime(9));
    await checkOut();
    await expectState('captured', ['canceled', 'succeeded']);
  });

  test('a refusal does not block check-out, and another card pays at once', async () => {
    const { booking, provider, checkOut, updateCard, expectState } = await seedStay({
      status: 'in_progress',
      cardName: 'captureDeclined',
    });
    const readPayout = () => context.readDocument(`payouts/${booking.id}`);
    await checkOut();
    await expectState('failed', ['canceled']);
    expect(await readPayout()).toMatchObject({ state: 'pending', hasFailedPayment: true });
    expect(await listNotificationTypes(context, provider)).toEqual(['payment_failed']);
    await expect(updateCard('captureDeclined')).rejects.toMatchObject({ code: 'card-declined' });
    await updateCard('succeeds');
    await expectState('captured', ['canceled', 'canceled', 'succeeded']);
    expect(await readPayout()).toMatchObject({ hasFailedPayment: false });
  });

  test('an outage does not block check-out, and the scheduler captures later', async () => {
    const { checkOut, expectState } = await seedStay({ status: 'in_progress' });
    await checkOut(injectStripeTimeout(context, /capture$/, 'before'));
    await expectState('authorized', ['requires_capture']);
    await runSchedulerAt(context, getTime(0.01));
    await expectState('captured', ['succeeded']);
  });
});

describe('webhook', () => {
  test('completes a capture whose response was lost', async () => {
    const { booking, checkOut, expectState } = await seedStay({ status: 'in_progress' });
    await checkOut(injectStripeTimeout(context, /capture$/, 'after'));
    await expectState('authorized', ['succeeded']);
    await runWebhook(context, { type: 'payment_intent.succeeded', object: { id: booking.paymentId } });
    await expectState('captured', ['succeeded']);
  });

  test('replaces a hold only if Stripe confirms its cancellation, and only once', async () => {
    const { booking, expectState } = await seedStay();
    const event = { type: 'payment_intent.canceled', object: { id: booking.paymentId, status: 'canceled' } };
    expect(await runWebhook(context, event)).toBe(200);
    await expectState('authorized', ['requires_capture']);
    await context.paymentGateway.cancelIntent(booking.paymentId);
    await runWebhook(context, event);
    await runWebhook(context, event);
    await expectState('authorized', ['canceled', 'requires_capture']);
  });

  test('verifies the signature of the raw body over HTTP', async () => {
    const event = { type: 'customer.created', object: { id: 'cus_1' } };
    expect((await deliverWebhookEvent(event)).status).toBe(200);
    expect((await deliverWebhookEvent({ ...event, secret: 'whsec_other' })).status).toBe(400);
  });
});
