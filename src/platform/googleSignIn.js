import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';

/**
 * @typedef {object} GoogleSignIn
 * @property {() => Promise<string | null>} requestIdToken Resolves to null if the user cancels.
 * @property {() => Promise<unknown>} signOut Makes the next request show the account chooser.
 */

/** @returns {GoogleSignIn} */
export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });
  let pendingRequest = null;

  async function signIn() {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    return isSuccessResponse(response) ? response.data.idToken : null;
  }

  return {
    // A second native call would reject the pending one, so a retry joins it.
    requestIdToken: () => (pendingRequest ??= signIn().finally(() => (pendingRequest = null))),
    signOut: () => GoogleSignin.signOut(),
  };
}
