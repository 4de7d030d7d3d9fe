import { addHours } from 'date-fns/addHours';
import { seedPet, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedPetPhoto } from '../../dev/seed/seedPhotos.js';
import { seedSubmissionInput } from '../../dev/seed/seedSubmission.js';
import { deleteExpiredIdentityImages, deleteUnusedImages } from '../../functions/definitions.js';
import { getImageId } from '../../functions/domain/images.js';
import { deleteUserImages } from '../../functions/images/deleteUserImages.js';
import { appendAuditEntry } from '../../functions/verification/auditLog.js';
import { deleteVerificationData } from '../../functions/verification/deleteVerificationData.js';
import { createTestContext } from '../support/testContext.js';
import {
  createResubmission,
  seedApplicant,
  seedUnverifiedProvider,
  seedVerifier,
} from '../support/verification.js';

const context = createTestContext();
const URL_FIELDS = ['idImageUrl', 'selfieUrl', 'photoUrl'];
const RETENTION_HOURS = 30 * 24;

async function runSchedulesAfter(hourCount) {
  context.setNow(addHours(new Date(), hourCount));
  await deleteUnusedImages.run(context);
  await deleteExpiredIdentityImages.run(context);
}

const isStored = async (imageUrl) =>
  (await context.readDocument(`imageContents/${getImageId(imageUrl)}`)) !== null;

async function listStoredFields(submission) {
  const storedFlags = await Promise.all(URL_FIELDS.map((field) => isStored(submission[field])));
  return URL_FIELDS.filter((_, index) => storedFlags[index]);
}

const listHistoryActions = async (user) =>
  (await context.callAs(user, 'listPrivacyHistory')).items.map(({ action }) => action);

test('an abandoned upload is deleted after 24 hours', async () => {
  const provider = await seedUnverifiedProvider(context);
  const input = await seedSubmissionInput(context, provider);
  await runSchedulesAfter(23.9);
  expect(await listStoredFields(input)).toEqual(URL_FIELDS);
  await runSchedulesAfter(24);
  expect(await listStoredFields(input)).toEqual([]);
  await expect(context.callAs(provider, 'submitIdentity', input)).rejects.toMatchObject({
    code: 'image-missing',
  });
});

test('identity images are deleted 30 days after the decision, and the history says so', async () => {
  const pending = await seedApplicant(context);
  const approved = await seedApplicant(context, { status: 'approved' });
  const rejected = await seedApplicant(context, { status: 'rejected' });
  await runSchedulesAfter(RETENTION_HOURS - 0.1);
  expect(await listStoredFields(approved.submission)).toEqual(URL_FIELDS);
  expect(await listStoredFields(rejected.submission)).toEqual(URL_FIELDS);

  context.setNow(approved.submission.imagesExpireAt);
  const input = { submissionId: approved.submission.id };
  expect(await context.callAs(await seedVerifier(context), 'openSubmission', input)).toMatchObject({
    links: null,
  });

  await runSchedulesAfter(RETENTION_HOURS);
  await runSchedulesAfter(2 * RETENTION_HOURS);
  expect(await listStoredFields(pending.submission)).toEqual(URL_FIELDS);
  expect(await listStoredFields(approved.submission)).toEqual(['photoUrl']);
  expect(await listStoredFields(rejected.submission)).toEqual([]);
  expect(await listHistoryActions(approved.provider)).toEqual([
    'images_deleted',
    'approved',
    'viewed',
    'submitted',
  ]);
});

test('photos kept in a resubmission outlive the rejected submission', async () => {
  const { provider, submission } = await seedApplicant(context, {
    status: 'rejected',
    reason: 'details_mismatch',
  });
  const input = createResubmission(submission);
  await context.callAs(provider, 'submitIdentity', input);
  await runSchedulesAfter(RETENTION_HOURS);
  expect(await listStoredFields(submission)).toEqual(['photoUrl']);
  expect(
    await listStoredFields(await context.readDocument(`verificationSubmissions/${input.submissionId}`)),
  ).toEqual(URL_FIELDS);
});

test('a pet photo stays while a pet or an active booking shows it', async () => {
  const owner = await seedUser(context);
  const photoUrl = await seedPetPhoto(context, { owner, name: 'Biscuit' });
  const pet = await seedPet(context, { owner, photoUrl });
  await runSchedulesAfter(24);
  expect(await isStored(photoUrl)).toBe(true);
  const { booking } = await seedBooking(context, { owner, pets: [pet] });
  await context.db.doc(`pets/${pet.id}`).update({ photoUrl: null });
  await runSchedulesAfter(9 * 24);
  expect(await isStored(photoUrl)).toBe(true);
  await context.callAs(owner, 'cancelBooking', { bookingId: booking.id });
  await runSchedulesAfter(17 * 24);
  expect(await isStored(photoUrl)).toBe(false);
});

test('one failed deletion is logged without its link, and stops no other', async () => {
  const input = await seedSubmissionInput(context, await seedUnverifiedProvider(context));
  jest.spyOn(context.imageStore, 'deleteImage').mockImplementationOnce((imageId) => {
    throw new Error(`Failed on ${imageId}`);
  });
  await runSchedulesAfter(24);
  expect(await listStoredFields(input)).toHaveLength(1);
  expect(context.logEntries).toHaveLength(1);
  expect(JSON.stringify(context.logEntries)).not.toMatch(/[0-9a-f]{32}/);
  await runSchedulesAfter(24);
  expect(await listStoredFields(input)).toEqual([]);
});

test('account deletion removes the submissions, reviews and images of that account only', async () => {
  const { provider, submission } = await seedApplicant(context, { status: 'approved' });
  const unsubmitted = await seedSubmissionInput(context, provider);
  const other = await seedApplicant(context);
  await deleteVerificationData(context, provider.id);
  await deleteUserImages(context, provider.id);

  expect(await listStoredFields(submission)).toEqual([]);
  expect(await listStoredFields(unsubmitted)).toEqual([]);
  expect(await listStoredFields(other.submission)).toEqual(URL_FIELDS);
  for (const path of ['verificationSubmissions', 'verificationReviews', 'images']) {
    expect(JSON.stringify(await context.readCollection(path))).not.toContain(provider.id);
  }
  expect(JSON.stringify(await context.readCollection('verificationAuditLog'))).not.toContain(
    submission.legalName,
  );
});

test('the privacy history pages through the caller’s entries, and accepts no other cursor', async () => {
  const user = await seedUser(context);
  const submission = { id: 'submission', providerId: user.id, submittedAt: context.setNow(new Date()) };
  const batch = context.db.batch();
  for (let index = 0; index < 35; index += 1)
    appendAuditEntry(context, batch, { action: 'viewed', submission });
  await batch.commit();

  const { items, nextCursor: cursor } = await context.callAs(user, 'listPrivacyHistory');
  const lastPage = await context.callAs(user, 'listPrivacyHistory', { cursor });
  expect(new Set([...items, ...lastPage.items].map(({ id }) => id)).size).toBe(35);
  expect(lastPage.nextCursor).toBeNull();
  await expect(
    context.callAs(await seedUser(context), 'listPrivacyHistory', { cursor }),
  ).rejects.toMatchObject({ code: 'invalid-input' });
});
