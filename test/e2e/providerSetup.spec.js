import { seedUser } from '../../dev/seed/seedAccounts.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';

test('a new provider sets a bio, services, a home address and weekly hours', async ({ openApp, server }) => {
  const user = await seedUser(server);
  const page = await openApp(user, '/provider-setup', { timezoneId: 'America/Sao_Paulo' });
  const openSection = (name) => page.getByRole('button', { name }).click();
  await getButton(page, 'Become a provider').click();
  await expect(getShownText(page, 'To do', { exact: true })).toHaveCount(3);
  await auditScreen(page, 'provider-setup-new');

  await openSection('About you');
  await page.getByLabel('Bio').fill('Ten years with rescue dogs.');
  await page.getByLabel('City').fill('São Paulo ');
  await auditScreen(page, 'provider-about');
  await getButton(page, 'Save').click();

  await openSection('Services and prices');
  await page.getByRole('checkbox', { name: 'Dog walk' }).click();
  await page.getByRole('checkbox', { name: 'Boarding' }).click();
  await page.getByLabel('Dog walk, per 30 min').fill('$20');
  await page.getByLabel('Boarding, per night').fill('55,50');
  await expect(page.getByText('Owners pay $20.00. You earn $17.00.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter the address.')).toBeVisible();
  await auditScreen(page, 'provider-services');
  await page.getByLabel('Home address').fill('Rua Augusta 900');
  await getButton(page, 'Save').click();

  await openSection('Weekly availability');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await getButton(page, 'Add more hours on Monday').click();
  await page.getByRole('button', { name: /Monday until: 5:00/ }).click();
  await auditScreen(page, 'time-picker');
  await page.getByRole('radio', { name: '7:00 PM' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('These hours overlap')).toBeVisible();
  await page.getByRole('button', { name: /Monday until: 7:00/ }).click();
  await page.getByRole('radio', { name: '12:30 PM' }).click();
  await getButton(page, 'Use these hours every day').click();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
  await auditScreen(page, 'provider-schedule');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Setup' }).click();
  await expect(getShownText(page, '7 days a week')).toBeVisible();
  await auditScreen(page, 'provider-setup');

  const profile = (await server.db.doc(`providerProfiles/${user.id}`).get()).data();
  expect(profile).toMatchObject({
    cityKey: 'saopaulo',
    timeZone: 'America/Sao_Paulo',
    verification: 'none',
    services: [{ priceMinor: 2000 }, { priceMinor: 5550 }],
  });
  expect(profile.availability).toHaveLength(14);
  expect(profile.availability[0]).toEqual({ weekday: 0, start: '09:00', end: '12:30' });
  expect(JSON.stringify(profile)).not.toContain('Augusta');
  expect((await server.db.doc(`users/${user.id}`).get()).get('homeDetails.address')).toBe('Rua Augusta 900');
});
