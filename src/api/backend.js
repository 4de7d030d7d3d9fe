import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/**
 * The first argument of every function in api/.
 * @typedef {{ auth: object, firestore: object, functions: object, functionsUrl: string }} Backend
 */

/** @returns {Backend} */
export function createBackend({ firebaseOptions, functionsUrl, persistence, appName }) {
  const app = initializeApp(firebaseOptions, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    // Eager collection drops a document with its last listener, so none outlives a sign-out.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
