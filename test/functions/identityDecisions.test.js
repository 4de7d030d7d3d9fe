import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedSubmission } from '../../dev/seed/seedSubmission.js';
import { resumeRevocations } from '../../functions/verification/definitions.js';
import { createTestContext } from '../support/testContext.js';
import { createApproval, createRejection, seedApplicant, seedVerifier } from '../support/verification.js';

const context = createTestContext();

let verifier;
beforeAll(async () => {
  verifier = await seedVerifier(context);
});

const sendDecision = (decision, user = verifier) => context.callAs(user, 'decideSubmission', decision);
const sendRevocation = ({ id }, user = verifier) =>
  context.callAs(user, 'revokeApproval', { submissionId: id, reason: 'safety_report' });
const readProfile = ({ id }) => context.readDocument(`providerProfiles/${id}`);
const readSubmission = ({ id }) => context.readDocument(`verificationSubmissions/${id}`);
const readBooking = ({ booking }) => context.readDocument(`bookings/${booking.id}`);
const listPushTitles = async ({ id }) =>
  (await context.readCollection(`users/${id}/notifications`)).map(({ title }) => title);

async function listAuditEntries({ id }) {
  const entries = await context.readCollection('verificationAuditLog');
  return entries
    .filter(({ submissionId }) => submissionId === id)
    .sort((left, right) => left.createdAt - right.createdAt);
}

describe('decideSubmission', () => {
  test('approval publishes only the public name and photo; a repeat logs and notifies once', async () => {
    const { provider, submission } = await seedApplicant(context, {
      legalName: 'Roberta Quinn',
      publicName: 'Bobbie',
    });
    await context.callAs(verifier, 'openSubmission', { submissionId: submission.id });
    await sendDecision(createApproval(submission));
    await sendDecision(createApproval(submission));
    expect(await readProfile(provider)).toEqual({
      ...provider.profile,
      verification: 'approved',
      verifiedAt: expect.any(Date),
      displayName: 'Bobbie',
      photoUrl: submission.photoUrl,
    });
    expect(await listPushTitles(provider)).toEqual(['Your ID is approved']);
    expect(await listAuditEntries(submission)).toMatchObject([
      { action: 'submitted' },
      { action: 'viewed', verifierId: verifier.id },
      { action: 'approved', verifierId: verifier.id },
    ]);
  });

  test('rejection keeps the reason off the profile, and the note and verifier from the provider', async () => {
    const { provider, submission } = await seedApplicant(context);
    await sendDecision(createRejection(submission, { staffNote: 'Thumb over the date' }));
    expect(await readProfile(provider)).toEqual({ ...provider.profile, verification: 'rejected' });
    expect(await listPushTitles(provider)).toEqual(['Your ID needs another look']);
    const providerData = [
      await readSubmission(submission),
      await context.callAs(provider, 'listPrivacyHistory'),
    ];
    expect(providerData[0]).toMatchObject({ status: 'rejected', rejectReason: 'id_unreadable' });
    expect(JSON.stringify(providerData)).not.toMatch(new RegExp(`Thumb|${verifier.id}`));
  });

  test('of two simultaneous decisions one wins, and the other verifier is told', async () => {
    const { provider, submission } = await seedApplicant(context);
    const otherVerifier = await seedVerifier(context);
    const results = await Promise.allSettled([
      sendDecision(createApproval(submission)),
      sendDecision(createRejection(submission), otherVerifier),
    ]);
    const status = results[0].status === 'fulfilled' ? 'approved' : 'rejected';
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already-decided']);
    expect(await readProfile(provider)).toMatchObject({ verification: status });
    expect(await listAuditEntries(submission)).toMatchObject([{ action: 'submitted' }, { action: status }]);
    expect(await listPushTitles(provider)).toHaveLength(1);
  });

  test('a late decision on an earlier submission does not apply to the resubmission', async () => {
    const { provider, submission } = await seedApplicant(context, { status: 'rejected' });
    const resubmission = await seedSubmission(context, { provider });
    for (const decision of [createApproval(submission), createRejection(submission)]) {
      await expect(sendDecision(decision)).rejects.toMatchObject({ code: 'already-decided' });
    }
    expect(await readSubmission(resubmission)).toMatchObject({ status: 'pending' });
  });

  test.each([[['faceMatches']], [Array(4).fill('faceMatches')]])(
    'approval with checklist=%j is refused',
    async (checklist) => {
      await expect(sendDecision({ ...createApproval({ id: 'any' }), checklist })).rejects.toMatchObject({
        details: { field: 'checklist' },
      });
    },
  );

  test('nobody opens, decides or revokes their own submission', async () => {
    const { provider, submission } = await seedApplicant(context, { userFields: { isVerifier: true } });
    const refusal = { code: 'self-review' };
    await expect(
      context.callAs(provider, 'openSubmission', { submissionId: submission.id }),
    ).rejects.toMatchObject(refusal);
    await expect(sendDecision(createApproval(submission), provider)).rejects.toMatchObject(refusal);
    await sendDecision(createApproval(submission));
    await expect(sendRevocation(submission, provider)).rejects.toMatchObject(refusal);
  });

  test('a submission of an account that is being deleted is not found', async () => {
    const { provider, submission } = await seedApplicant(context);
    await context.db.doc(`providerProfiles/${provider.id}`).delete();
    await expect(sendDecision(createApproval(submission))).rejects.toMatchObject({ code: 'not-found' });
  });

  test('the approved name and photo stay until a change is approved', async () => {
    const { provider, submission } = await seedApplicant(context, { status: 'approved', verifier });
    const approvedProfile = provider.profile;
    const change = await seedSubmission(context, { provider, publicName: 'Best Walker' });
    expect(await readProfile(provider)).toEqual(approvedProfile);
    await sendDecision(createRejection(change, { reason: 'public_profile_unsuitable' }));
    expect(await readProfile(provider)).toEqual(approvedProfile);

    await seedSubmission(context, {
      provider,
      verifier,
      status: 'approved',
      publicName: 'Rob',
      photoUrl: null,
    });
    expect(await readProfile(provider)).toMatchObject({ displayName: 'Rob', photoUrl: null });
    await expect(sendRevocation(submission)).rejects.toMatchObject({ code: 'approval-not-current' });
  });
});

