import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleSignIn } from '../../src/platform/googleSignIn.js';

// As in the library: cancellation resolves, and a call that overlaps another rejects.
jest.mock('@react-native-google-signin/google-signin', () => {
  let resolvePending = null;
  return {
    isSuccessResponse: (response) => response.type === 'success',
    GoogleSignin: {
      configure: jest.fn(),
      hasPlayServices: jest.fn(async () => true),
      async signIn() {
        if (resolvePending) throw Object.assign(new Error('Sign-in in progress'), { code: 'IN_PROGRESS' });
        return new Promise((resolve) => (resolvePending = resolve)).finally(() => (resolvePending = null));
      },
      async completeSignIn(response) {
        await new Promise(setImmediate);
        resolvePending(response);
      },
    },
  };
});

const createAdapter = () => createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

test('overlapping requests resolve to the same ID token', async () => {
  const googleSignIn = createAdapter();
  const requests = [googleSignIn.requestIdToken(), googleSignIn.requestIdToken()];
  await GoogleSignin.completeSignIn({ type: 'success', data: { idToken: 'token' } });
  expect(await Promise.all(requests)).toEqual(['token', 'token']);
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web', iosClientId: 'ios' });
});

test('cancellation resolves to null', async () => {
  const request = createAdapter().requestIdToken();
  await GoogleSignin.completeSignIn({ type: 'cancelled', data: null });
  expect(await request).toBeNull();
});

test('missing Play services reject the request', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
  await expect(createAdapter().requestIdToken()).rejects.toMatchObject({
    code: 'PLAY_SERVICES_NOT_AVAILABLE',
  });
});
