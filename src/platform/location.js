import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

/**
 * `denied` can be requested again; `blocked` changes only in the system settings. `background_denied` occurs
 * only on Android.
 * @typedef {'granted' | 'undetermined' | 'denied' | 'blocked' | 'background_denied' | 'approximate'
 *   | 'services_off'} LocationAccess
 */

/**
 * Samples can repeat, be out of order and predate `start`. Only iOS reports errors, with no samples.
 * @typedef {object} LocationBatch
 * @property {import('../tracking/locationFilter.js').LocationSample[]} samples
 * @property {{ code: string | number, message: string } | null} error
 */

/**
 * @typedef {object} LocationService
 * @property {() => Promise<LocationAccess>} checkAccess Shows no prompt.
 * @property {() => Promise<LocationAccess>} requestAccess Shows the system prompts that are still needed.
 * @property {() => Promise<void>} start Registers the task, or restarts the updates of a registered one.
 *   Rejects unless access is `granted`. The task stays registered after process death and a reboot, but does
 *   not always resume its updates.
 * @property {() => Promise<void>} stop Idempotent.
 * @property {(handler: (batch: LocationBatch) => Promise<void>) => void} setBatchHandler Call it while the
 *   entry module loads. Handler calls can overlap; a headless runtime lives until the handler settles.
 * @property {(access: LocationAccess) => Promise<void>} openSettings Opens the page that corrects `access`.
 */

const TASK_NAME = 'walk-location';

const TASK_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  // Android requires both intervals to elapse and iOS ignores timeInterval; the filter applies "5 s or 10 m".
  timeInterval: 2500,
  distanceInterval: 0,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
};

const isPrecise = ({ android, ios }) => android?.accuracy === 'fine' || ios?.accuracy === 'full';

function getForegroundAccess(permission) {
  if (permission.granted) return isPrecise(permission) ? 'granted' : 'approximate';
  if (permission.status === 'undetermined') return 'undetermined';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

async function checkAccess() {
  // First, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const foregroundAccess = getForegroundAccess(await Location.getForegroundPermissionsAsync());
  // On iOS, a task that starts in the foreground continues in the background with when-in-use permission.
  if (foregroundAccess !== 'granted' || Platform.OS === 'ios') return foregroundAccess;
  const { status } = await Location.getBackgroundPermissionsAsync();
  return status === 'denied' ? 'background_denied' : status;
}

async function requestAccess() {
  const access = await checkAccess();
  if (access === 'granted' || access === 'services_off') return access;
  if (getForegroundAccess(await Location.requestForegroundPermissionsAsync()) === 'granted') {
    // Optional on iOS, where it lets the system relaunch a terminated app during a walk.
    await Location.requestBackgroundPermissionsAsync();
  }
  return checkAccess();
}

async function start() {
  // The native call also succeeds with approximate access and, on Android, with location services off.
  const access = await checkAccess();
  if (access !== 'granted') throw new Error(`Location updates cannot start with access=${access}`);
  await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
}

async function stop() {
  try {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  } catch (error) {
    // The native call rejects if the task is not registered.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) throw error;
  }
}

function openSettings(access) {
  // iOS has no public URL for the Location Services page.
  return access === 'services_off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

// Core Location marks an invalid position or speed with a negative accuracy or speed.
const convertToSamples = (locations) =>
  locations
    .filter(({ coords }) => coords.accuracy >= 0)
    .map(({ timestamp, coords }) => ({
      timestampMs: Math.round(timestamp),
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      speedMps: coords.speed >= 0 ? coords.speed : null,
    }));

/**
 * Call it while the entry module loads: expo-task-manager unregisters a restored task that is not defined.
 * @returns {LocationService}
 */
export function createLocation() {
  let handleBatch;
  defineTask(TASK_NAME, ({ data, error }) =>
    handleBatch({ samples: convertToSamples(data?.locations ?? []), error: error ?? null }),
  );
  return {
    checkAccess,
    requestAccess,
    start,
    stop,
    openSettings,
    setBatchHandler(handler) {
      handleBatch = handler;
    },
  };
}
