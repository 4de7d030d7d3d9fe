import { createPhone } from '../support/native/phone.js';

let phone, onlineChanges;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  const { appState } = require('../../src/platform/appState.js');
  const connectivity = require('../../src/platform/connectivity.js').createConnectivity({ appState });
  onlineChanges = [];
  connectivity.subscribe(({ isOnline }) => onlineChanges.push(isOnline));
});

test.each([
  ['airplane mode', ['none', 'wifi'], [false, true]],
  ['a switch from Wi-Fi to cellular', ['cellular'], [false, true]],
  ['a change of signal strength', ['wifi'], []],
  ['an unknown state after a disconnection', ['none', 'unknown'], [false, true]],
])('%s: network types %p give isOnline changes %p', (_, networkTypes, expectedChanges) => {
  for (const type of networkTypes) phone.setNetwork(type);
  expect(onlineChanges).toEqual(expectedChanges);
});

test('a change while the app was suspended is read when it becomes active', () => {
  phone.setNetwork('none', { isReported: false });
  phone.setAppState('inactive');
  expect(onlineChanges).toEqual([]);
  phone.setAppState('active');
  expect(onlineChanges).toEqual([false]);
});

test('the reachability probe is off', () => {
  const [[configuration]] = phone.netInfo.configure.mock.calls;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
