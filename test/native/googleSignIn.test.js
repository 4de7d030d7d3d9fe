import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleSignIn } from '../../src/platform/googleSignIn.js';

// As in the library: cancellation resolves, and a new call rejects the one that is still pending.
jest.mock('@react-native-google-signin/google-signin', () => {
  let pendingCall = null;
  return {
    isSuccessResponse: (response) => response.type === 'success',
    GoogleSignin: {
      configure: jest.fn(),
      hasPlayServices: jest.fn(async () => true),
      signIn() {
        pendingCall?.reject({ code: 'ASYNC_OP_IN_PROGRESS' });
        return new Promise((resolve, reject) => (pendingCall = { resolve, reject }));
      },
      async completeSignIn(response) {
        await new Promise(setImmediate);
        pendingCall.resolve(response);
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

test('cancellation resolves to null, and the next request opens the chooser again', async () => {
  const googleSignIn = createAdapter();
  const cancelledRequest = googleSignIn.requestIdToken();
  await GoogleSignin.completeSignIn({ type: 'cancelled', data: null });
  expect(await cancelledRequest).toBeNull();

  const nextRequest = googleSignIn.requestIdToken();
  await GoogleSignin.completeSignIn({ type: 'success', data: { idToken: 'token' } });
  expect(await nextRequest).toBe('token');
});

test('missing Play services reject the request', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
  await expect(createAdapter().requestIdToken()).rejects.toMatchObject({
    code: 'PLAY_SERVICES_NOT_AVAILABLE',
  });
});
