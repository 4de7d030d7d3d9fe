// The entry point for a development build: the phone's real hardware, the emulators, test logins and test cards.
import { registerRootComponent } from 'expo';
import App from '../../App.js';
import { authPersistence, createPhoneServices } from '../../src/platform/phoneServices.js';
import { createEmulatorBackend } from '../app/emulatorBackend.js';
import { fakeGoogleSignIn } from '../app/fakeGoogleSignIn.js';
import { fakeCardEntry } from '../app/payments/fakeCardEntry.js';
import PromptHost from '../app/PromptHost.js';
import { CURRENCY } from '../environment.js';

const services = {
  ...createPhoneServices({
    backend: createEmulatorBackend({ persistence: authPersistence }),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  }),
  config: { currency: CURRENCY },
  googleSignIn: fakeGoogleSignIn,
  cardEntry: fakeCardEntry,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <PromptHost />
  </>
));
