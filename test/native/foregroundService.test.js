import { createPhone, isAndroid } from '../support/native/phone.js';
import { SERVICE_CHANNEL_ID, SERVICE_START_DELAY_MS } from '../support/native/serviceSystem.js';

const CONTENT = { title: 'Your location is being shared', body: '0 m', link: '/bookings/b1/active' };
const EXPECTED_NOTIFICATION = {
  ...CONTENT,
  link: isAndroid ? 'amblepaw://bookings/b1/active' : CONTENT.link,
  hasBanner: false,
};

let phone, localNotifications, service;

function launchApp() {
  phone.startProcess();
  const { appState } = require('../../src/platform/appState.js');
  const { createForegroundService } = require('../../src/platform/foregroundService.js');
  localNotifications = require('../../src/platform/localNotifications.js').createLocalNotifications();
  service = createForegroundService({ appState, localNotifications });
}

const advanceUntilSettled = (...promises) =>
  Promise.all([...promises, jest.advanceTimersByTimeAsync(30_000)]);

function expectStopped() {
  expect(service.isRunning()).toBe(false);
  expect(phone.service.state.status).toBe('stopped');
  expect(phone.notifications.listVisible()).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createPhone();
  launchApp();
  await localNotifications.requestPermission();
});

test('one silent notification is shown from start to stop, and an update restores a dismissed one', async () => {
  await advanceUntilSettled(service.start(CONTENT));
  expect(service.isRunning()).toBe(true);
  expect(phone.service.state.status).toBe(isAndroid ? 'running' : 'stopped');
  expect(phone.notifications.listVisible()).toEqual([EXPECTED_NOTIFICATION]);

  phone.notifications.dismissAll();
  for (const body of ['10 m', '20 m']) await service.update({ title: CONTENT.title, body });
  expect(phone.notifications.listVisible()).toEqual([{ ...EXPECTED_NOTIFICATION, body: '20 m' }]);

  await service.stop();
  expectStopped();
});

test('overlapping start, stop and update calls leave nothing behind', async () => {
  await advanceUntilSettled(service.start(CONTENT), service.stop(), service.update(CONTENT), service.stop());
  expectStopped();
});

test("stopping one walk's service does not stop the next walk's", async () => {
  await advanceUntilSettled(service.start(CONTENT), service.stop(), service.start(CONTENT));
  expect(phone.notifications.listVisible()).toEqual([EXPECTED_NOTIFICATION]);
});

test('stop removes the notification of a process that has died', async () => {
  await advanceUntilSettled(service.start(CONTENT));
  phone.killProcess();
  launchApp();
  expect(service.isRunning()).toBe(false);
  await service.stop();
  expectStopped();
});

test('only Android restricts background starts and needs the battery tip', () => {
  expect(service.canStart()).toBe(true);
  phone.setAppState('background');
  expect(service.canStart()).toBe(!isAndroid);
  expect(service.needsBatteryTip).toBe(isAndroid);
});

if (isAndroid) {
  test('start waits for the foreground and resolves only once the service runs', async () => {
    const handleStart = jest.fn();
    phone.setAppState('background');
    service.start(CONTENT).then(handleStart);
    await jest.advanceTimersByTimeAsync(1000);
    phone.setAppState('active');
    await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS - 1);
    expect(handleStart).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleStart).toHaveBeenCalled();
  });

  test.each([
    ['the app to become active', () => phone.setAppState('background')],
    ['its task to run', () => (phone.service.state.refusesStart = true)],
  ])(
    'start rejects and leaves nothing after a timeout waiting for %s',
    async (conditionName, injectFault) => {
      injectFault();
      await advanceUntilSettled(expect(service.start(CONTENT)).rejects.toThrow(conditionName));
      await service.update(CONTENT);
      expectStopped();
    },
  );

  test("blocking the service's channel counts as denying notifications", async () => {
    await advanceUntilSettled(service.start(CONTENT));
    phone.notifications.blockChannel(SERVICE_CHANNEL_ID);
    expect(await localNotifications.requestPermission()).toBe('denied');
  });
}
