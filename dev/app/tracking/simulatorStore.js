import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'simulator';

const INITIAL_STATE = {
  locationAccess: 'undetermined',
  notificationPermission: 'granted',
  isStandingStill: false,
  isGpsLost: false,
  isOffline: false,
  isTaskRegistered: false,
  walkedM: 0,
  // Browser tests stop the walker here, so that the distance does not depend on how long they take.
  maxWalkedM: null,
};

/** The state of the simulated phone and its walker. Like a phone's, it outlasts a restart of the app. */
export const simulatorStore = createStore(() => ({
  ...INITIAL_STATE,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
}));

simulatorStore.subscribe((state) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

// For browser tests and the console.
window.simulatorStore = simulatorStore;
