import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.js';

export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
