import { readdirSync, readFileSync } from 'node:fs';
import { mockNativeViews } from '../support/native/mockNativeViews.js';
import { createPhone } from '../support/native/phone.js';
import { REQUIRED_SETTINGS } from '../support/productionBuild.js';
import { createMemoryStorage } from '../support/tracking/memoryStorage.js';

const registerRootComponent = jest.fn();

function loadEntry(settings) {
  jest.useFakeTimers();
  jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  jest.spyOn(console, 'warn').mockImplementation();
  createPhone().startProcess();
  mockNativeViews();
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent }));
  jest.doMock('@react-native-async-storage/async-storage', createMemoryStorage);
  jest.doMock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: { configure() {} } }));
  jest.doMock('@stripe/stripe-react-native', () => require('@stripe/stripe-react-native/jest/mock.js'));
  require('../../index.js');
}

/** Returns the names that the source takes from `useServices()`. */
function listUsedServiceNames() {
  return readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [
      ...readFileSync(`src/${path}`, 'utf8').matchAll(
        /{ ([\w, ]+) } = useServices\(\);|useServices\(\)\.(\w+)/g,
      ),
    ])
    .flatMap(([, destructuredNames, propertyName]) => destructuredNames?.split(', ') ?? propertyName);
}

test('index.js provides every service that the app uses', () => {
  loadEntry(REQUIRED_SETTINGS);
  const [[Root]] = registerRootComponent.mock.calls;
  const usedNames = listUsedServiceNames();
  expect(usedNames).toContain('tracking');
  expect(usedNames.filter((name) => !Root().props.services[name])).toEqual([]);
});

test('index.js stops with the name of a missing setting', () => {
  const settings = { ...REQUIRED_SETTINGS, EXPO_PUBLIC_FUNCTIONS_URL: '' };
  expect(() => loadEntry(settings)).toThrow('EXPO_PUBLIC_FUNCTIONS_URL is not set');
});
