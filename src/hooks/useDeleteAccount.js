import { useIsMutating, useMutation } from '@tanstack/react-query';
import { deleteAccount } from '../api/users.js';
import { endSession } from '../context/endSession.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { showToast } from '../utils/toasts.js';
import { useWrite } from './useWrite.js';

const mutationKey = ['deleteAccount'];

/**
 * Starts or resumes the deletion, then signs out. `isPending` is shared between screens, because the
 * navigator replaces Delete account with its own screen as soon as the server has begun.
 */
export function useDeleteAccount() {
  const services = useServices();
  const { mutateAsync } = useMutation({
    mutationKey,
    networkMode: 'always',
    async mutationFn(acknowledgedEarningsMinor = 0) {
      const userId = useSessionStore.getState().authUser.id;
      await deleteAccount(services.backend, { acknowledgedEarningsMinor });
      await endSession(services, userId);
      showToast('Your account has been deleted.');
    },
  });
  return { run: useWrite(mutateAsync).run, isPending: useIsMutating({ mutationKey }) > 0 };
}
