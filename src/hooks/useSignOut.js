import { DomainError } from '../../functions/domain/errors.js';
import { endSession } from '../context/endSession.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { useWrite } from './useWrite.js';

/** Signs out, unless this device holds a walk that is running or not yet uploaded. */
export function useSignOut() {
  const services = useServices();
  return useWrite(async () => {
    const errorCode = await services.tracking.getSignOutBlocker();
    if (errorCode) throw new DomainError(errorCode, `Sign-out is refused with blocker=${errorCode}`);
    await endSession(services, useSessionStore.getState().authUser.id);
  });
}
