import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToAuthUser } from '../api/auth.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { loadActiveRole } from './useActiveRole.js';
import { useUserDocument } from './useUserDocument.js';

/** Returns the session as an async result whose `data` is `{ authUser, user }`; either may be null. */
export function useSession() {
  const { backend, storage } = useServices();
  const queryClient = useQueryClient();
  const authUser = useSessionStore((state) => state.authUser);
  const userResult = useUserDocument(authUser?.id);

  useEffect(
    () =>
      subscribeToAuthUser(backend, async (nextAuthUser) => {
        const activeRole = nextAuthUser && (await loadActiveRole(storage, nextAuthUser.id));
        queryClient.clear();
        useSessionStore.setState({ authUser: nextAuthUser, activeRole });
      }),
    [backend, queryClient, storage],
  );

  if (authUser === null) return { ...userResult, data: { authUser, user: null } };
  return {
    ...userResult,
    data: userResult.data === undefined ? undefined : { authUser, user: userResult.data },
  };
}
