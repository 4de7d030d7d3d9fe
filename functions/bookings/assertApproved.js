import { DomainError } from '../domain/errors.js';
import { getDocument } from '../middleware/documents.js';

/** Reads the profile inside `transaction`, so that a concurrent revocation cannot be missed. */
export async function getApprovedProfile({ db }, providerId, transaction) {
  const profile = await getDocument(db.doc(`providerProfiles/${providerId}`), transaction);
  if (profile?.verification !== 'approved') {
    throw new DomainError('provider-not-verified', `providerId=${providerId} lacks verification=approved`);
  }
  return profile;
}
