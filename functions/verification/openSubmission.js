import { submissionIdInputSchema } from '../domain/schemas/verification.js';
import { hasRetainedImages } from '../domain/verification.js';
import { createSignedLink } from '../images/signedLinks.js';
import { defineCallable } from '../middleware/definitions.js';
import { appendAuditEntry } from './auditLog.js';
import { findDuplicates } from './findDuplicates.js';
import { getReviewableSubmission } from './submissions.js';

async function issueLinks(context, submission, verifierId) {
  const batch = context.db.batch();
  appendAuditEntry(context, batch, { action: 'viewed', submission, verifierId });
  await batch.commit();
  return {
    idImage: createSignedLink(context, { imageUrl: submission.idImageUrl, verifierId }),
    selfie: createSignedLink(context, { imageUrl: submission.selfieUrl, verifierId }),
  };
}

/** The only source of links to identity images. `links` is null once the images are past retention. */
export const openSubmission = defineCallable({
  role: 'verifier',
  schema: submissionIdInputSchema,
  async handler(context, { userId: verifierId, input: { submissionId } }) {
    const { submission, review } = await getReviewableSubmission(context, { submissionId, verifierId });
    const [links, duplicates] = await Promise.all([
      hasRetainedImages(submission, context.getNow()) ? issueLinks(context, submission, verifierId) : null,
      findDuplicates(context, review),
    ]);
    return { providerId: submission.providerId, links, duplicates };
  },
});
