import { useEffect } from 'react';
import { subscribeToLatestSubmission } from '../api/verification.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useServices } from '../context/ServicesContext.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { getUserStorageKey } from '../utils/storageKeys.js';
import { useSubscription } from './useSubscription.js';

export const getIdentityDraftName = (draftId) => `identity:${draftId}`;

async function deleteOtherDrafts({ storage, draftPhotoStore }, userId, keptDraftId) {
  const keyPrefix = getUserStorageKey(userId, `draft:${getIdentityDraftName('')}`);
  const keys = await storage.getAllKeys();
  const staleKeys = keys.filter((key) => key.startsWith(keyPrefix) && key !== keyPrefix + keptDraftId);
  await Promise.all(staleKeys.map((key) => storage.removeItem(key)));
  await draftPhotoStore.deletePhotos({ keptDraftId });
}

/**
 * An async result whose `data` is `{ submission, draftId }`: the user's latest submission or null, and the id
 * of the draft that would follow it. Older drafts are erased from the device, which covers a submission whose
 * response never arrived and one made on another device.
 */
export function useLatestSubmission() {
  const services = useServices();
  const userId = useCurrentUser().id;
  const result = useSubscription(subscribeToLatestSubmission, { providerId: userId });
  const submission = result.data?.[0] ?? null;
  // The status is part of the id because a revocation changes which photos a draft may keep.
  const draftId = submission ? `${submission.id}-${submission.status}` : userId;
  const isConfirmed = Boolean(result.data) && !result.isFromCache;

  useEffect(() => {
    if (!isConfirmed) return;
    deleteOtherDrafts(services, userId, draftId).catch(createErrorLogger('deleteOtherDrafts'));
  }, [draftId, isConfirmed, services, userId]);

  return { ...result, data: result.data && { submission, draftId } };
}
