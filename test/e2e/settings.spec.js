import { seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { getDocument } from '../../functions/middleware/documents.js';
import { sendNotification } from '../../functions/notifications/sendNotification.js';
import { signInAs } from '../support/browser.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { getNotification, startWalk } from '../support/simulatedWalker.js';

const DISPLAY_NAME = '<b>José</b> 🐾 ليلى Featherstonehaugh';

const readUser = (server, { id }) => getDocument(server.db.doc(`users/${id}`));
const dumpStorage = (page) => page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
const setSimulatorState = (page, state) =>
  page.evaluate((value) => window.simulatorStore.setState(value), state);

test('Settings edits the profile, role and opt-in, and sign-out leaves nothing for the next user', async ({
  openApp,
  server,
}) => {
  const { owner } = await seedBooking(server);
  const notifyOwner = (title) =>
    sendNotification(server, owner.id, { id: title, type: 'test', title, body: 'Body', link: '/messages' });
  const page = await openApp(null, '/settings');
  await getButton(page, 'Continue with Google').waitFor();
  await setSimulatorState(page, { notificationPermission: 'undetermined' });
  await signInAs(page, owner);

  await test.step('profile', async () => {
    await page.getByRole('button', { name: 'Edit profile' }).click();
    await page.getByLabel('Your name').fill(` ${DISPLAY_NAME} `);
    await auditScreen(page, 'edit-profile');
    await getButton(page, 'Save').click();
    await getButton(page, 'Dismiss').click();
    await expect(getShownText(page, DISPLAY_NAME, { exact: true })).toBeVisible();
    await auditScreen(page, 'settings');
  });

  await test.step('role', async () => {
    await page.getByRole('tab', { name: 'Provider' }).click();
    await expect(page.getByRole('tab', { name: 'Earnings' })).toBeVisible();
    await page.getByRole('tab', { name: 'Owner' }).click();
    await expect(page.getByRole('tab', { name: 'My Pets' })).toBeVisible();
    expect(await readUser(server, owner)).toMatchObject({ displayName: DISPLAY_NAME, isProvider: false });
  });

  await test.step('notifications', async () => {
    await setSimulatorState(page, { notificationPermission: 'granted' });
    await getButton(page, 'Turn on notifications').click();
    await expect(getButton(page, 'Turn on notifications')).toBeHidden();
    const optIn = page.getByRole('switch', { name: 'Notifications' });
    await optIn.click();
    await expect
      .poll(() => readUser(server, owner))
      .toMatchObject({ notificationsEnabled: false, pushToken: null });
    await optIn.click();
    await expect
      .poll(() => readUser(server, owner))
      .toMatchObject({ notificationsEnabled: true, pushToken: `inbox:${owner.id}` });
    await notifyOwner('First');
    await getNotification(page, 'First').click();
    await page.getByRole('button', { name: 'Sam Rivera' }).click();
    await expect(getShownText(page, 'Only the two of you')).toBeVisible();
  });

  await test.step('sign-out', async () => {
    await notifyOwner('Second');
    await expect(getNotification(page, 'Second')).toBeVisible();
    await setSimulatorState(page, { isOffline: true });
    await page.getByRole('textbox', { name: 'Message' }).fill('The door code is 4321');
    await getButton(page, 'Send').click();
    await getButton(page, 'Go back').click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    expect(await dumpStorage(page)).toContain('door code');
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign out anyway').click();
    await expect(getNotification(page, 'Second')).toBeHidden();
    await expect.poll(() => dumpStorage(page)).not.toMatch(new RegExp(`${owner.id}|door code`));

    await setSimulatorState(page, { isOffline: false });
    await signInAs(page, await seedUser(server, { displayName: 'Next User' }));
    await expect(getShownText(page, 'No bookings yet')).toBeVisible();
    await page.getByRole('tab', { name: 'Messages' }).click();
    await expect(getShownText(page, 'No messages yet')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/José|Sam Rivera/);
    await auditScreen(page, 'messages-empty');
  });

  await test.step('a sign-out by Auth removes drafts too', async () => {
    await page.goto('/pet');
    await page.getByLabel('Name', { exact: true }).fill('Unsaved pet');
    await expect.poll(() => dumpStorage(page)).toContain('Unsaved pet');
    await page.route('**/accounts:lookup*', (route) =>
      route.fulfill({ status: 400, json: { error: { message: 'USER_NOT_FOUND' } } }),
    );
    await page.reload();
    await expect.poll(() => dumpStorage(page)).not.toContain('Unsaved pet');
  });
});

test('a walk blocks sign-out and deletion; deletion then names its unpaid earnings', async ({
  openApp,
  server,
}) => {
  const { booking, provider } = await seedBooking(server);
  await seedBooking(server, { provider, status: 'requested' });
  const page = await openApp(provider, `/bookings/${booking.id}`);
  await startWalk(page);
  await getButton(page, 'Go back').click();
  await getButton(page, 'Go back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('You can’t sign out during a walk.')).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('You can’t delete your account while a booking is in progress.')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getButton(page, 'Go back').click();

  await getNotification(page, 'location is being shared').click();
  await getButton(page, 'End Walk').waitFor();
  await setSimulatorState(page, { isOffline: true });
  await getButton(page, 'End Walk').click();
  await expect(getButton(page, 'End Walk')).toBeHidden();
  await getButton(page, 'Go back').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Your last walk hasn’t finished uploading.')).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await setSimulatorState(page, { isOffline: false });
  await expect.poll(() => getDocument(server.db.doc(`payouts/${booking.id}`))).not.toBeNull();

  await getButton(page, 'Delete account').click();
  await expect(page.getByText('1 upcoming booking will be canceled')).toBeVisible();
  await auditScreen(page, 'delete-account');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('$17.00 in unpaid earnings');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await readUser(server, provider)).toBeNull();
  expect(await dumpStorage(page)).not.toContain(provider.id);

  await signInAs(page, provider);
  await expect(page.getByText('Tell us about you')).toBeVisible();
});

test('a half-deleted account can only finish its deletion', async ({ openApp, server }) => {
  const user = await seedUser(server, { deletionStartedAt: new Date() });
  const page = await openApp(user, '/pets');
  await expect(page.getByText('Your account isn’t fully deleted yet')).toBeVisible();
  await auditScreen(page, 'finish-deletion');
  await getButton(page, 'Finish deleting').click();
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  expect(await readUser(server, user)).toBeNull();
});
