import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { decideSubmission, openSubmission } from '../../functions/verification/definitions.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { createIdPhoto } from '../support/sampleImages.js';
import { getNotification } from '../support/simulatedWalker.js';
import { createApproval, seedApplicant, seedVerifier } from '../support/verification.js';
import { completeChecklist, takePhoto, waitForReview } from '../support/verificationScreens.js';

const createCity = () => `Birch ${randomUUID().slice(0, 8)}`;

test('acceptance 4: an approved provider appears in search and gets a push', async ({ openApp, server }) => {
  const city = createCity();
  // The queue is shared with other tests, so these two are backdated to be its first rows.
  const submittedAt = subDays(new Date(), 2);
  const first = await seedApplicant(server, {
    userFields: { city, displayName: 'Imani Brooks' },
    submittedAt,
  });
  const second = await seedApplicant(server, {
    userFields: { city: createCity(), displayName: 'Imani Brooks' },
    legalName: 'Mona Brook',
    publicName: 'Mona Brook',
    photoUrl: null,
    submittedAt: addMinutes(submittedAt, 1),
  });
  const verifier = await seedVerifier(server);
  const providerPage = await openApp(first.provider, '/provider-setup');
  const page = await openApp(verifier, '/verifier/queue');

  await test.step('expired links are refreshed without an error', async () => {
    await expect(getButton(page, /attempt/i).first()).toContainText('Imani Brooks');
    await expect(page.getByText(/^Waiting [12] d/)).toHaveCount(2);
    await auditScreen(page, 'verifier-queue');
    const request = { auth: { uid: verifier.id }, data: { submissionId: first.submission.id } };
    const result = await openSubmission.run({ ...server, getNow: () => submittedAt }, request);
    await page.route('**/api-openSubmission', (route) => route.fulfill({ json: { result } }), { times: 1 });
    await Promise.all([
      page.waitForResponse((response) => response.status() === 403),
      getButton(page, /Imani Brooks/).click(),
    ]);
    await waitForReview(page, 'Imani Brooks');
  });

  await test.step('flags, zoom and rotation', async () => {
    await expect(page.getByRole('alert')).toContainText(/Same photo on another account.*Mona Brook/);
    await auditScreen(page, 'verifier-review');
    const image = page.getByRole('img', { name: 'Front of ID' });
    const { width } = await image.boundingBox();
    await getButton(page, 'Zoom in: Front of ID').click();
    await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(2 * width, 0);
    await getButton(page, 'Rotate: Front of ID').click();
    await expect(page.locator('[style*="rotate(90deg)"]').getByRole('img')).toHaveAccessibleName(
      'Front of ID',
    );
  });

  await expect(getButton(page, 'Approve')).toBeDisabled();
  await completeChecklist(page);
  await getButton(page, 'Approve').click();
  await waitForReview(page, 'Mona Brook');

  await test.step('a decision by another verifier is shown at once', async () => {
    const { id: uid } = await seedVerifier(server);
    await decideSubmission.run(server, { auth: { uid }, data: createApproval(second.submission) });
    await expect(page.getByText('Already decided')).toBeVisible();
    await expect(getButton(page, 'Reject')).toBeHidden();
  });

  await expect(getNotification(providerPage, 'Your ID is approved')).toBeVisible();
  await expect(getShownText(providerPage, 'Approved', { exact: true })).toBeVisible();
  await auditScreen(providerPage, 'identity-approved');

  const ownerPage = await openApp(await seedUser(server, { city }), '/find-care');
  await expect(getButton(ownerPage, /Imani Brooks/)).toContainText(/ID checked \w+ \d+, \d{4}/);
  await expect(getShownText(ownerPage, 'not a background check')).toBeVisible();
  await getButton(ownerPage, /Imani Brooks/).click();
  await expect(ownerPage.getByRole('tab', { name: 'Services' })).toBeVisible();
  await expect(getShownText(ownerPage, 'not a background check')).toBeVisible();
});

test('reject, resubmit, approve and revoke', async ({ openApp, server }) => {
  const city = createCity();
  const name = 'Élodie Marchand';
  const { provider, submission } = await seedApplicant(server, { userFields: { city, displayName: name } });
  const providerPage = await openApp(provider, '/provider-setup');
  const page = await openApp(await seedVerifier(server), `/verifier/submissions/${submission.id}`);
  const dialog = page.getByRole('dialog');

  await test.step('reject', async () => {
    await getButton(page, 'Reject').click();
    await dialog.getByRole('radio', { name: 'ID is hard to read' }).click();
    await dialog.getByLabel('Note (optional)').fill('<b>Glare</b> over the date');
    await auditScreen(page, 'verifier-reject');
    await getButton(dialog, 'Reject').click();
    await expect(getNotification(providerPage, 'Your ID needs another look')).toBeVisible();
    await expect(getShownText(providerPage, 'We couldn’t read your ID.')).toBeVisible();
    await auditScreen(providerPage, 'identity-rejected');
  });

  await test.step('resubmit only the ID', async () => {
    await page.goto('/verifier/queue');
    await getButton(providerPage, 'Fix and resubmit').click();
    await expect(providerPage.getByRole('img', { name: 'Step 1 of 2' })).toBeVisible();
    await takePhoto(providerPage, await createIdPhoto(name, (image) => image.blur(8)));
    await expect(providerPage.getByText('This photo looks blurry')).toBeVisible();
    await getButton(providerPage, 'Next').click();
    await getButton(providerPage, 'Submit').click();
    await getButton(providerPage, 'Back to setup').click();
  });

  await test.step('approve', async () => {
    await getButton(page, new RegExp(`${city} · Attempt 2`)).click();
    await waitForReview(page, name);
    await expect(page.getByText('Front of ID looks blurry.')).toBeVisible();
    await expect(page.getByText('<b>Glare</b> over the date')).toBeVisible();
    await completeChecklist(page);
    await auditScreen(page, 'verifier-second-attempt');
    await getButton(page, 'Approve').click();
    await expect(getShownText(providerPage, 'Approved', { exact: true })).toBeVisible();
  });

  await test.step('revoke', async () => {
    const { booking, owner } = await seedBooking(server, {
      provider,
      owner: await seedUser(server, { city }),
      providerVerifiedAt: new Date(),
    });
    const ownerPage = await openApp(owner, `/bookings/${booking.id}`);
    await expect(getShownText(ownerPage, 'not a background check')).toBeVisible();
    await page.goto('/verifier/decided');
    await page.getByLabel('Find by public name').fill('elodie m');
    await expect(getButton(page, new RegExp(city))).toHaveCount(2);
    await auditScreen(page, 'verifier-decided');
    await getButton(page, `Revoke ${name}`).click();
    await dialog.getByRole('radio', { name: 'Safety report' }).click();
    await getButton(dialog, 'Revoke').click();
    await expect(getShownText(page, 'Revoked', { exact: true })).toBeVisible();
    await expect(getNotification(providerPage, 'Your ID approval was withdrawn')).toBeVisible();
    await expect(getShownText(ownerPage, 'Hold released')).toBeVisible();
    await expect(getNotification(ownerPage, /cancel/i)).toBeVisible();
    await getButton(ownerPage, 'Go back').click();
    await ownerPage.getByRole('tab', { name: 'Find care' }).click();
    await expect(ownerPage.getByRole('heading', { name: 'No providers yet' })).toBeVisible();
  });

  await getButton(providerPage, 'Privacy history').click();
  await expect(providerPage.getByText('Staff withdrew your approval')).toBeVisible();
  await expect(providerPage.getByText('Staff opened your photos').first()).toBeVisible();
  await auditScreen(providerPage, 'identity-history');
});
