import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createBackend } from '../../src/api/backend.js';
import { FUNCTIONS_URL, HOST, PORTS, PROJECT_ID } from '../environment.js';

/** Returns a Backend on the emulators, in a browser, on a phone or in Node. */
export function createEmulatorBackend({
  projectId = PROJECT_ID,
  firestorePort = PORTS.firestore,
  ...options
} = {}) {
  const backend = createBackend({
    firebaseOptions: { projectId, apiKey: 'local' },
    functionsUrl: FUNCTIONS_URL,
    ...options,
  });
  connectAuthEmulator(backend.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, HOST, firestorePort);
  return backend;
}

/** The Auth emulator accepts unsigned JSON claims as a Google ID token. */
export const createGoogleIdToken = (email) => JSON.stringify({ sub: email, email, email_verified: true });
