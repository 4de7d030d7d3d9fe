import { mockNativeViews } from './mockNativeViews.js';
import { createPhone } from './phone.js';

const FIND_TIMEOUT_MS = 30_000;
const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

/** Loads dev/device/index.js on a simulated phone. Call it once, at the top level of a test file. */
export function loadDeviceApp() {
  const phone = createPhone();
  phone.startProcess();
  mockNativeViews();
  jest.doMock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
  );
  const firebaseAuth = require('firebase/auth');
  // The Node build lacks this export.
  jest.doMock('firebase/auth', () => ({
    ...firebaseAuth,
    getReactNativePersistence: () => firebaseAuth.inMemoryPersistence,
  }));
  let Root;
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    registerRootComponent: (component) => (Root = component),
  }));

  const { Dimensions, Linking } = require('react-native');
  const testingLibrary = require('@testing-library/react-native');
  const { deleteApp } = require('firebase/app');
  const { disableNetwork, getFirestore } = require('firebase/firestore');
  const { createGoogleIdToken } = require('../../../dev/app/emulatorBackend.js');
  const { signInWithGoogleToken } = require('../../../src/api/auth.js');
  const { useSessionStore } = require('../../../src/context/sessionStore.js');
  Dimensions.set({ window: { ...WINDOW_LAYOUT, scale: 3, fontScale: 1 } });
  testingLibrary.configure({ asyncUtilTimeout: FIND_TIMEOUT_MS });
  require('../../../dev/device/index.js');
  const auth = firebaseAuth.getAuth();
  afterAll(() => deleteApp(auth.app));

  return {
    phone,
    fireEvent: testingLibrary.fireEvent,
    waitFor: testingLibrary.waitFor,
    /** Opens the app at `url` as `user`, or signed out, and returns its queries. */
    async openApp(user, url) {
      await (user ? signInWithGoogleToken({ auth }, createGoogleIdToken(user.email)) : auth.signOut());
      useSessionStore.setState(useSessionStore.getInitialState(), true);
      // Firestore's listeners update the app at any time, outside act().
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
      Linking.getInitialURL.mockResolvedValue(url);
      return testingLibrary.render(<Root />);
    },
    /** Lasts until the phone reports a network, which makes the app reset Firestore's connection. */
    async disconnectFirestore() {
      phone.setNetwork('none');
      await disableNetwork(getFirestore());
    },
    /** Reports a size to the element, as a phone's layout pass does. */
    reportLayout: (element) =>
      testingLibrary.fireEvent(element, 'layout', { nativeEvent: { layout: WINDOW_LAYOUT } }),
  };
}

/** Returns the strings outside Text in a `toJSON()` tree. A browser shows them; a phone cannot. */
export function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findBareStrings);
  return node.type === 'Text' ? [] : findBareStrings(node.children ?? []);
}
