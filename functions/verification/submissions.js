import { DomainError } from '../domain/errors.js';
import { getDocument, getDocuments, listDocuments } from '../middleware/documents.js';

/** Returns the most recent submission of `providerId`, or null. */
export async function getLatestSubmission({ db }, providerId, transaction) {
  const [submission = null] = await listDocuments(
    db
      .collection('verificationSubmissions')
      .where('providerId', '==', providerId)
      .orderBy('attemptNumber', 'desc')
      .limit(1),
    transaction,
  );
  return submission;
}

/** Reads a submission, its review and its provider's profile for a verifier other than that provider. */
export async function getReviewableSubmission({ db }, { submissionId, verifierId }, transaction) {
  const paths = [`verificationSubmissions/${submissionId}`, `verificationReviews/${submissionId}`];
  const [submission, review] = await getDocuments(db, paths, transaction);
  // An account deletion removes the profile before the submissions.
  const profile =
    submission && (await getDocument(db.doc(`providerProfiles/${submission.providerId}`), transaction));
  if (!profile) throw new DomainError('not-found', `No submission has submissionId=${submissionId}`);
  if (submission.providerId === verifierId) {
    throw new DomainError('self-review', `The caller is the provider of submissionId=${submissionId}`);
  }
  return { submission, review, profile };
}
