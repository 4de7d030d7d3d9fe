import AccountChooser from './AccountChooser.js';
import { createGoogleIdToken } from './emulatorBackend.js';
import { showPrompt } from './PromptHost.js';

/** @type {import('../../src/platform/googleSignIn.js').GoogleSignIn} */
export const fakeGoogleSignIn = {
  async requestIdToken() {
    const email = await showPrompt(AccountChooser);
    return email && createGoogleIdToken(email);
  },
  // The chooser remembers no account.
  signOut: async () => {},
};
