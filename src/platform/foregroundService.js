import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';
import { Linking, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { createAppUrl } from '../../functions/domain/links.js';
import { colors } from '../styles/theme.js';

/**
 * The walk's persistent notification and, on Android, the service that keeps the process alive.
 * @typedef {object} ForegroundService
 * @property {() => boolean} canStart False on Android while the app is in the background.
 * @property {(content: { title: string, body: string, link: string }) => Promise<void>} start Resolves once
 *   the service runs, replacing a running one. If it rejects, no service is left.
 * @property {(content: { title: string, body: string }) => Promise<void>} update Also posts a dismissed
 *   notification again. It has no effect while the service is stopped.
 * @property {() => Promise<void>} stop Idempotent.
 * @property {() => boolean} isRunning False after process death.
 * @property {boolean} needsBatteryTip Whether battery optimization can stop the service.
 * @property {() => Promise<void>} openBatterySettings
 */

const START_TIMEOUT_MS = 10_000;
const IOS_NOTIFICATION_ID = 'foreground-service';

const ANDROID_OPTIONS = {
  taskName: 'walk-service',
  // The expo-notifications config plugin generates this resource.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: colors.primary,
  // Must match the manifest (plugins/withLocationService.cjs), or Android 14 terminates the app.
  foregroundServiceType: ['location'],
};

const applyStartTimeout = (promise, conditionName) =>
  pTimeout(promise, {
    milliseconds: START_TIMEOUT_MS,
    message: `The foreground service timed out after ${START_TIMEOUT_MS} ms waiting for ${conditionName}`,
  });

async function waitUntilActive(appState) {
  if (appState.isActive()) return;
  let unsubscribe;
  const activation = new Promise((resolve) => {
    unsubscribe = appState.subscribe((isActive) => isActive && resolve());
  });
  await applyStartTimeout(activation, 'the app to become active').finally(unsubscribe);
}

/** Resolves when the task body runs; the library's own promise resolves even if Android refuses the service. */
function startHeadlessTask(options) {
  return new Promise((resolve, reject) => {
    function runTask() {
      resolve();
      // Never settles: the library would then call stop(), which could stop the next walk's service.
      return new Promise(() => {});
    }
    BackgroundActions.start(runTask, options).catch(reject);
  });
}

const createAndroidDriver = ({ appState }) => ({
  needsBatteryTip: true,
  openBatterySettings: () => Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
  canStart: appState.isActive,
  async start({ title, body, link }) {
    await waitUntilActive(appState);
    const options = { ...ANDROID_OPTIONS, taskTitle: title, taskDesc: body, linkingURI: createAppUrl(link) };
    await applyStartTimeout(startHeadlessTask(options), 'its task to run');
  },
  update: ({ title, body }) => BackgroundActions.updateNotification({ taskTitle: title, taskDesc: body }),
  stop: () => BackgroundActions.stop(),
});

// iOS has no services: location updates keep the app running, and the system shows its location indicator.
function createIosDriver({ localNotifications }) {
  const showNotification = (content) =>
    localNotifications.show({ ...content, id: IOS_NOTIFICATION_ID, isPassive: true });
  return {
    needsBatteryTip: false,
    openBatterySettings: () => Linking.openSettings(),
    canStart: () => true,
    start: showNotification,
    update: showNotification,
    stop: () => localNotifications.cancel(IOS_NOTIFICATION_ID),
  };
}

/**
 * @param {object} dependencies
 * @param {import('./appState.js').AppStateService} dependencies.appState
 * @param {import('./localNotifications.js').LocalNotifications} dependencies.localNotifications
 * @returns {ForegroundService}
 */
export function createForegroundService(dependencies) {
  const driver = Platform.select({ android: createAndroidDriver, ios: createIosDriver })(dependencies);
  // On Android, a stop during a start crashes the app, and an update during a stop orphans the notification.
  const mutex = new Mutex();
  let startContent = null;

  async function stop() {
    startContent = null;
    await driver.stop();
  }

  async function start(content) {
    try {
      await driver.start(content);
      startContent = content;
    } catch (error) {
      await stop();
      throw error;
    }
  }

  async function update(content) {
    if (startContent) await driver.update({ ...startContent, ...content });
  }

  return {
    ...driver,
    start: (content) => mutex.runExclusive(() => start(content)),
    update: (content) => mutex.runExclusive(() => update(content)),
    stop: () => mutex.runExclusive(stop),
    isRunning: () => startContent !== null,
  };
}
