import { Platform } from 'react-native';
import { createLocationSystem } from './locationSystem.js';
import { createNotificationSystem } from './notificationSystem.js';
import { createServiceSystem } from './serviceSystem.js';

export const isAndroid = Platform.OS === 'android';

/**
 * Returns a simulated phone whose state outlives the app's processes. Its mocks follow the libraries' native
 * source for the platform of the Jest preset.
 */
export function createPhone() {
  const appStateListeners = new Set();
  const networkListeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(eventName, listener) {
      if (eventName === 'change') appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  };
  let network = { type: 'wifi', isConnected: true };
  const reportNetwork = () => networkListeners.forEach((listener) => listener(network));
  const netInfo = {
    configure: jest.fn(),
    refresh: async () => reportNetwork(),
    addEventListener(listener) {
      networkListeners.add(listener);
      Promise.resolve(network).then(listener);
    },
  };

  const isForeground = () => appState.currentState === 'active';
  const location = createLocationSystem({ isAndroid });
  const notifications = createNotificationSystem({ isAndroid, isForeground });
  const service = createServiceSystem({ isForeground, notifications });

  function setAppState(nextState) {
    appState.currentState = nextState;
    appStateListeners.forEach((listener) => listener(nextState));
  }

  return {
    location,
    notifications,
    service,
    netInfo,
    setAppState,
    /** `type` is a NetInfo type. With `isReported: false` the app misses the event, as a suspended app does. */
    setNetwork(type, { isReported = true } = {}) {
      network = { type, isConnected: type === 'unknown' ? null : type !== 'none' };
      if (isReported) reportNetwork();
    },
    /** Modules that are required afterwards belong to a new process. */
    startProcess(initialAppState = 'active') {
      jest.resetModules();
      appState.currentState = initialAppState;
      const modules = {
        ...location.createModules(),
        ...notifications.createModules(),
        '@react-native-community/netinfo': netInfo,
      };
      for (const [name, exports] of Object.entries(modules)) jest.doMock(name, () => exports);
      const reactNative = require('react-native');
      jest.spyOn(reactNative, 'AppState', 'get').mockReturnValue(appState);
      reactNative.NativeModules.RNBackgroundActions = service.createNativeModule(reactNative.AppRegistry);
    },
    /** Needs fake timers. */
    killProcess() {
      // clearAllTimers also resets the clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      appStateListeners.clear();
      networkListeners.clear();
      location.destroyRuntime();
      service.stopService();
      setAppState('background');
    },
  };
}
