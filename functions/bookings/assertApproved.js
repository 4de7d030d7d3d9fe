import { DomainError } from '../domain/errors.js';

/** Read `profile` inside the transaction, so that a concurrent revocation cannot be missed. */
export function assertApproved(profile) {
  if (profile?.verification !== 'approved') {
    throw new DomainError('provider-not-verified', `The provider has verification=${profile?.verification}`);
  }
}
