import { subscribeToProviderProfile } from '../api/providerProfiles.js';
import { useSubscription } from './useSubscription.js';

const NOT_VERIFIED_ERROR = { code: 'provider-not-verified' };

/** Keeps a provider's live profile. The rules deny it to others unless it is approved. */
export function useProvider(providerId) {
  const result = useSubscription(subscribeToProviderProfile, { providerId });
  return result.error?.code === 'permission-denied' ? { ...result, error: NOT_VERIFIED_ERROR } : result;
}