describe('revokeApproval', () => {
  test('cancels open bookings, tells their owners, and lets care in progress finish', async () => {
    const { provider, submission } = await seedApplicant(context, {
      status: 'approved',
      verifier,
      userFields: { prices: { walk: 2000, daycare: 4000 } },
    });
    const requested = await seedBooking(context, { provider, status: 'requested' });
    const accepted = await seedBooking(context, { provider, status: 'accepted' });
    const running = await seedBooking(context, { provider, status: 'in_progress', kind: 'daycare' });
    const pendingChange = await seedSubmission(context, { provider });
    await sendRevocation(submission);
    await sendRevocation(submission);

    expect(await readProfile(provider)).toMatchObject({ verification: 'rejected', verifiedAt: null });
    expect(await readSubmission(pendingChange)).toMatchObject({
      status: 'rejected',
      rejectReason: 'safety_report',
    });
    expect(await listPushTitles(provider)).toContain('Your ID approval was withdrawn');
    for (const seeded of [requested, accepted]) {
      expect(await readBooking(seeded)).toMatchObject({
        status: 'cancelled',
        statusReason: 'provider_revoked',
        paymentState: 'refunded',
      });
      expect(await listPushTitles(seeded.owner)).toHaveLength(1);
    }
    await context.callAs(provider, 'checkOutBooking', { bookingId: running.booking.id });
    expect(await readBooking(running)).toMatchObject({ status: 'completed', paymentState: 'captured' });
  });

  test('after a crash the provider can neither accept nor start, and the schedule cancels the rest', async () => {
    const { provider, submission } = await seedApplicant(context, {
      status: 'approved',
      verifier,
      userFields: { prices: { daycare: 4000 } },
    });
    const stay = { provider, kind: 'daycare', start: new Date() };
    const bookingsByCallable = {
      acceptBooking: await seedBooking(context, { ...stay, status: 'requested' }),
      checkInBooking: await seedBooking(context, { ...stay, status: 'accepted' }),
    };
    jest.spyOn(context.db, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
      await context.db.runTransaction(updateFunction);
      throw new Error('Crash after the commit');
    });
    await expect(sendRevocation(submission)).rejects.toThrow('Crash after the commit');

    for (const [functionName, { booking }] of Object.entries(bookingsByCallable)) {
      await expect(context.callAs(provider, functionName, { bookingId: booking.id })).rejects.toMatchObject({
        code: 'provider-not-verified',
      });
    }
    await resumeRevocations.run(context);
    for (const seeded of Object.values(bookingsByCallable)) {
      expect(await readBooking(seeded)).toMatchObject({ status: 'cancelled' });
    }
    expect(await context.readDocument(`verificationReviews/${submission.id}`)).toMatchObject({
      isCancellationPending: false,
    });
  });
});
