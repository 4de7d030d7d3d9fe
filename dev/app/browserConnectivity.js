import { createStore } from 'zustand/vanilla';
import { simulatorStore } from './tracking/simulatorStore.js';

const readState = () => ({ isOnline: navigator.onLine && !simulatorStore.getState().isOffline });

/** @returns {import('../../src/platform/connectivity.js').Connectivity} */
export function createBrowserConnectivity() {
  const connectivity = createStore(readState);
  function updateState() {
    if (readState().isOnline !== connectivity.getState().isOnline) connectivity.setState(readState());
  }
  for (const eventName of ['online', 'offline']) window.addEventListener(eventName, updateState);
  simulatorStore.subscribe(updateState);
  return connectivity;
}
