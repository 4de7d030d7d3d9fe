import { AppState } from 'react-native';

/**
 * @typedef {object} AppStateService
 * @property {() => boolean} isActive Whether the app is in the foreground and receives input. False in a
 *   headless runtime and while a system permission dialog is open.
 * @property {(listener: (isActive: boolean) => void) => () => void} subscribe Returns the unsubscribe
 *   function. iOS reports false twice when the app leaves the foreground.
 */

/** @type {AppStateService} */
export const appState = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
