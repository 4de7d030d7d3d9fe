/**
 * Appends an entry to `verificationAuditLog` when `writer`, a transaction or a batch, commits. Nothing
 * updates or deletes an entry. Entries outlive accounts, so they hold only ids, codes and times.
 * @param {object} entry
 * @param {'submitted' | 'viewed' | 'approved' | 'rejected' | 'revoked' | 'images_deleted' | 'role_granted'
 *   | 'role_revoked'} entry.action
 * @param {{ id: string, providerId: string, submittedAt: Date }} [entry.submission]
 */
export function appendAuditEntry(context, writer, { action, submission, verifierId = null, reason = null }) {
  writer.create(context.db.collection('verificationAuditLog').doc(), {
    action,
    submissionId: submission?.id ?? null,
    providerId: submission?.providerId ?? null,
    submittedAt: submission?.submittedAt ?? null,
    verifierId,
    reason,
    createdAt: context.getNow(),
  });
}
