import { signOutUser } from '../api/auth.js';
import { useServices } from '../context/ServicesContext.js';
import { useSessionStore } from '../context/sessionStore.js';
import { getUserKeyPrefix } from '../utils/storageKeys.js';
import { useWrite } from './useWrite.js';

/** Signs out and removes the user's data from the device. */
export function useSignOut() {
  const { backend, googleSignIn, storage } = useServices();
  return useWrite(async () => {
    const keyPrefix = getUserKeyPrefix(useSessionStore.getState().authUser.id);
    const userKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    await Promise.all(userKeys.map((key) => storage.removeItem(key)));
    await googleSignIn.signOut();
    await signOutUser(backend);
  });
}
