import { Image } from 'expo-image';
import { signOutUser } from '../api/auth.js';
import { getUserStorageKey, isUserStorageKey } from '../utils/storageKeys.js';
import { useSessionStore } from './sessionStore.js';

async function removeKeys(storage, predicate) {
  await storage.multiRemove((await storage.getAllKeys()).filter(predicate));
}

/**
 * Removes users' data from the device; call it only while nobody is signed in. Stored walks are kept, so that
 * they upload when their provider signs in again.
 */
export async function clearDeviceData({ draftPhotoStore, googleSignIn, localNotifications, storage }) {
  await Promise.all([
    removeKeys(storage, (key) => isUserStorageKey(key) && !key.includes(':walk:')),
    draftPhotoStore.deletePhotos(),
    googleSignIn.signOut(),
    localNotifications.cancelAll(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Signs `userId` out, if they are still signed in, and removes their data, including walks, from the device. */
export async function endSession(services, userId) {
  if (useSessionStore.getState().authUser?.id !== userId) return;
  await signOutUser(services.backend);
  await Promise.all([
    removeKeys(services.storage, (key) => key.startsWith(getUserStorageKey(userId, 'walk:'))),
    clearDeviceData(services),
  ]);
}
