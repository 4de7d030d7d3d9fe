import { seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';

test('acceptance 2: a pet is added and edited', async ({ openApp, server }) => {
  const page = await openApp(await seedUser(server), '/pets');
  await expect(getShownText(page, 'No pets yet')).toBeVisible();
  await auditScreen(page, 'pets-empty');
  await getButton(page, 'Add a pet').click();
  await page.getByLabel('Name', { exact: true }).fill('Biscuit');
  await page.getByLabel('Weight').fill('1,200');
  await getButton(page, 'Save').click();
  await expect(page.getByText('“1,200” could mean 1.2 or 1200.')).toBeVisible();
  await auditScreen(page, 'pet-form');
  await page.getByLabel('Weight').fill('12');
  await getButton(page, 'Save').click();

  await page.getByRole('button', { name: 'Biscuit Dog · 12 kg' }).click();
  await page.getByLabel('Weight').fill('13');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Biscuit/ })).toHaveText(/Dog · 13 kg/);
  await auditScreen(page, 'pets');
});

test('a failed save keeps the form across a reload, and retries create one pet', async ({
  openApp,
  server,
}) => {
  const owner = await seedUser(server);
  const page = await openApp(owner, '/pet');
  const name = '<b>ريكس</b> 🐕';
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('radio', { name: 'Cat' }).click();
  await page.clock.install();
  await page.reload();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(name);

  await page.context().setOffline(true);
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(11_000);
  await getButton(page, 'Retry').click();
  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'My Pets' }).click();
  await expect(getShownText(page, name)).toBeVisible();
  const { docs } = await server.db.collection('pets').where('ownerId', '==', owner.id).get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ name, species: 'cat' }]);

  await test.step('the draft of a save that committed after its timeout is discarded', async () => {
    await getButton(page, 'Add a pet').click();
    await page.getByLabel('Name', { exact: true }).fill('Mochi');
    await page.context().setOffline(true);
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Save')).toHaveAttribute('aria-busy', 'true');
    await page.clock.fastForward(11_000);
    await getButton(page, 'Retry').waitFor();
    await getButton(page, 'Go back').click();
    await page.context().setOffline(false);
    await expect(getShownText(page, 'Mochi')).toBeVisible();
    await getButton(page, 'Add a pet').click();
    await expect.poll(() => page.evaluate(() => Object.keys(sessionStorage).join())).not.toContain('pet:new');
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('');
  });
});

test('a pet can be deleted only once its booking has ended', async ({ openApp, server }) => {
  const { booking, owner, pets } = await seedBooking(server);
  const page = await openApp(owner, `/pet/${pets[0].id}`);
  await getButton(page, 'Delete pet').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('This pet has an active booking.')).toBeVisible();

  await server.db.doc(`bookings/${booking.id}`).update({ status: 'cancelled', cancelledBy: 'owner' });
  await getButton(page, 'Delete pet').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('tab', { name: 'My Pets' }).click();
  await expect(getShownText(page, 'No pets yet')).toBeVisible();
});
