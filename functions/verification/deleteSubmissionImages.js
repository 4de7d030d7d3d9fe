import { getImageId } from '../domain/images.js';
import { getDocument } from '../middleware/documents.js';
import { appendAuditEntry } from './auditLog.js';

/** Deletes the ID image and the selfie of a submission snapshot, and records that once. */
export function deleteSubmissionImages(context, { id }) {
  const reference = context.db.doc(`verificationSubmissions/${id}`);
  return context.db.runTransaction(async (transaction) => {
    const submission = await getDocument(reference, transaction);
    if (!submission || submission.imagesDeletedAt) return;
    context.imageStore.deleteImage(getImageId(submission.idImageUrl), transaction);
    context.imageStore.deleteImage(getImageId(submission.selfieUrl), transaction);
    transaction.update(reference, { imagesExpireAt: null, imagesDeletedAt: context.getNow() });
    appendAuditEntry(context, transaction, { action: 'images_deleted', submission });
  });
}
