import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedWalk } from '../../dev/seed/seedWalk.js';
import {
  createUniqueCity,
  getPicker,
  getPriceLine,
  getTile,
  seedBookingParties,
} from '../support/bookingFlow.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';

test('acceptance 1: a new user has no bookings and no pets', async ({ openApp }) => {
  const page = await openApp({ email: `${randomUUID()}@example.com` });
  await page.getByLabel('Your name').fill('Noor Haddad');
  await page.getByLabel('City').fill(createUniqueCity());
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
  await expect(getTile(page, 'Add your first pet')).toBeVisible();
  await auditScreen(page, 'home-empty');

  await getTile(page, 'Here to offer care?').click();
  await getButton(page, 'Not now').click();
  await getTile(page, 'Here to offer care?').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Switch to owner').click();

  await getButton(page, 'Find care').click();
  await expect(page.getByRole('heading', { name: 'No providers yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'My Pets' }).click();
  await expect(page.getByRole('heading', { name: 'No pets yet' })).toBeVisible();
});

test('accepting, declining and canceling reach the other party live', async ({ openApp, server }) => {
  const pickupDetails = { address: '12 Alder Street', entryNotes: 'Side gate', phone: '503-555-0142' };
  const parties = await seedBookingParties(server, {
    ownerFields: { pickupDetails },
    providerFields: { prices: { walk: 2000, boarding: 5000, daycare: 3500 } },
  });
  const start = addDays(new Date(), 3);
  await seedBooking(server, { ...parties, start, status: 'requested', note: 'Towel by the door.' });
  await seedBooking(server, { ...parties, start, status: 'requested', kind: 'boarding' });
  await seedBooking(server, { ...parties, start, kind: 'daycare' });
  const [owner, provider] = await Promise.all([openApp(parties.owner), openApp(parties.provider)]);
  await expect(getShownText(owner, 'You have 3 bookings coming up.')).toBeVisible();
  await expect(getShownText(provider, '2 requests to answer and 1 booking coming up')).toBeVisible();
  await expect(getTile(owner, 'Boarding')).toHaveText(/Drop-off .*Pickup /);
  await Promise.all([auditScreen(owner, 'home-owner'), auditScreen(provider, 'home-provider')]);

  await test.step('the provider sees the address only after accepting', async () => {
    await getTile(owner, 'Dog walk').click();
    await getTile(provider, 'Dog walk').click();
    await expect(getShownText(provider, 'Pulls toward squirrels.')).toBeVisible();
    await expect(getShownText(provider, 'Towel by the door.')).toBeVisible();
    await expect(getShownText(provider, 'You’ll see it once you accept.')).toBeVisible();
    await auditScreen(provider, 'booking-request');
    await expect(getButton(owner, 'Accept')).toHaveCount(0);
    await getButton(provider, 'Accept').click();
    await expect(getShownText(provider, pickupDetails.address)).toBeVisible();
    await expect(getButton(owner, 'View live map')).toBeVisible();
    await auditScreen(provider, 'booking-accepted');
  });

  await test.step('the owner cancels, which hides the address again', async () => {
    await getButton(owner, 'Cancel booking').click();
    await auditScreen(owner, 'booking-cancel-dialog');
    await getButton(owner, 'Yes, cancel').click();
    await expect(getShownText(owner, 'Hold released')).toBeVisible();
    await expect(getShownText(provider, 'Alex Morgan canceled this booking')).toBeVisible();
    await expect(getShownText(provider, pickupDetails.address)).toHaveCount(0);
    await Promise.all([owner, provider].map((page) => getButton(page, 'Go back').click()));
  });

  await test.step('the provider declines only after confirming', async () => {
    await getTile(owner, 'Boarding').click();
    await getTile(provider, 'Boarding').click();
    await getButton(provider, 'Decline').click();
    await getButton(provider, 'Keep it').click();
    await getButton(provider, 'Decline').click();
    await expect(getShownText(owner, 'Waiting for Sam Rivera')).toBeVisible();
    await getButton(provider, 'Yes, decline').click();
    await expect(getShownText(owner, 'Sam Rivera declined this request')).toBeVisible();
    await expect(getShownText(owner, 'Hold released')).toBeVisible();
    await Promise.all([owner, provider].map((page) => getButton(page, 'Go back').click()));
  });

  await test.step('the provider cancels an accepted stay', async () => {
    await getTile(provider, 'Daycare').click();
    await getButton(provider, 'Cancel booking').click();
    await getButton(provider, 'Yes, cancel').click();
    await expect(owner.getByRole('tab', { name: 'Past', selected: true })).toBeVisible();
    await expect(getTile(owner, 'Canceled')).toHaveCount(2);
    await expect(getTile(owner, 'Declined')).toHaveCount(1);
    await owner.getByRole('tab', { name: 'Upcoming' }).click();
    await expect(owner.getByRole('heading', { name: 'Nothing coming up' })).toBeVisible();
  });
});

test('Home opens on a running walk, and a past walk offers Update payment and Book again', async ({
  openApp,
  server,
}) => {
  const parties = await seedBookingParties(server);
  const { booking } = await seedBooking(server, {
    ...parties,
    status: 'in_progress',
    start: subMinutes(new Date(), 5),
  });
  await seedWalk(server, { booking });
  await seedBooking(server, {
    ...parties,
    status: 'completed',
    paymentState: 'failed',
    start: new Date('2026-05-04T09:30Z'),
    end: new Date('2026-05-04T11:00Z'),
  });
  const page = await openApp(parties.owner);
  await expect(page.getByRole('tab', { name: 'Active', selected: true })).toBeVisible();
  await expect(getTile(page, 'Biscuit is on a walk')).toBeVisible();
  await auditScreen(page, 'home-active');

  await page.getByRole('tab', { name: 'Past' }).click();
  await getTile(page, 'Completed').click();
  await expect(getPriceLine(page, 'Total')).toContainText('$60.00');
  await auditScreen(page, 'booking-completed');
  await getButton(page, 'Update payment').click();
  await expect(page.getByRole('heading', { name: 'Update payment' })).toBeVisible();
  await getButton(page, 'Go back').click();

  // An abandoned draft gives its typed text to Book again, but not its period.
  const bookingUrl = page.url();
  await page.goto(`/providers/${parties.provider.id}/book`);
  await page.getByLabel('Note (optional)').fill('Towel by the door');
  await page.goto(bookingUrl);
  await getButton(page, 'Book again').click();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Towel by the door');
  await expect(getPicker(page, 'Start time')).toContainText('9:30 AM');
  await expect(getPicker(page, 'Length')).toContainText('1 h 30 min');
  await expect(page.getByRole('checkbox', { name: 'Biscuit' })).toBeChecked();
});
