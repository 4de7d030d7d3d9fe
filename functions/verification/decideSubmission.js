import { DomainError } from '../domain/errors.js';
import { decisionInputSchema } from '../domain/schemas/verification.js';
import { defineCallable } from '../middleware/definitions.js';
import { notifyProvider } from './notifyProvider.js';
import { recordDecision } from './recordDecision.js';
import { getReviewableSubmission } from './submissions.js';

function assertRepeatedDecision(submission, { decisions }, { status, verifierId, reason = null }) {
  if (
    decisions[0].verifierId !== verifierId ||
    submission.status !== status ||
    submission.rejectReason !== reason
  ) {
    throw new DomainError('already-decided', `submissionId=${submission.id} has status=${submission.status}`);
  }
}

async function supersedeApprovals({ db }, transaction, providerId) {
  const approvals = await transaction.get(
    db
      .collection('verificationSubmissions')
      .where('providerId', '==', providerId)
      .where('status', '==', 'approved'),
  );
  approvals.forEach(({ ref }) => transaction.update(ref, { status: 'superseded' }));
}

async function approveProfile(context, transaction, profile, { publicName, photoUrl }) {
  if (profile.verification === 'approved') await supersedeApprovals(context, transaction, profile.id);
  transaction.update(context.db.doc(`providerProfiles/${profile.id}`), {
    verification: 'approved',
    verifiedAt: context.getNow(),
    displayName: publicName,
    photoUrl,
  });
}

// A rejected change of name or photo leaves the earlier approval in force.
function rejectProfile({ db }, transaction, { id, verification }) {
  if (verification !== 'approved')
    transaction.update(db.doc(`providerProfiles/${id}`), { verification: 'rejected' });
}

const PROFILE_UPDATES = { approved: approveProfile, rejected: rejectProfile };

/** The first decision wins. Its own verifier may repeat it; any other gets `already-decided`. */
export const decideSubmission = defineCallable({
  role: 'verifier',
  schema: decisionInputSchema,
  async handler(context, { userId: verifierId, input }) {
    const decision = { ...input, verifierId };
    const decidedSubmission = await context.db.runTransaction(async (transaction) => {
      const { submission, review, profile } = await getReviewableSubmission(context, decision, transaction);
      if (submission.status === 'pending') {
        await PROFILE_UPDATES[decision.status](context, transaction, profile, submission);
        recordDecision(context, transaction, submission, decision);
      } else {
        assertRepeatedDecision(submission, review, decision);
      }
      return submission;
    });
    await notifyProvider(context, decidedSubmission, decision.status);
  },
});
