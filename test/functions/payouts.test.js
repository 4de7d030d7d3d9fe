import { addHours } from 'date-fns/addHours';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedPayoutAccount } from '../../dev/seed/seedPayment.js';
import { refundBooking } from '../../functions/payments/refundBooking.js';
import { getUnpaidEarningsMinor } from '../../functions/payments/unpaidEarnings.js';
import { listNotificationTypes, readBooking, runSchedulerAt } from '../support/bookingRequests.js';
import {
  injectStripeTimeout,
  interceptStripe,
  listStripeIntents,
  listStripeTransfers,
  runWebhook,
} from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();
const runSchedulerAfter = (hourCount) => runSchedulerAt(context, addHours(new Date(), hourCount));

async function seedRunningStay(accountOutcome) {
  const { booking, owner, provider } = await seedBooking(context, {
    kind: 'boarding',
    status: 'in_progress',
  });
  if (accountOutcome) await seedPayoutAccount(context, provider, accountOutcome);
  return {
    booking,
    owner,
    provider,
    checkOut: (caller = context) => caller.callAs(provider, 'checkOutBooking', { bookingId: booking.id }),
    async expectPayout(state, transfers) {
      expect(await listStripeTransfers(context, booking.id)).toMatchObject(transfers);
      expect(await context.readDocument(`payouts/${booking.id}`)).toMatchObject({ state, amountMinor: 1700 });
      const { paidMinor = 0 } = await context.readDocument(`earnings/${provider.id}`);
      expect(paidMinor).toBe(state === 'paid' ? 1700 : 0);
      expect(await getUnpaidEarningsMinor(context, provider.id)).toBe(
        ['pending', 'failed'].includes(state) ? 1700 : 0,
      );
    },
  };
}

describe('transfer', () => {
  test('check-out sends the net amount from the charge', async () => {
    const { booking, checkOut, expectPayout } = await seedRunningStay('active');
    await checkOut();
    const [intent] = await listStripeIntents(context, booking.id);
    await expectPayout('paid', [{ amount: 1700, source_transaction: intent.latest_charge.id }]);
  });

  test('a payout stays pending until the account is active', async () => {
    const { provider, checkOut, expectPayout } = await seedRunningStay();
    await checkOut();
    await seedPayoutAccount(context, provider, 'pending');
    await runSchedulerAfter(1);
    await expectPayout('pending', []);
    await seedPayoutAccount(context, provider, 'active');
    await context.callAs(provider, 'refreshPayoutAccount');
    await expectPayout('paid', [{ amount: 1700 }]);
  });

  test('a refused transfer is reported once and retried under a new idempotency key', async () => {
    const { provider, checkOut, expectPayout } = await seedRunningStay('refusing');
    await checkOut();
    await runSchedulerAfter(1);
    await expectPayout('failed', []);
    expect(await listNotificationTypes(context, provider)).toEqual(['payout_failed']);
    await seedPayoutAccount(context, provider, 'active');
    await runSchedulerAfter(2);
    await expectPayout('paid', [{ amount: 1700 }]);
  });

  test('a transfer whose response was lost is not repeated after its key has expired', async () => {
    const { checkOut, expectPayout } = await seedRunningStay('active');
    await checkOut(injectStripeTimeout(context, /transfers$/, 'after'));
    await expectPayout('pending', [{ amount: 1700 }]);
    await runSchedulerAfter(25);
    await expectPayout('paid', [{ amount: 1700 }]);
  });
});

test('createPayoutLink creates one account, returns over HTTPS, and opens the dashboard once active', async () => {
  const { provider } = await seedRunningStay();
  const linkRequests = [];
  const config = { ...context.config, functionsUrl: 'https://functions.example' };
  const caller = interceptStripe({ ...context, config }, (url, init) => {
    if (url.endsWith('/account_links')) linkRequests.push(JSON.parse(init.body));
    return fetch(url, init);
  });
  await caller.callAs(provider, 'createPayoutLink');
  const account = await seedPayoutAccount(context, provider);
  await caller.callAs(provider, 'createPayoutLink');
  const returnUrl = `https://functions.example/api-returnFromPayoutSetup?account=${account}`;
  expect(linkRequests).toMatchObject([
    { account, use_case: { type: 'account_onboarding', account_onboarding: { return_url: returnUrl } } },
    { account, use_case: { type: 'account_dashboard' } },
  ]);
});

