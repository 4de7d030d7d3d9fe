import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

/**
 * A switch between networks breaks open connections, so it is reported as going offline and online again.
 * @typedef {import('zustand').StoreApi<{ isOnline: boolean }>} Connectivity
 */

/**
 * @param {{ appState: import('./appState.js').AppStateService }} dependencies
 * @returns {Connectivity}
 */
export function createConnectivity({ appState }) {
  // The reachability probe would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connectivity = createStore(() => ({ isOnline: true }));
  let networkType = null;

  function setOnline(isOnline) {
    // NetInfo also reports changes of signal strength and cellular generation.
    if (isOnline !== connectivity.getState().isOnline) connectivity.setState({ isOnline });
  }

  NetInfo.addEventListener(({ type, isConnected }) => {
    if (networkType && type !== networkType) setOnline(false);
    networkType = type;
    // null means unknown.
    setOnline(isConnected !== false);
  });
  // iOS sends no network events to a suspended app.
  appState.subscribe((isActive) => isActive && NetInfo.refresh());
  return connectivity;
}
