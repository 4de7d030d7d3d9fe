// The browser entry point: the real app on the emulators, with stand-ins for a phone's hardware.
import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';
import App from '../App.js';
import SvgRouteMap from '../src/components/walk/SvgRouteMap.js';
import { createInboxPushService } from '../src/platform/inboxPushService.js';
import { createBrowserConnectivity } from './app/browserConnectivity.js';
import BrowserShell from './app/BrowserShell.js';
import { createEmulatorBackend } from './app/emulatorBackend.js';
import { fakeGoogleSignIn } from './app/fakeGoogleSignIn.js';
import { fakeCardEntry } from './app/payments/fakeCardEntry.js';
import { browserPhotoPicker } from './app/photos/browserPhotoPicker.js';
import { tabDraftPhotoStore } from './app/photos/tabDraftPhotoStore.js';
import { tabStorage } from './app/tabStorage.js';
import { createSimulatedTracking } from './app/tracking/simulatedTracking.js';
import { CURRENCY } from './environment.js';

const backend = createEmulatorBackend({ persistence: browserSessionPersistence });
const deviceServices = { backend, storage: tabStorage, connectivity: createBrowserConnectivity() };
const trackingServices = createSimulatedTracking(deviceServices);

const services = {
  ...deviceServices,
  ...trackingServices,
  config: { currency: CURRENCY },
  googleSignIn: fakeGoogleSignIn,
  cardEntry: fakeCardEntry,
  photoPicker: browserPhotoPicker,
  draftPhotoStore: tabDraftPhotoStore,
  push: createInboxPushService({
    ...deviceServices,
    localNotifications: trackingServices.localNotifications,
  }),
  RouteMap: SvgRouteMap,
};

registerRootComponent(() => (
  <BrowserShell services={services}>
    <App services={services} />
  </BrowserShell>
));
