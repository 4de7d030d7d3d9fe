import { addMinutes } from 'date-fns/addMinutes';
import {
  getPriceLine,
  getTile,
  listOwnerBookings,
  pickOption,
  seedBookingParties,
} from '../support/bookingFlow.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { chooseTestCard } from '../support/payments.js';
import { startWalk } from '../support/simulatedWalker.js';

const ADDRESS = '12 Alder Street';

async function openPayment({ openApp, server }) {
  const { owner, provider } = await seedBookingParties(server);
  const page = await openApp(owner, `/providers/${provider.id}/book`);
  await page.getByLabel('Pickup address').fill(ADDRESS);
  await getButton(page, 'Continue').click();
  return { page, owner, provider };
}

test('acceptance 5: a 45-minute walk at $20 per 30 min totals $40 and nets $34', async ({
  openApp,
  server,
}) => {
  const parties = await seedBookingParties(server);
  const [owner, provider] = await Promise.all([
    openApp(parties.owner, '/find-care'),
    openApp(parties.provider),
  ]);
  await getTile(owner, 'Sam Rivera').click();
  await getButton(owner, 'Book').click();
  await expect(getShownText(owner, 'Total $20.00')).toBeVisible();
  await pickOption(owner, 'Length', '45 min');
  await expect(getShownText(owner, 'Total $40.00')).toBeVisible();
  await auditScreen(owner, 'booking-form');
  await getButton(owner, 'Continue').click();
  await expect(getShownText(owner, 'Enter the address.')).toBeVisible();
  await owner.getByLabel('Pickup address').fill(ADDRESS);

  await owner.reload();
  await getButton(owner, 'Continue').click();
  await owner.waitForURL('**/payment');
  await owner.reload();
  await expect(getPriceLine(owner, 'Total')).toContainText('$40.00');
  await auditScreen(owner, 'payment');
  await getButton(owner, 'Request booking').click();
  await expect(getShownText(owner, 'Waiting for Sam Rivera')).toBeVisible();
  await auditScreen(owner, 'booking-requested');
  const [booking] = await listOwnerBookings(server, parties.owner);
  expect(booking).toMatchObject({ priceMinor: 4000, feeMinor: 600, paymentState: 'authorized' });
  await expect(owner).toHaveURL(`/bookings/${booking.id}`);

  await getTile(provider, 'Alex Morgan').click();
  await getButton(provider, 'Accept').click();
  await expect(getButton(owner, 'View live map')).toBeVisible();
  const now = new Date();
  await server.db.doc(`bookings/${booking.id}`).update({ start: now, end: addMinutes(now, 45) });
  await startWalk(provider);
  await getButton(provider, 'End Walk').click();
  await expect(getShownText(owner, 'Charged', { exact: true })).toBeVisible();
  await getButton(provider, 'Go back').click();
  await expect(getPriceLine(provider, 'You earn')).toContainText('$34.00');
  await getButton(provider, 'Go back').click();

  await test.step('the next booking starts afresh, with the pickup address remembered', async () => {
    await getButton(owner, 'Book again').click();
    await expect(owner.getByLabel('Pickup address')).toHaveValue(ADDRESS);
    await expect(getButton(owner, 'Start over')).toHaveCount(0);
  });
  await provider.getByRole('tab', { name: 'Earnings' }).click();
  await expect(getTile(provider, '$34.00')).toBeVisible();
});

test('acceptance 12: a declined card shows a toast, creates no booking and keeps the form', async ({
  openApp,
  server,
}) => {
  const { page, owner } = await openPayment({ openApp, server });
  await chooseTestCard(page, 'declined');
  await getButton(page, 'Request booking').click();
  await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  expect(await listOwnerBookings(server, owner)).toEqual([]);
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Pickup address')).toHaveValue(ADDRESS);
});

test('a 3-D Secure card books only once the bank approves', async ({ openApp, server }) => {
  const { page, owner } = await openPayment({ openApp, server });
  await chooseTestCard(page, 'threeDSecure');
  for (const answer of ['Cancel', 'Fail the check']) {
    await getButton(page, 'Request booking').click();
    await getButton(page, answer).click();
  }
  await expect(page.getByRole('alert')).toContainText('Your bank couldn’t confirm this payment.');
  expect(await listOwnerBookings(server, owner)).toEqual([]);

  await getButton(page, 'Request booking').click();
  await getButton(page, 'Approve').click();
  await expect(getShownText(page, 'Waiting for Sam Rivera')).toBeVisible();
  expect(await listOwnerBookings(server, owner)).toMatchObject([{ paymentState: 'authorized' }]);
});

test('a double tap and a retry after a lost response create one booking', async ({ openApp, server }) => {
  const { page, owner } = await openPayment({ openApp, server });
  let requestCount = 0;
  await page.route('**/api-requestBooking', async (route) => {
    const isFirstRequest = ++requestCount === 1;
    const response = await route.fetch();
    await (isFirstRequest ? route.abort() : route.fulfill({ response }));
  });
  await getButton(page, 'Request booking').dblclick();
  await getButton(page, 'Retry').click();
  await expect(getShownText(page, 'Waiting for Sam Rivera')).toBeVisible();
  expect(requestCount).toBe(2);
  expect(await listOwnerBookings(server, owner)).toHaveLength(1);

  await getButton(page, 'Go back').click();
  await expect(getTile(page, 'Requested')).toHaveCount(1);
});

test('a price that changes during payment is refused once, and then accepted', async ({
  openApp,
  server,
}) => {
  const { page, owner, provider } = await openPayment({ openApp, server });
  await expect(getPriceLine(page, 'Total')).toContainText('$20.00');
  const services = [{ ...provider.profile.services[0], priceMinor: 2500 }];
  await server.db.doc(`providerProfiles/${provider.id}`).update({ services });
  await expect(getPriceLine(page, 'Total')).toContainText('$25.00');
  await getButton(page, 'Request booking').click();
  await expect(page.getByRole('alert')).toContainText('The price has changed.');
  await getButton(page, 'Request booking').click();
  await expect(getShownText(page, 'Waiting for Sam Rivera')).toBeVisible();
  expect(await listOwnerBookings(server, owner)).toMatchObject([{ priceMinor: 2500 }]);
});
