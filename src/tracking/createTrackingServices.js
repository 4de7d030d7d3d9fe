import { subscribeToAuthUser } from '../api/auth.js';
import { resetNetwork } from '../api/network.js';
import { createDocumentId } from '../api/requests.js';
import * as walkRecording from '../api/walkRecording.js';
import { subscribeToWalkSession } from '../api/walks.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { createTracking } from './createTracking.js';
import { createServerClock } from './serverClock.js';

const API_FUNCTIONS = { ...walkRecording, createDocumentId, subscribeToAuthUser, subscribeToWalkSession };

/** Returns the functions of api/ that tracking uses, bound to `backend`. */
export function createTrackingApi({ backend, connectivity }) {
  return {
    ...Object.fromEntries(
      Object.entries(API_FUNCTIONS).map(([name, apiFunction]) => [
        name,
        (...args) => apiFunction(backend, ...args),
      ]),
    ),
    resetNetwork() {
      if (connectivity.getState().isOnline)
        resetNetwork(backend).catch(createErrorLogger('Resetting the network'));
    },
  };
}

/**
 * Call it while the entry module loads: a restored location task delivers batches with no screen mounted.
 * It also resets Firestore's connection when the phone comes back online, for owners as for providers.
 * @param {object} services `backend`, `storage`, `connectivity`, `location`, `foregroundService`,
 *   `localNotifications` and `appState`. `api` replaces the functions bound to `backend`.
 */
export function createTrackingServices(services) {
  const { storage, api = createTrackingApi(services) } = services;
  const serverClock = createServerClock({ storage, fetchServerTime: api.fetchServerTime });
  return { serverClock, tracking: createTracking({ ...services, api, serverClock }) };
}
