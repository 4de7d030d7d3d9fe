import { createContext, useContext } from 'react';

/**
 * What an entry point hands to App. Each adapter in platform/ describes its own interface.
 * @typedef {object} Services
 * @property {import('../api/backend.js').Backend} backend
 * @property {{ currency: string }} config
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} storage
 * @property {import('../platform/connectivity.js').Connectivity} connectivity
 * @property {import('../platform/googleSignIn.js').GoogleSignIn} googleSignIn
 * @property {import('../platform/cardEntry.js').CardEntry} cardEntry
 * @property {import('../platform/photoPicker.js').PhotoPicker} photoPicker
 * @property {import('../platform/draftPhotoStore.js').DraftPhotoStore} draftPhotoStore
 * @property {import('../platform/inboxPushService.js').PushService} push
 * @property {import('../platform/location.js').LocationService} location
 * @property {import('../platform/foregroundService.js').ForegroundService} foregroundService
 * @property {import('../platform/localNotifications.js').LocalNotifications} localNotifications
 * @property {import('../platform/appState.js').AppStateService} appState
 * @property {object} tracking See tracking/createTrackingServices.js.
 * @property {object} serverClock See tracking/createTrackingServices.js.
 * @property {Function} RouteMap A component that takes the RouteMapProps of components/walk/map.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
