import { randomUUID } from 'node:crypto';
import { seedUser } from '../../dev/seed/seedAccounts.js';
import { signInAs } from '../support/browser.js';
import { auditScreen, expect, getButton, test } from '../support/e2eFixtures.js';

test('cancelling sign-in shows no error', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await auditScreen(page, 'sign-in');
});

test('a slow sign-in shows a spinner, then a toast whose Retry signs in', async ({ openApp, server }) => {
  const user = await seedUser(server);
  const page = await openApp(null);
  await page.clock.install();
  await page.route('**/accounts:signInWithIdp*', () => {}, { times: 1 });
  await getButton(page, 'Continue with Google').click();
  await page.getByLabel('Another email address').fill(user.email);
  await Promise.all([page.waitForRequest('**/accounts:signInWithIdp*'), getButton(page, 'Sign in').click()]);
  await expect(getButton(page, 'Continue with Google')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(11_000);
  await getButton(page, 'Retry').click();
  await page.getByLabel('Another email address').fill(user.email);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the first sign-in asks for a name and city, and keeps them across a reload', async ({ openApp }) => {
  const page = await openApp({ email: `${randomUUID()}@example.com` });
  await page.getByLabel('Your name').fill('José Núñez');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Enter your city.')).toBeVisible();
  await auditScreen(page, 'welcome');
  await page.getByLabel('City').fill('Portland');
  await page.reload();
  await expect(page.getByLabel('Your name')).toHaveValue('José Núñez');
  await expect(page.getByLabel('City')).toHaveValue('Portland');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a link survives sign-in and a reload, and selects its role', async ({ openApp, server }) => {
  const page = await openApp(null, '/provider-setup');
  await signInAs(page, await seedUser(server));
  await expect(page.getByRole('tab', { name: 'Setup' })).toHaveAttribute('aria-selected', 'true');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Setup' })).toHaveAttribute('aria-selected', 'true');
  await auditScreen(page, 'provider-intro');
});
