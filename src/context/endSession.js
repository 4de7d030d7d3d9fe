import { Image } from 'expo-image';
import { signOutUser } from '../api/auth.js';
import { isUserStorageKey } from '../utils/storageKeys.js';
import { useSessionStore } from './sessionStore.js';

// Tracking deletes a stored walk itself, once it is uploaded.
async function removeUserStorage(storage) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => isUserStorageKey(key) && !key.includes(':walk:')));
}

/** Removes users' data from the device. Call it only while nobody is signed in. */
export async function clearDeviceData({ draftPhotoStore, googleSignIn, localNotifications, storage }) {
  await Promise.all([
    removeUserStorage(storage),
    draftPhotoStore.deletePhotos(),
    googleSignIn.signOut(),
    localNotifications.cancelAll(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Signs `userId` out, if they are still signed in, and removes their data from the device. */
export async function endSession(services, userId) {
  if (useSessionStore.getState().authUser?.id !== userId) return;
  await signOutUser(services.backend);
  await clearDeviceData(services);
}
