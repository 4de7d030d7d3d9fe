import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { createSearchKey } from '../../functions/domain/verification.js';
import { downloadImage } from './images.js';
import { subscribeToDocument, subscribeToQuery } from './listeners.js';
import { callFunction, fetchDocument, fetchPage } from './requests.js';

const ATTEMPT_LIMIT = 10;
const LAST_CODE_POINT = '\u{10FFFF}';

const createAttemptsQuery = (firestore, providerId) =>
  query(
    collection(firestore, 'verificationSubmissions'),
    where('providerId', '==', providerId),
    orderBy('attemptNumber', 'desc'),
  );

/** Emits an array of the provider's latest submission, or an empty one. */
export const subscribeToLatestSubmission = ({ firestore }, { providerId }, observer) =>
  subscribeToQuery(query(createAttemptsQuery(firestore, providerId), limit(1)), observer);

export const subscribeToSubmission = ({ firestore }, { submissionId }, observer) =>
  subscribeToDocument(doc(firestore, 'verificationSubmissions', submissionId), observer);

export const subscribeToPendingSubmissions = ({ firestore }, { itemLimit }, observer) =>
  subscribeToQuery(
    query(
      collection(firestore, 'verificationSubmissions'),
      where('status', '==', 'pending'),
      orderBy('submittedAt', 'asc'),
      limit(itemLimit),
    ),
    observer,
  );

/** Emits the latest decisions, or with `namePrefix` those whose public name starts with it. */
export function subscribeToDecidedSubmissions({ firestore }, { namePrefix, itemLimit }, observer) {
  const keyPrefix = createSearchKey(namePrefix);
  const decisionsQuery = keyPrefix
    ? query(
        collection(firestore, 'verificationSubmissions'),
        where('searchKey', '>=', keyPrefix),
        where('searchKey', '<', keyPrefix + LAST_CODE_POINT),
        orderBy('searchKey', 'asc'),
      )
    : query(
        collection(firestore, 'verificationSubmissions'),
        where('decidedAt', '>', new Date(0)),
        orderBy('decidedAt', 'desc'),
      );
  return subscribeToQuery(query(decisionsQuery, limit(itemLimit)), observer);
}

async function fetchAttempts({ firestore }, providerId) {
  // Revocations are read separately, so that many later attempts cannot push one out of view.
  const revocationsQuery = query(
    collection(firestore, 'verificationSubmissions'),
    where('providerId', '==', providerId),
    where('status', '==', 'revoked'),
  );
  const pages = await Promise.all(
    [createAttemptsQuery(firestore, providerId), revocationsQuery].map((target) =>
      fetchPage(target, null, ATTEMPT_LIMIT),
    ),
  );
  const attemptsById = new Map(pages.flatMap(({ items }) => items).map((attempt) => [attempt.id, attempt]));
  return Promise.all(
    [...attemptsById.values()]
      .filter(({ status }) => status !== 'pending')
      .map(async (attempt) => ({
        ...attempt,
        review: await fetchDocument(doc(firestore, 'verificationReviews', attempt.id)),
      })),
  );
}

/**
 * Loads what a verifier needs beside the submission document; the server records a view.
 * @returns {Promise<{ imageUris: object | null, duplicates: object[], attempts: object[] }>} `imageUris` is
 *   null once the images are deleted. `attempts` are the provider's decided submissions, each with `review`.
 */
export async function fetchEvidence(backend, submissionId) {
  const { providerId, links, duplicates } = await callFunction(backend, 'openSubmission', { submissionId });
  const [attempts, idImage, selfie] = await Promise.all([
    fetchAttempts(backend, providerId),
    links && downloadImage(links.idImage),
    links && downloadImage(links.selfie),
  ]);
  return { imageUris: links && { idImage, selfie }, duplicates, attempts };
}

export const fetchPrivacyHistory = (backend, params, cursor) =>
  callFunction(backend, 'listPrivacyHistory', { cursor });

export const submitIdentity = (backend, submission) => callFunction(backend, 'submitIdentity', submission);

export const decideSubmission = (backend, decision) => callFunction(backend, 'decideSubmission', decision);

export const revokeApproval = (backend, revocation) => callFunction(backend, 'revokeApproval', revocation);
