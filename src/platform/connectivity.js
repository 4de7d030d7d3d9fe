import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

/** @typedef {import('zustand').StoreApi<{ isOnline: boolean }>} Connectivity */

/** @returns {Connectivity} */
export function createConnectivity() {
  // The reachability probe would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connectivity = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) => connectivity.setState({ isOnline: isConnected !== false }));
  return connectivity;
}