describe('refundBooking', () => {
  test('refunds the charge and reverses the transfer, once', async () => {
    const { booking, owner, checkOut, expectPayout } = await seedRunningStay('active');
    await checkOut();
    expect(await refundBooking(injectStripeTimeout(context, /refunds$/, 'after'), booking.id)).toBe(false);
    expect(await refundBooking(injectStripeTimeout(context, /reversals$/, 'after'), booking.id)).toBe(false);
    expect(await refundBooking(context, booking.id)).toBe(true);
    await expectPayout('reversed', [{ reversed: true }]);
    expect(await listStripeIntents(context, booking.id)).toMatchObject([
      { latest_charge: { refunded: true } },
    ]);
    expect(await readBooking(context, booking)).toMatchObject({
      status: 'completed',
      paymentState: 'refunded',
    });
    expect(await listNotificationTypes(context, owner)).toEqual(['booking_completed', 'payment_refunded']);
  });

  test('reverses a transfer that it raced with', async () => {
    const { booking, checkOut, expectPayout } = await seedRunningStay('active');
    await checkOut(
      interceptStripe(context, async (url, init) => {
        if (url.endsWith('/transfers')) await refundBooking(context, booking.id);
        return fetch(url, init);
      }),
    );
    await expectPayout('reversed', [{ reversed: true }]);
  });

  test('reverses a transfer that it raced with and whose response was lost', async () => {
    const { booking, checkOut, expectPayout } = await seedRunningStay('active');
    await checkOut(
      interceptStripe(context, async (url, init) => {
        if (!url.endsWith('/transfers')) return fetch(url, init);
        await refundBooking(context, booking.id);
        await fetch(url, init);
        throw new Error('The response was lost');
      }),
    );
    await runWebhook(context, { type: 'transfer.created', object: { transfer_group: booking.id } });
    await expectPayout('reversed', [{ reversed: true }]);
  });

  test('does not record a refund with status=failed', async () => {
    const { booking, checkOut, expectPayout } = await seedRunningStay('active');
    await checkOut();
    const failingContext = interceptStripe(context, async (url, init) =>
      url.endsWith('/refunds') ? Response.json({ status: 'failed' }) : fetch(url, init),
    );
    expect(await refundBooking(failingContext, booking.id)).toBe(false);
    expect(await readBooking(context, booking)).toMatchObject({ paymentState: 'captured' });
    await expectPayout('paid', [{ reversed: false }]);
  });

  test('refuses an unknown or uncharged booking', async () => {
    const { booking } = await seedRunningStay();
    await expect(refundBooking(context, 'unknown')).rejects.toThrow('No booking has bookingId=unknown');
    await expect(refundBooking(context, booking.id)).rejects.toThrow('paymentState=authorized');
  });

  test('a full refund made at Stripe stops a pending payout', async () => {
    const { booking, provider, checkOut, expectPayout } = await seedRunningStay();
    await checkOut();
    await context.paymentGateway.refundIntent(booking.paymentId);
    await runWebhook(context, { type: 'charge.refunded', object: { payment_intent: booking.paymentId } });
    await seedPayoutAccount(context, provider);
    await runSchedulerAfter(1);
    await expectPayout('reversed', []);
  });
});

test('a capture error that is not about the card keeps the hold for a retry', async () => {
  const { booking, checkOut } = await seedRunningStay('active');
  await checkOut(
    interceptStripe(context, async (url, init) =>
      url.endsWith('/capture')
        ? Response.json({ error: { type: 'invalid_request_error' } }, { status: 400 })
        : fetch(url, init),
    ),
  );
  expect(await readBooking(context, booking)).toMatchObject({ paymentState: 'authorized' });
  await runSchedulerAfter(1);
  expect(await listStripeIntents(context, booking.id)).toMatchObject([{ status: 'succeeded' }]);
});
