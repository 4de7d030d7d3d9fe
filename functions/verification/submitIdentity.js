import { isActiveUser } from '../domain/accounts.js';
import { DomainError } from '../domain/errors.js';
import { createIdentityDatesSchema, submissionInputSchema } from '../domain/schemas/verification.js';
import { getDateKey } from '../domain/zonedTime.js';
import { listFingerprintBands } from '../images/fingerprint.js';
import { checkDailyQuota } from '../middleware/dailyQuota.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocuments } from '../middleware/documents.js';
import { appendAuditEntry } from './auditLog.js';
import { claimPhotos } from './claimPhotos.js';
import { getLatestSubmission } from './submissions.js';

function assertValidDates(input, todayKey) {
  const field = createIdentityDatesSchema(todayKey).safeParse(input).error?.issues[0].path[0];
  if (field) throw new DomainError('invalid-input', `${field} is out of range on ${todayKey}`, { field });
}

/** Creates a pending submission. Repeating it with the same `submissionId` has no effect. */
export const submitIdentity = defineCallable({
  role: 'provider',
  schema: submissionInputSchema,
  async handler(context, { userId: providerId, input: { submissionId, ...input } }) {
    const { db } = context;
    const reference = db.doc(`verificationSubmissions/${submissionId}`);
    const profileReference = db.doc(`providerProfiles/${providerId}`);

    await db.runTransaction(async (transaction) => {
      const now = context.getNow();
      const [[existing, user, profile], previous] = await Promise.all([
        getDocuments(db, [reference.path, `users/${providerId}`, profileReference.path], transaction),
        getLatestSubmission(context, providerId, transaction),
      ]);
      if (existing?.providerId === providerId) return;
      if (existing)
        throw new DomainError('invalid-input', 'submissionId is in use', { field: 'submissionId' });
      // Checked inside the transaction, so that no personal data is stored behind an account deletion.
      if (!isActiveUser(user) || !profile) {
        throw new DomainError('account-missing', 'The account of the caller is being deleted');
      }
      if (previous?.status === 'pending') {
        throw new DomainError('submission-pending', `submissionId=${previous.id} has status=pending`);
      }
      assertValidDates(input, getDateKey(now, profile.timeZone));
      const countUse = await checkDailyQuota(context, transaction, {
        userId: providerId,
        limitName: 'identitySubmissionsPerDay',
      });
      const { imageUrls, qualityFlags, fingerprints } = await claimPhotos(context, transaction, {
        providerId,
        input,
        previous,
      });

      countUse();
      transaction.create(reference, {
        ...input,
        ...imageUrls,
        providerId,
        city: profile.city,
        qualityFlags,
        attemptNumber: (previous?.attemptNumber ?? 0) + 1,
        submittedAt: now,
        status: 'pending',
        rejectReason: null,
        decidedAt: null,
        searchKey: null,
        imagesExpireAt: null,
        imagesDeletedAt: null,
      });
      transaction.create(db.doc(`verificationReviews/${submissionId}`), {
        providerId,
        fingerprints,
        fingerprintBands: Object.values(fingerprints).flatMap(listFingerprintBands),
        decisions: [],
        isCancellationPending: false,
      });
      if (profile.verification !== 'approved')
        transaction.update(profileReference, { verification: 'pending' });
      appendAuditEntry(context, transaction, {
        action: 'submitted',
        submission: { id: submissionId, providerId, submittedAt: now },
      });
    });
  },
});
