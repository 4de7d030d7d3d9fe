import { randomUUID } from 'node:crypto';
import { drawPortrait, drawSelfie } from '../../dev/pictures/portraits.js';
import { SPECIMEN_DATES } from '../../dev/pictures/specimenId.js';
import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { renderJpeg } from '../../dev/seed/seedPhotos.js';
import { deleteUserImages } from '../../functions/images/deleteUserImages.js';
import { getLatestSubmission } from '../../functions/verification/submissions.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { addCameraMetadata, createBlankImage, createIdPhoto, truncateFile } from '../support/sampleImages.js';
import { seedApplicant, seedUnverifiedProvider } from '../support/verification.js';
import { chooseFile, pickDate, takePhoto } from '../support/verificationScreens.js';

const listDraftKeys = (page) =>
  page.evaluate(() => Object.keys(sessionStorage).filter((key) => /draft/.test(key)));

test('acceptance 3: a provider whose ID is pending does not appear in search', async ({
  openApp,
  server,
}) => {
  const city = `Alder ${randomUUID().slice(0, 8)}`;
  const name = 'Noor Haddad';
  const provider = await seedUnverifiedProvider(server, { city, displayName: name });
  await seedProvider(server, { city, displayName: 'Casey Approved' });
  const page = await openApp(provider, '/provider-setup');
  const clickNext = () => getButton(page, 'Next').click();

  await test.step('consent and details', async () => {
    await expect(getShownText(page, 'Not started')).toBeVisible();
    await getButton(page, 'Verify your ID').click();
    await clickNext();
    await expect(page.getByText('We need your consent')).toBeVisible();
    await page.getByRole('checkbox').click();
    await expect(page.getByText('We need your consent')).toBeHidden();
    await auditScreen(page, 'identity-1-consent');
    await clickNext();
    await page.getByLabel('Legal name').fill('Noor Amal Haddad');
    await pickDate(page, 'Date of birth', {
      month: 'Apr',
      day: '18',
      year: `${new Date().getFullYear() - 16}`,
    });
    await pickDate(page, 'ID expiration date', {
      month: 'Apr',
      day: '18',
      year: SPECIMEN_DATES.idExpiryDate.slice(0, 4),
    });
    await clickNext();
    await expect(page.getByText('You must be 18 or over')).toBeVisible();
    await auditScreen(page, 'identity-2-details');
    await pickDate(page, 'Date of birth', { year: '1992' });
    await clickNext();
  });

  await test.step('a denied camera shows the steps, and a dark photo prompts a retake', async () => {
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Deny camera access').click();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await auditScreen(page, 'identity-3-denied');
    await chooseFile(page, 'Choose photo', await createIdPhoto(name, (image) => image.linear(0.25, 0)));
    await expect(page.getByText('This photo looks dark')).toBeVisible();
    await auditScreen(page, 'identity-3-dark');
    await clickNext();
  });

  await test.step('a failed upload and a restart lose nothing', async () => {
    await expect(page.getByRole('heading', { name: 'A selfie' })).toBeVisible();
    await page.route('**/api-uploadImage', (route) => route.abort(), { times: 1 });
    expect(await takePhoto(page, await renderJpeg(drawSelfie(name)))).toEqual({ capture: 'user' });
    await expect(getButton(page, 'Retry')).toBeVisible();
    await page.reload();
    await expect(page.getByText('This photo hasn’t uploaded yet')).toBeVisible();
    await auditScreen(page, 'identity-4-restored');
    await clickNext();
    await chooseFile(page, 'Choose photo', await renderJpeg(drawPortrait(name)));
    await expect(getButton(page, 'Remove photo')).toBeEnabled();
    await auditScreen(page, 'identity-5-public');
    await clickNext();
    await expect(page.getByText('Born Apr 18, 1992')).toBeVisible();
    await auditScreen(page, 'identity-6-review');
  });

  await test.step('submitting sends expired uploads again and erases the draft', async () => {
    await deleteUserImages(server, provider.id);
    expect(await listDraftKeys(page)).toHaveLength(4);
    const progress = expect(page.getByRole('progressbar', { name: /Uploading photo/ })).toBeVisible();
    await page.route('**/api-uploadImage', (route) => progress.then(() => route.continue()));
    await Promise.all([progress, getButton(page, 'Submit').click()]);
    await getButton(page, 'Back to setup').click();
    await expect(getShownText(page, 'Pending', { exact: true })).toBeVisible();
    await expect.poll(() => listDraftKeys(page)).toEqual([]);
    expect(await getLatestSubmission(server, provider.id)).toMatchObject({
      ...SPECIMEN_DATES,
      legalName: 'Noor Amal Haddad',
      qualityFlags: { idImage: ['dark'], selfie: [], publicPhoto: [] },
    });
  });

  const ownerPage = await openApp(await seedUser(server, { city }), '/find-care');
  await expect(getButton(ownerPage, /Casey Approved/)).toBeVisible();
  await expect(ownerPage.getByText(name)).toHaveCount(0);
});

test('unusual photos are resized on the device, and bad files name their fault', async ({
  openApp,
  server,
}) => {
  const { provider } = await seedApplicant(server, { status: 'rejected' });
  const page = await openApp(provider, '/provider-setup/identity');
  const createPhoto = (transform) => createIdPhoto(provider.displayName, transform);

  const refusals = [
    [Buffer.from('%PDF-1.7'), 'application/pdf', 'isn’t a photo we can read'],
    [truncateFile(await createPhoto()), 'image/jpeg', 'incomplete or damaged'],
    [Buffer.from('text with an image extension'), 'image/jpeg', 'isn’t a photo we can read'],
    [await createBlankImage(8500, 6000).jpeg().toBuffer(), 'image/jpeg', 'more than 50 megapixels'],
  ];
  for (const [buffer, mimeType, message] of refusals) {
    await chooseFile(page, 'Choose photo', buffer, mimeType);
    await expect(page.getByRole('alert')).toContainText(message);
  }

  const photos = [
    [(image) => addCameraMetadata(image).toColorspace('cmyk'), 'image/jpeg', 1200],
    [(image) => image.resize(1000).toColorspace('b-w').png(), 'image/png', 1000],
    [(image) => image.resize(900).webp(), 'image/webp', 900],
    [(image) => image.resize(8000, 6000), 'image/jpeg', 1600],
  ];
  for (const [transform, mimeType, expectedWidth] of photos) {
    const buffer = await createPhoto(transform);
    const [response] = await Promise.all([
      page.waitForResponse('**/api-uploadImage'),
      chooseFile(page, 'Choose photo', buffer, mimeType),
    ]);
    expect((await response.json()).result.qualityFlags).toEqual([]);
    await expect(page.getByRole('img', { name: /passport/ })).toHaveJSProperty('naturalWidth', expectedWidth);
  }

  await test.step('a pet photo takes the same path', async () => {
    await page.goto('/pet');
    await page.getByLabel('Name', { exact: true }).fill('Biscuit');
    await chooseFile(page, 'Choose photo', await createPhoto());
    await expect(getButton(page, 'Remove photo')).toBeEnabled();
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Save')).toBeHidden();
    await page.goto('/pets');
    await expect(page.locator('img[src*="serveImage/photos/"]')).toHaveJSProperty('naturalWidth', 800);
  });
});
