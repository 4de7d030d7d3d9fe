import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import App from './App.js';
import { createBackend } from './src/api/backend.js';
import { readSettings } from './src/config/settings.js';
import { createConnectivity } from './src/platform/connectivity.js';
import { createGoogleSignIn } from './src/platform/googleSignIn.js';

const settings = readSettings();

const services = {
  backend: createBackend({
    firebaseOptions: settings.firebase,
    functionsUrl: settings.functionsUrl,
    persistence: getReactNativePersistence(AsyncStorage),
  }),
  config: { currency: settings.currency },
  storage: AsyncStorage,
  connectivity: createConnectivity(),
  googleSignIn: createGoogleSignIn({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  }),
};

registerRootComponent(() => <App services={services} />);
