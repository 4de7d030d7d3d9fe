import { Image } from 'expo-image';
import { signOutUser } from '../api/auth.js';
import { getUserKeyPrefix } from '../utils/storageKeys.js';
import { useSessionStore } from './sessionStore.js';

async function removeUserStorage(storage, userId) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
}

/** Signs `userId` out, if they are still signed in, and removes their data from the device. */
export async function endSession(
  { backend, draftPhotoStore, googleSignIn, localNotifications, storage },
  userId,
) {
  if (useSessionStore.getState().authUser?.id !== userId) return;
  await signOutUser(backend);
  await Promise.all([
    removeUserStorage(storage, userId),
    draftPhotoStore.deletePhotos(),
    googleSignIn.signOut(),
    localNotifications.cancelAll(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
