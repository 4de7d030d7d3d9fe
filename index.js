import { registerRootComponent } from 'expo';
import App from './App.js';
import { createBackend } from './src/api/backend.js';
import { readSettings } from './src/config/settings.js';
import { createCardEntry } from './src/platform/cardEntry.js';
import { createGoogleSignIn } from './src/platform/googleSignIn.js';
import { authPersistence, createPhoneServices } from './src/platform/phoneServices.js';

const settings = readSettings();

const backend = createBackend({
  firebaseOptions: settings.firebase,
  functionsUrl: settings.functionsUrl,
  persistence: authPersistence,
});

const services = {
  ...createPhoneServices({ backend, mapboxToken: settings.mapboxToken }),
  config: { currency: settings.currency },
  cardEntry: createCardEntry({ publishableKey: settings.stripePublishableKey }),
  googleSignIn: createGoogleSignIn({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  }),
};

registerRootComponent(() => <App services={services} />);
