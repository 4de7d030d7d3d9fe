import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToAuthUser } from '../api/auth.js';
import { clearDeviceData } from '../context/endSession.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { loadActiveRole } from './useActiveRole.js';
import { useUserDocument } from './useUserDocument.js';

const logCleanupError = createErrorLogger('Clearing device data');

/** Returns the session as an async result whose `data` is `{ authUser, user }`; either may be null. */
export function useSession() {
  const services = useServices();
  const queryClient = useQueryClient();
  const authUser = useSessionStore((state) => state.authUser);
  const userResult = useUserDocument(authUser?.id);

  useEffect(
    () =>
      subscribeToAuthUser(services.backend, async (nextAuthUser) => {
        const activeRole = nextAuthUser && (await loadActiveRole(services.storage, nextAuthUser.id));
        queryClient.clear();
        useSessionStore.setState({ authUser: nextAuthUser, activeRole });
        // Auth also signs out by itself, for example after the account is deleted on another device.
        if (!nextAuthUser) await clearDeviceData(services).catch(logCleanupError);
      }),
    [queryClient, services],
  );

  if (authUser === null) return { ...userResult, data: { authUser, user: null } };
  return {
    ...userResult,
    data: userResult.data === undefined ? undefined : { authUser, user: userResult.data },
  };
}
