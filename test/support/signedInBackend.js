import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { createEmulatorBackend, createGoogleIdToken } from '../../dev/app/emulatorBackend.js';
import { signInWithGoogleToken } from '../../src/api/auth.js';

/** Returns a client Backend in Node, signed in as `user`; the rules apply to it. Call `close` when done. */
export async function createSignedInBackend(user, options) {
  const backend = createEmulatorBackend({ appName: randomUUID(), ...options });
  await signInWithGoogleToken(backend, createGoogleIdToken(user.email));
  return { ...backend, close: () => deleteApp(backend.auth.app) };
}
