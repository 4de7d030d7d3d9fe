import { randomUUID } from 'node:crypto';
import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedSubmission } from '../../dev/seed/seedSubmission.js';
import { CHECKLIST_ITEMS } from '../../functions/domain/verification.js';

let providerCount = 0;

export const seedVerifier = (context) => seedUser(context, { isVerifier: true });

/** The default names differ, because a provider's pictures are drawn from it. */
export const seedUnverifiedProvider = (context, userFields) =>
  seedProvider(context, {
    displayName: `Robin ${++providerCount}`,
    profile: { verification: 'none' },
    ...userFields,
  });

/** Returns `{ provider, submission }` for a new provider with one submission. */
export async function seedApplicant(context, { userFields, ...submissionOptions } = {}) {
  const provider = await seedUnverifiedProvider(context, userFields);
  return { provider, submission: await seedSubmission(context, { provider, ...submissionOptions }) };
}

export const createApproval = ({ id }) => ({
  submissionId: id,
  status: 'approved',
  checklist: CHECKLIST_ITEMS,
});

export const createRejection = ({ id }, fields) => ({
  submissionId: id,
  status: 'rejected',
  reason: 'id_unreadable',
  ...fields,
});

/** Returns an input of `submitIdentity` that keeps everything from `submission`, except `fields`. */
export function createResubmission(submission, fields) {
  const { hasConsented, legalName, birthDate, idExpiryDate, publicName, idImageUrl, selfieUrl, photoUrl } =
    submission;
  const details = { hasConsented, legalName, birthDate, idExpiryDate, publicName };
  return { submissionId: randomUUID(), ...details, idImageUrl, selfieUrl, photoUrl, ...fields };
}
