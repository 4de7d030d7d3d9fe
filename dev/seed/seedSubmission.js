import { randomUUID } from 'node:crypto';
import { CHECKLIST_ITEMS } from '../../functions/domain/verification.js';
import { getDocument } from '../../functions/middleware/documents.js';
import {
  decideSubmission,
  openSubmission,
  submitIdentity,
} from '../../functions/verification/definitions.js';
import { drawPortrait, drawSelfie } from '../pictures/portraits.js';
import { drawSpecimenId, SPECIMEN_DATES } from '../pictures/specimenId.js';
import { seedUser } from './seedAccounts.js';
import { seedImage } from './seedPhotos.js';

const SILENT_PUSH_SENDER = { async send() {} };

/** Uploads a drawn specimen ID, selfie and portrait, and returns a valid input of `submitIdentity`. */
export async function seedSubmissionInput(context, provider, fields) {
  const name = provider.displayName;
  const [idImageUrl, selfieUrl, photoUrl] = await Promise.all([
    seedImage(context, { owner: provider, purpose: 'identity', svg: drawSpecimenId(name) }),
    seedImage(context, { owner: provider, purpose: 'identity', svg: drawSelfie(name) }),
    seedImage(context, { owner: provider, purpose: 'public', svg: drawPortrait(name) }),
  ]);
  return {
    submissionId: randomUUID(),
    hasConsented: true,
    legalName: name,
    publicName: name,
    ...SPECIMEN_DATES,
    idImageUrl,
    selfieUrl,
    photoUrl,
    ...fields,
  };
}

/**
 * Submits for `provider` through the real callables and, unless `status` is 'pending', decides at the same
 * instant, without a push. Returns the submission, and refreshes `provider.profile`.
 * @param {{ provider: object, status?: 'pending' | 'approved' | 'rejected', reason?: string, verifier?: object,
 *   submittedAt?: Date }} options Any other option replaces that field of the input.
 */
export async function seedSubmission(context, options) {
  const {
    provider,
    status = 'pending',
    reason = 'id_unreadable',
    verifier,
    submittedAt = context.getNow(),
    ...fields
  } = options;
  let callCount = 0;
  // Each call is a millisecond later than the last, which keeps the audit log in order.
  function callAs({ id }, callable, data) {
    const now = new Date(submittedAt.getTime() + callCount++);
    return callable.run(
      { ...context, getNow: () => now, pushSender: SILENT_PUSH_SENDER },
      { auth: { uid: id }, data },
    );
  }

  const input = await seedSubmissionInput(context, provider, fields);
  const { submissionId } = input;
  await callAs(provider, submitIdentity, input);
  if (status !== 'pending') {
    const decidingVerifier = verifier ?? (await seedUser(context, { isVerifier: true }));
    const decisionFields = status === 'approved' ? { checklist: CHECKLIST_ITEMS } : { reason };
    await callAs(decidingVerifier, openSubmission, { submissionId });
    await callAs(decidingVerifier, decideSubmission, { submissionId, status, ...decisionFields });
  }
  provider.profile = await getDocument(context.db.doc(`providerProfiles/${provider.id}`));
  return getDocument(context.db.doc(`verificationSubmissions/${submissionId}`));
}
