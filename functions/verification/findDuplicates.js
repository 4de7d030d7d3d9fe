import { isSameImage } from '../images/fingerprint.js';
import { getDocuments, listDocuments } from '../middleware/documents.js';

const CANDIDATE_LIMIT = 20;

const listMatchingPhotos = (review, candidate) =>
  Object.keys(review.fingerprints).filter((photoName) =>
    Object.values(candidate.fingerprints).some((other) => isSameImage(review.fingerprints[photoName], other)),
  );

/**
 * Returns `{ submissionId, publicName, status, photoNames }` for each submission of another account that has
 * one of this submission's photos. It runs on every view, so that the earlier of the two is flagged as well.
 */
export async function findDuplicates({ db }, review) {
  const candidates = await listDocuments(
    db
      .collection('verificationReviews')
      .where('fingerprintBands', 'array-contains-any', review.fingerprintBands)
      .where('providerId', '!=', review.providerId)
      .limit(CANDIDATE_LIMIT),
  );
  const matches = candidates
    .map((candidate) => ({ submissionId: candidate.id, photoNames: listMatchingPhotos(review, candidate) }))
    .filter(({ photoNames }) => photoNames.length > 0);
  if (matches.length === 0) return [];
  const submissions = await getDocuments(
    db,
    matches.map((match) => `verificationSubmissions/${match.submissionId}`),
  );
  // A submission is missing while its account is being deleted.
  return submissions.flatMap((submission, index) =>
    submission ? { ...matches[index], publicName: submission.publicName, status: submission.status } : [],
  );
}
