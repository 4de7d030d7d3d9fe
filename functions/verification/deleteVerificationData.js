import { iteratePages } from '../middleware/documents.js';
import { deleteSubmissionImages } from './deleteSubmissionImages.js';

/** Deletes the submissions of `userId` with their identity images and reviews. Repeating it is safe. */
export async function deleteVerificationData(context, userId) {
  const { db } = context;
  const submissions = db.collection('verificationSubmissions').where('providerId', '==', userId);
  for await (const snapshots of iteratePages(submissions)) {
    for (const snapshot of snapshots) {
      await deleteSubmissionImages(context, snapshot);
      await db
        .batch()
        .delete(db.doc(`verificationReviews/${snapshot.id}`))
        .delete(snapshot.ref)
        .commit();
    }
  }
}
