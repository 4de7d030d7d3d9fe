import { createErrorLogger } from '../utils/createErrorLogger.js';
import { serializeValue } from './versionedJson.js';

// Not a user's key: the setting that the tip describes belongs to the phone.
const STORAGE_KEY = 'batteryTip';

/** The one-time advice to exempt the app from battery optimization. */
export function createBatteryTip({ storage, foregroundService }) {
  return {
    isDue: async () =>
      foregroundService.needsBatteryTip &&
      (await storage.getItem(STORAGE_KEY).catch(createErrorLogger('Reading the battery tip'))) === null,
    markSeen: () =>
      storage
        .setItem(STORAGE_KEY, serializeValue({ isSeen: true }))
        .catch(createErrorLogger('Saving the battery tip')),
    openSettings: foregroundService.openBatterySettings,
  };
}
