import { offsetPosition } from '../generateTrack.js';
import { createFakeWalkServer, createWalkBooking } from '../tracking/fakeWalkServer.js';
import { createMemoryStorage } from '../tracking/memoryStorage.js';
import { createPhone, isAndroid } from './phone.js';
import { SERVICE_START_DELAY_MS } from './serviceSystem.js';

const SPEED_MPS = 1.25;
// iOS ignores the requested interval.
const SAMPLE_INTERVAL_S = isAndroid ? 2.5 : 1;

/** Runs the production phone services, with no screen mounted, on a simulated phone. Needs fake timers. */
export function createHeadlessApp() {
  const phone = createPhone();
  const server = createFakeWalkServer();
  const storage = createMemoryStorage();
  const booking = createWalkBooking();
  let position = { lat: 45.5, lng: -122.6 };
  let tracking;

  function mockModules() {
    const trackingPath = '../../../src/tracking/createTrackingServices.js';
    const { createTrackingServices } = jest.requireActual(trackingPath);
    jest.doMock(trackingPath, () => ({
      createTrackingServices: (adapters) =>
        createTrackingServices({ ...adapters, api: server.createClientApi(adapters.connectivity) }),
    }));
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    jest.doMock('../../../src/platform/routeMap.js', () => ({ createRouteMap: () => null }));
  }

  return {
    phone,
    server,
    storage,
    /** `initialAppState` is `background` when the system starts the process for a restored task. */
    async launch(initialAppState) {
      phone.startProcess(initialAppState);
      mockModules();
      ({ tracking } = require('../../../src/platform/phoneServices.js').createPhoneServices({}));
      await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS);
    },
    /** Resolves to the error of a failed start. */
    async startWalk() {
      await tracking.requestPermissions();
      let outcome = null;
      Promise.allSettled([tracking.startWalk(booking)]).then(([result]) => (outcome = result));
      while (!outcome) await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS);
      return outcome.reason;
    },
    endWalk: () => tracking.endWalk(booking.id),
    /** Moves the phone east at walking pace, whether or not the app is running. */
    async walkDistance(distanceM) {
      const stepM = SPEED_MPS * SAMPLE_INTERVAL_S;
      for (let walkedM = 0; walkedM < distanceM; walkedM += stepM) {
        await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_S * 1000);
        position = offsetPosition(position, { eastM: stepM });
        await phone.location.deliverSamples([
          { ...position, timestampMs: Date.now(), accuracyM: 4, speedMps: SPEED_MPS },
        ]);
      }
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
