import { signInWithGoogleToken } from '../api/auth.js';
import { useServices } from '../context/ServicesContext.js';
import { useWrite } from './useWrite.js';

export function useSignIn() {
  const { backend, googleSignIn } = useServices();
  return useWrite(async () => {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken) await signInWithGoogleToken(backend, idToken);
  });
}
