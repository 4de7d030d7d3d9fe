import { useEffect, useState } from 'react';
import { subscribeToUser } from '../api/users.js';
import { useServices } from '../context/ServicesContext.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { getUserStorageKey } from '../utils/storageKeys.js';
import { useSubscription } from './useSubscription.js';

const FORMAT_VERSION = 1;

const getStorageKey = (userId) => getUserStorageKey(userId, 'profile');
const logStorageError = createErrorLogger('Profile storage');

function serializeUser({ id, displayName, city, isProvider, isVerifier, notificationsEnabled }) {
  const user = { id, displayName, city, isProvider, isVerifier, notificationsEnabled };
  return JSON.stringify({ version: FORMAT_VERSION, user });
}

/**
 * Subscribes to the users document. Firestore keeps no cache across launches, so an offline launch uses
 * the copy that was last stored on the device; otherwise a walker could not reach End Walk.
 */
export function useUserDocument(userId) {
  const { storage } = useServices();
  const result = useSubscription(subscribeToUser, userId ? { userId } : null);
  const [storedUser, setStoredUser] = useState(null);
  const serializedUser = result.data && serializeUser(result.data);
  const hasFailed = result.data === undefined && result.error !== null;

  useEffect(() => {
    if (serializedUser) storage.setItem(getStorageKey(userId), serializedUser).catch(logStorageError);
  }, [serializedUser, storage, userId]);

  useEffect(() => {
    if (!hasFailed) return;
    storage
      .getItem(getStorageKey(userId))
      .then((text) => setStoredUser(JSON.parse(text)?.user))
      .catch(logStorageError);
  }, [hasFailed, storage, userId]);

  return hasFailed && storedUser?.id === userId ? { ...result, data: storedUser } : result;
}
