import { createStore } from 'zustand/vanilla';

/** @returns {import('../../src/platform/connectivity.js').Connectivity} */
export function createBrowserConnectivity() {
  const connectivity = createStore(() => ({ isOnline: navigator.onLine }));
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connectivity.setState({ isOnline: navigator.onLine }));
  }
  return connectivity;
}
