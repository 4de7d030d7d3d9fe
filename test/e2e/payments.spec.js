import { subDays } from 'date-fns/subDays';
import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { refundBooking } from '../../functions/payments/refundBooking.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { chooseTestCard } from '../support/payments.js';
import { listIntentStatuses, listStripeTransfers } from '../support/stripeFake.js';

async function finishStripePage(page, openLabel, outcomeLabel) {
  const [stripePage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, openLabel).click(),
  ]);
  await getButton(stripePage, outcomeLabel).click();
  await expect(stripePage.getByRole('link', { name: 'Open Amblepaw' })).toHaveAttribute(
    'href',
    'amblepaw://earnings',
  );
  return stripePage;
}

test('Earnings shows net amounts, and Paid only after payout setup and a transfer', async ({
  openApp,
  server,
}) => {
  const provider = await seedProvider(server, { prices: { walk: 2000, boarding: 60_000, daycare: 4000 } });
  const page = await openApp(provider, '/earnings');
  const totals = page.getByRole('list', { name: 'Totals' }).getByRole('listitem');
  const getRow = (name) => page.getByRole('button', { name });
  await expect(page.getByText('No earnings yet')).toBeVisible();
  await auditScreen(page, 'earnings-empty');

  const seedCompleted = (kind, dayCount, options) =>
    seedBooking(server, {
      provider,
      kind,
      status: 'completed',
      start: subDays(new Date(), dayCount),
      ...options,
    });
  const { booking: walk } = await seedCompleted('walk', 1);
  await seedCompleted('boarding', 6, { end: subDays(new Date(), 3) });
  await seedCompleted('daycare', 9, { paymentState: 'failed' });
  await expect(totals).toHaveText(['Total earned$1,615.00', 'Paid out$0.00', 'Not paid yet$1,615.00']);
  await expect(getRow('Dog walk')).toHaveText(/\$17\.00.*Pending/);
  await expect(getRow('Daycare')).toContainText('Waiting for the owner to update their card.');

  await auditScreen(await finishStripePage(page, 'Set up payouts', 'Finish later'), 'payout-return');
  expect(await listStripeTransfers(server, walk.id)).toEqual([]);
  await finishStripePage(page, 'Continue setup', 'Finish setup');
  await expect(page.getByText('Payouts are on')).toBeVisible();
  await expect(totals).toHaveText(['Total earned$1,615.00', 'Paid out$1,547.00', 'Not paid yet$68.00']);
  await expect(getRow('Dog walk')).toContainText('Paid');
  expect(await listStripeTransfers(server, walk.id)).toMatchObject([{ amount: 1700 }]);

  await refundBooking(server, walk.id);
  await expect(getRow('Dog walk')).toContainText('Refunded');
  await expect(totals.first()).toHaveText('Total earned$1,598.00');
  await auditScreen(page, 'earnings');
  await getRow('Boarding').click();
  await expect(page.getByRole('list', { name: 'Price' })).toContainText('You earn$1,530.00');
});

test('Update payment survives a declined card and a canceled challenge, then charges once', async ({
  openApp,
  server,
}) => {
  const owner = await seedUser(server);
  const start = subDays(new Date(), 1);
  const { booking } = await seedBooking(server, {
    owner,
    start,
    status: 'completed',
    paymentState: 'failed',
  });
  const page = await openApp(owner, `/bookings/${booking.id}/payment`);
  const payButton = getButton(page, 'Pay $20.00');
  await chooseTestCard(page, 'declined');
  await auditScreen(page, 'update-payment');
  await payButton.click();
  await expect(page.getByText('Your card was declined. Try another card.')).toBeVisible();

  await chooseTestCard(page, 'threeDSecure');
  await payButton.click();
  await getButton(page, 'Cancel').click();
  await payButton.click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  // The call that follows the challenge is lost; Retry must resume that hold without a second challenge.
  await page.route('**/api-updatePayment', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Approve').click();
  await getButton(page, 'Retry').click();

  await expect(getShownText(page, 'Charged', { exact: true })).toBeVisible();
  expect(await listIntentStatuses(server, booking.id)).toEqual([
    'requires_payment_method',
    'canceled',
    'succeeded',
  ]);
  await page.goto(`/bookings/${booking.id}/payment`);
  await expect(page.getByText('Nothing to update')).toBeVisible();
});
