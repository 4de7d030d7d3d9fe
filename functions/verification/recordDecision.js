import { addHours } from 'date-fns/addHours';
import { FieldValue } from 'firebase-admin/firestore';
import { getImageId } from '../domain/images.js';
import { createSearchKey, IMAGE_RETENTION_DAYS } from '../domain/verification.js';
import { appendAuditEntry } from './auditLog.js';

/**
 * Writes a decision to the submission, its review and the audit log. The submitted content never changes.
 * @param {{ status: 'approved' | 'rejected' | 'revoked', verifierId: string, reason?: string, staffNote?: string }} decision
 */
export function recordDecision(
  context,
  transaction,
  submission,
  { status, verifierId, reason = null, staffNote = null },
) {
  const { db } = context;
  const decidedAt = context.getNow();
  const changes = { status, rejectReason: reason, decidedAt };
  // Retention counts from the first decision; a later revocation does not extend it.
  if (submission.status === 'pending') {
    changes.searchKey = createSearchKey(submission.publicName);
    changes.imagesExpireAt = addHours(decidedAt, IMAGE_RETENTION_DAYS * 24);
    if (submission.photoUrl) {
      transaction.update(db.doc(`images/${getImageId(submission.photoUrl)}`), {
        retainUntil: changes.imagesExpireAt,
      });
    }
  }
  transaction.update(db.doc(`verificationSubmissions/${submission.id}`), changes);
  transaction.update(db.doc(`verificationReviews/${submission.id}`), {
    decisions: FieldValue.arrayUnion({ status, verifierId, staffNote, decidedAt }),
    isCancellationPending: status === 'revoked',
  });
  appendAuditEntry(context, transaction, { action: status, submission, verifierId, reason });
}
