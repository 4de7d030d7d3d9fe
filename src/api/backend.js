import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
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
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
