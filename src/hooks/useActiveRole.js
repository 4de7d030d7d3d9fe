import { useCallback } from 'react';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { getUserStorageKey } from '../utils/storageKeys.js';

const getStorageKey = (userId) => getUserStorageKey(userId, 'activeRole');
const logStorageError = createErrorLogger('activeRole storage');

export const loadActiveRole = (storage, userId) =>
  storage.getItem(getStorageKey(userId)).catch(logStorageError);

function getDefaultRole({ isVerifier, isProvider }) {
  if (isVerifier) return 'verifier';
  return isProvider ? 'provider' : 'owner';
}

/** The role whose tabs are shown. Anyone may open the provider tabs, which lead to Provider setup. */
export function useActiveRole() {
  const { storage } = useServices();
  const user = useCurrentUser();
  const selectedRole = useSessionStore((state) => state.activeRole);
  const roles = user.isVerifier ? ['owner', 'provider', 'verifier'] : ['owner', 'provider'];

  const setActiveRole = useCallback(
    (activeRole) => {
      useSessionStore.setState({ activeRole });
      storage.setItem(getStorageKey(user.id), activeRole).catch(logStorageError);
    },
    [storage, user.id],
  );

  return {
    roles,
    activeRole: roles.includes(selectedRole) ? selectedRole : getDefaultRole(user),
    setActiveRole,
  };
}
