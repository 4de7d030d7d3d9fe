import { seedSubmissionInput } from '../../dev/seed/seedSubmission.js';
import { getImageId } from '../../functions/domain/images.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { createIdPhoto } from '../support/sampleImages.js';
import { createTestContext } from '../support/testContext.js';
import {
  createRejection,
  createResubmission,
  seedApplicant,
  seedUnverifiedProvider,
  seedVerifier,
} from '../support/verification.js';

const context = createTestContext();
const submitAs = (provider, input) => context.callAs(provider, 'submitIdentity', input);

let verifier;
beforeAll(async () => {
  verifier = await seedVerifier(context);
});

test('a submission is pending, a repeat changes nothing, and a second one is refused', async () => {
  const { provider, submission } = await seedApplicant(context, { legalName: '  José 李 ' });
  expect(submission).toMatchObject({ status: 'pending', legalName: 'José 李', attemptNumber: 1 });
  expect(provider.profile).toMatchObject({ verification: 'pending', photoUrl: null });

  await submitAs(
    provider,
    createResubmission(submission, { submissionId: submission.id, legalName: 'Other' }),
  );
  expect(await context.readDocument(`verificationSubmissions/${submission.id}`)).toEqual(submission);
  await expect(submitAs(provider, createResubmission(submission))).rejects.toMatchObject({
    code: 'submission-pending',
  });
});

test('invalid input is refused, and the uploads remain usable', async () => {
  const provider = await seedUnverifiedProvider(context);
  const input = await seedSubmissionInput(context, provider);
  const otherInput = await seedSubmissionInput(context, await seedUnverifiedProvider(context));
  const cases = [
    [{ hasConsented: false }, { field: 'hasConsented' }],
    [{ legalName: ' ' }, { field: 'legalName' }],
    [{ birthDate: `${new Date().getFullYear() - 16}-01-01` }, { field: 'birthDate' }],
    [{ idExpiryDate: '2020-01-01' }, { field: 'idExpiryDate' }],
    [{ selfieUrl: input.idImageUrl }, { field: 'selfieUrl' }],
    [{ status: 'approved' }, { field: '' }],
    [{ idImageUrl: otherInput.idImageUrl }, { photoName: 'idImage' }],
    [{ photoUrl: `photos/${getImageId(input.selfieUrl)}` }, { photoName: 'publicPhoto' }],
  ];
  for (const [fields, details] of cases) {
    await expect(submitAs(provider, { ...input, ...fields })).rejects.toMatchObject({ details });
  }
  expect(await context.readDocument(`providerProfiles/${provider.id}`)).toMatchObject({
    verification: 'none',
  });
  await expect(submitAs(provider, input)).resolves.toEqual({});
});

test('a resubmission may keep the accepted photo but not the rejected one', async () => {
  const { provider, submission } = await seedApplicant(context, { status: 'rejected', verifier });
  await expect(submitAs(provider, createResubmission(submission))).rejects.toMatchObject({
    code: 'image-missing',
    details: { photoName: 'idImage' },
  });

  const { idImageUrl } = await seedSubmissionInput(context, provider);
  const input = createResubmission(submission, { idImageUrl });
  await submitAs(provider, input);
  const resubmission = await context.readDocument(`verificationSubmissions/${input.submissionId}`);
  const readSelfie = async ({ selfieUrl }) =>
    (await context.imageStore.getImage(getImageId(selfieUrl))).bytes;
  expect(resubmission).toMatchObject({ status: 'pending', attemptNumber: 2, idImageUrl });
  expect((await readSelfie(resubmission)).equals(await readSelfie(submission))).toBe(true);
  expect(await context.readDocument(`verificationSubmissions/${submission.id}`)).toEqual(submission);
  expect(await context.callAs(verifier, 'openSubmission', { submissionId: resubmission.id })).toMatchObject({
    duplicates: [],
  });
});

test('submissions are limited per day', async () => {
  const applicant = await seedApplicant(context);
  let { submission } = applicant;
  async function rejectAndResubmit() {
    await context.callAs(
      verifier,
      'decideSubmission',
      createRejection(submission, { reason: 'details_mismatch' }),
    );
    const input = createResubmission(submission);
    await submitAs(applicant.provider, input);
    submission = await context.readDocument(`verificationSubmissions/${input.submissionId}`);
  }
  while (submission.attemptNumber < LIMITS.identitySubmissionsPerDay) await rejectAndResubmit();
  await expect(rejectAndResubmit()).rejects.toMatchObject({ code: 'daily-limit-exceeded' });
});

test('a resized copy of another account’s ID flags both submissions', async () => {
  const original = await seedApplicant(context, { userFields: { displayName: 'Dana Whitfield' } });
  const provider = await seedUnverifiedProvider(context, { displayName: 'Lee Park' });
  const copy = await createIdPhoto('Dana Whitfield', (image) => image.resize(900).webp());
  const { imageUrl } = await context.callAs(provider, 'uploadImage', {
    purpose: 'identity',
    base64: copy.toString('base64'),
  });
  const input = await seedSubmissionInput(context, provider, { idImageUrl: imageUrl });
  await submitAs(provider, input);

  const listDuplicates = async (submissionId) =>
    (await context.callAs(verifier, 'openSubmission', { submissionId })).duplicates;
  const match = { status: 'pending', photoNames: ['idImage'] };
  expect(await listDuplicates(input.submissionId)).toEqual([
    { ...match, submissionId: original.submission.id, publicName: 'Dana Whitfield' },
  ]);
  expect(await listDuplicates(original.submission.id)).toEqual([
    { ...match, submissionId: input.submissionId, publicName: 'Lee Park' },
  ]);
});
