import { GoogleAuthProvider, onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import { applyTimeout } from './requests.js';

/** `onChange` receives `{ id, displayName }`, or null when signed out. */
export const subscribeToAuthUser = ({ auth }, onChange) =>
  onAuthStateChanged(auth, (user) => onChange(user && { id: user.uid, displayName: user.displayName }));

export async function signInWithGoogleToken({ auth }, idToken) {
  await applyTimeout(signInWithCredential(auth, GoogleAuthProvider.credential(idToken)));
}

export const signOutUser = ({ auth }) => signOut(auth);
