import { cancelOpenBookings } from '../bookings/cancelOpenBookings.js';
import { DomainError } from '../domain/errors.js';
import { revocationInputSchema } from '../domain/schemas/verification.js';
import { defineBatchJob } from '../middleware/defineBatchJob.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument } from '../middleware/documents.js';
import { notifyProvider } from './notifyProvider.js';
import { recordDecision } from './recordDecision.js';
import { getLatestSubmission, getReviewableSubmission } from './submissions.js';

/** `submission` needs only `id` and `providerId`, which its review shares. */
async function completeRevocation(context, submission) {
  const { db } = context;
  const profile = await getDocument(db.doc(`providerProfiles/${submission.providerId}`));
  // A late retry must not cancel the bookings of a provider who has been approved again.
  if (profile && profile.verification !== 'approved') {
    await notifyProvider(context, submission, 'revoked');
    await cancelOpenBookings(context, { userId: profile.id, role: 'provider', reason: 'provider_revoked' });
  }
  await db.doc(`verificationReviews/${submission.id}`).update({ isCancellationPending: false });
}

/** Withdraws a provider's current approval and cancels their open bookings. Repeating it is safe. */
export const revokeApproval = defineCallable({
  role: 'verifier',
  schema: revocationInputSchema,
  async handler(context, { userId: verifierId, input }) {
    const { db } = context;
    const decision = { ...input, verifierId };
    const revokedSubmission = await db.runTransaction(async (transaction) => {
      const { submission } = await getReviewableSubmission(context, decision, transaction);
      if (submission.status === 'revoked') return submission;
      if (submission.status !== 'approved') {
        throw new DomainError(
          'approval-not-current',
          `submissionId=${submission.id} has status=${submission.status}`,
        );
      }
      const latest = await getLatestSubmission(context, submission.providerId, transaction);
      // Approving a change that was submitted before the revocation would reinstate the provider.
      if (latest.status === 'pending')
        recordDecision(context, transaction, latest, { ...decision, status: 'rejected' });
      recordDecision(context, transaction, submission, { ...decision, status: 'revoked' });
      transaction.update(db.doc(`providerProfiles/${submission.providerId}`), {
        verification: 'rejected',
        verifiedAt: null,
      });
      return submission;
    });
    await completeRevocation(context, revokedSubmission);
  },
});

/** Finishes the revocations whose callable stopped before every open booking was canceled. */
export const resumeRevocations = defineBatchJob({
  createQuery: ({ db }) => db.collection('verificationReviews').where('isCancellationPending', '==', true),
  processDocument: completeRevocation,
});
