import { createStore } from 'zustand/vanilla';
import { METERS_PER_DEGREE } from '../../../functions/domain/geo.js';
import { createTrackingServices } from '../../../src/tracking/createTrackingServices.js';
import { createFakeWalkServer, createWalkBooking } from './fakeWalkServer.js';
import { createMemoryStorage } from './memoryStorage.js';

/** Matches a phone on which neither the location task nor the service runs. */
export const TRACKING_STOPPED = { isTaskRegistered: false, serviceContent: null };

const SAMPLE_INTERVAL_MS = 2500;
const SPEED_MPS = 1.4;
const ORIGIN = { lat: 45.5, lng: -122.6 };

export const getNorthingM = ({ lat }) => (lat - ORIGIN.lat) * METERS_PER_DEGREE;
export const moveNorth = (sample, distanceM) => ({
  ...sample,
  lat: sample.lat + distanceM / METERS_PER_DEGREE,
});

/** Runs every pending promise callback, and the timers that are due within `durationMs`. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Installs fake timers, and silences the warnings that injected faults cause, for a test file. */
export function setUpFakePhoneEnvironment() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-03-01T15:00:00Z') });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

function createAndroidServices(phone) {
  return {
    storage: phone.storage,
    location: {
      checkAccess: async () => phone.access,
      requestAccess: async () => phone.access,
      start: async () => (phone.isTaskRegistered = true),
      stop: async () => (phone.isTaskRegistered = false),
    },
    foregroundService: {
      start: async (content) => (phone.serviceContent = content),
      update: async (content) => (phone.serviceContent &&= content),
      stop: async () => (phone.serviceContent = null),
    },
    localNotifications: {
      checkPermission: async () => phone.notificationPermission,
      requestPermission: async () => phone.notificationPermission,
      show: async (content) =>
        phone.notifications.set(content.id, { ...content, dueAtMs: performance.now() }),
      schedule: async (content) =>
        phone.notifications.set(content.id, { ...content, dueAtMs: performance.now() + content.delayMs }),
      cancel: async (id) => phone.notifications.delete(id),
    },
  };
}

/** Every call goes through `phone.beforeCall`. A call of a process that has died never settles. */
function interceptCalls(phone, appProcess, serviceName, service) {
  const createMethod =
    (methodName) =>
    async (...args) => {
      if (appProcess === phone.appProcess) await phone.beforeCall(`${serviceName}.${methodName}`);
      if (appProcess !== phone.appProcess) await new Promise(() => {});
      return service[methodName](...args);
    };
  return Object.fromEntries(Object.keys(service).map((methodName) => [methodName, createMethod(methodName)]));
}

function startProcess(phone, apiOverrides) {
  const appProcess = { connectivity: createStore(() => ({ isOnline: phone.isOnline })) };
  phone.appProcess = appProcess;
  const { connectivity } = appProcess;
  const { subscribeToAuthUser, subscribeToWalkSession, createDocumentId, ...api } =
    phone.server.createClientApi(connectivity);
  const services = Object.fromEntries(
    Object.entries({ ...createAndroidServices(phone), api }).map(([name, service]) => [
      name,
      interceptCalls(phone, appProcess, name, service),
    ]),
  );
  Object.assign(
    services.api,
    { subscribeToAuthUser, subscribeToWalkSession, createDocumentId },
    apiOverrides,
  );
  services.location.setBatchHandler = (handler) => (appProcess.handleBatch = handler);
  services.foregroundService.canStart = () => phone.isInForeground;
  services.foregroundService.isRunning = () => phone.serviceContent !== null;
  const appState = { subscribe: (listener) => (appProcess.handleAppState = listener) };
  Object.assign(phone, createTrackingServices({ ...services, connectivity, appState }));
}

/**
 * An Android phone that runs the real tracking code, carried north by a walker. Its storage, task registration
 * and scheduled notifications outlast the app's process; the foreground service does not.
 */
export function createFakePhone() {
  const server = createFakeWalkServer();
  // The server keeps true time when a test sets the phone's clock.
  const epochMs = Date.now() - performance.now();
  server.getNowMs = () => epochMs + performance.now();

  const phone = {
    server,
    storage: createMemoryStorage(),
    notifications: new Map(),
    access: 'granted',
    notificationPermission: 'granted',
    isOnline: true,
    isInForeground: false,
    isTaskRegistered: false,
    serviceContent: null,
    appProcess: null,
    walkedM: 0,
    beforeCall: () => {},

    async openApp(apiOverrides) {
      phone.isInForeground = true;
      if (phone.appProcess) phone.appProcess.handleAppState(true);
      else startProcess(phone, apiOverrides);
      await advanceTime();
    },
    killProcess() {
      Object.assign(phone, { appProcess: null, serviceContent: null, isInForeground: false });
    },
    async setOnline(isOnline) {
      phone.isOnline = isOnline;
      phone.appProcess?.connectivity.setState({ isOnline });
      await advanceTime();
    },
    /** Lets one sample interval pass and returns the sample, without delivering it. */
    async takeSample(speedMps = SPEED_MPS) {
      await advanceTime(SAMPLE_INTERVAL_MS);
      phone.walkedM += (speedMps * SAMPLE_INTERVAL_MS) / 1000;
      return moveNorth({ ...ORIGIN, timestampMs: Date.now(), accuracyM: 5, speedMps }, phone.walkedM);
    },
    /** Delivers the batches concurrently. A registered task starts a headless process if there is none. */
    async deliverBatches(...batches) {
      if (!phone.isTaskRegistered) return;
      if (!phone.appProcess) startProcess(phone);
      for (const samples of batches) phone.appProcess?.handleBatch({ samples, error: null });
      await advanceTime();
    },
    /** Delivers each sample as it is taken. */
    async walk(durationS, { speedMps, alterSample = (sample) => sample } = {}) {
      for (let elapsedMs = 0; elapsedMs < durationS * 1000; elapsedMs += SAMPLE_INTERVAL_MS) {
        await phone.deliverBatches([alterSample(await phone.takeSample(speedMps))]);
      }
    },
    async endWalk() {
      await phone.tracking.endWalk('booking-1');
      await advanceTime();
    },
    getWalk: () => phone.tracking.store.getState().walks?.[0],
    listShownNotifications: () =>
      [...phone.notifications.values()].filter(({ dueAtMs }) => dueAtMs <= performance.now()),
  };
  return phone;
}

export async function createWalkingPhone() {
  const phone = createFakePhone();
  await phone.openApp();
  await phone.tracking.startWalk(createWalkBooking());
  return phone;
}

export async function takeSamples(phone, sampleCount) {
  const samples = [];
  while (samples.length < sampleCount) samples.push(await phone.takeSample());
  return samples;
}
