import { disableNetwork } from 'firebase/firestore';
import { createTrackingServices } from '../../../src/tracking/createTrackingServices.js';
import { simulatedAppState } from './simulatedAppState.js';
import { createSimulatedLocation } from './simulatedLocation.js';
import { simulatedForegroundService, simulatedLocalNotifications } from './simulatedNotifications.js';
import { simulatorStore } from './simulatorStore.js';

/** Cuts the app's requests while the simulator is offline. Reconnecting is left to the app, as on a phone. */
function enforceOfflineMode({ firestore }) {
  const browserFetch = window.fetch;
  window.fetch = (...args) =>
    simulatorStore.getState().isOffline
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(...args);

  function handleChange({ isOffline }, previous) {
    if (isOffline && !previous.isOffline) disableNetwork(firestore);
  }
  simulatorStore.subscribe(handleChange);
  handleChange(simulatorStore.getState(), { isOffline: false });
}

/** Returns the real tracking services on a simulated Android phone. */
export function createSimulatedTracking(deviceServices) {
  enforceOfflineMode(deviceServices.backend);
  const platformServices = {
    appState: simulatedAppState,
    location: createSimulatedLocation(),
    foregroundService: simulatedForegroundService,
    localNotifications: simulatedLocalNotifications,
  };
  return { ...platformServices, ...createTrackingServices({ ...deviceServices, ...platformServices }) };
}
