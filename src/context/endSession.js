import { Image } from 'expo-image';
import { signOutUser } from '../api/auth.js';
import { getUserKeyPrefix } from '../utils/storageKeys.js';
import { useSessionStore } from './sessionStore.js';

async function removeUserStorage(storage, userId) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
}

/** Signs out, then removes the user's data from the device, so that no screen is left to write it again. */
export async function endSession({ backend, draftPhotoStore, googleSignIn, localNotifications, storage }) {
  const { authUser } = useSessionStore.getState();
  if (!authUser) return;
  await signOutUser(backend);
  await Promise.all([
    removeUserStorage(storage, authUser.id),
    draftPhotoStore.deletePhotos(),
    googleSignIn.signOut(),
    localNotifications.cancelAll(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
