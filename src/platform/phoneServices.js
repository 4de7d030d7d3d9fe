import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { createTrackingServices } from '../tracking/createTrackingServices.js';
import { appState } from './appState.js';
import { createConnectivity } from './connectivity.js';
import { draftPhotoStore } from './draftPhotoStore.js';
import { createForegroundService } from './foregroundService.js';
import { createInboxPushService } from './inboxPushService.js';
import { createLocalNotifications } from './localNotifications.js';
import { createLocation } from './location.js';
import { photoPicker } from './photoPicker.js';
import { createRouteMap } from './routeMap.js';

export const authPersistence = getReactNativePersistence(AsyncStorage);

/**
 * Returns the services that run on a phone's hardware. Call it while the entry module loads: it defines the
 * location task, which the system can run with no screen mounted.
 * @param {{ backend: import('../api/backend.js').Backend, mapboxToken: string | null }} options
 */
export function createPhoneServices({ backend, mapboxToken }) {
  const localNotifications = createLocalNotifications();
  const adapters = {
    backend,
    appState,
    localNotifications,
    storage: AsyncStorage,
    connectivity: createConnectivity({ appState }),
    location: createLocation(),
    foregroundService: createForegroundService({ appState, localNotifications }),
  };
  return {
    ...adapters,
    ...createTrackingServices(adapters),
    photoPicker,
    draftPhotoStore,
    push: createInboxPushService(adapters),
    RouteMap: createRouteMap({ accessToken: mapboxToken }),
  };
}
