import { createStore } from 'zustand/vanilla';
import { openSimulatedSettings, simulatedAppState } from './simulatedAppState.js';
import { simulatorStore } from './simulatorStore.js';

/** What the strip shows: the foreground service's notification, and the others, newest first. */
export const notificationStore = createStore(() => ({ serviceNotification: null, notifications: [] }));

const timersById = new Map();
const tapListeners = new Set();

const checkPermission = async () => simulatorStore.getState().notificationPermission;

async function cancel(id) {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
  notificationStore.setState(({ notifications }) => ({
    notifications: notifications.filter((notification) => notification.id !== id),
  }));
}

async function show(notification) {
  if ((await checkPermission()) !== 'granted') return;
  cancel(notification.id);
  notificationStore.setState(({ notifications }) => ({ notifications: [notification, ...notifications] }));
}

export function tapNotification({ id, link }) {
  cancel(id);
  for (const listener of tapListeners) listener(link);
}

/** @type {import('../../../src/platform/localNotifications.js').LocalNotifications} */
export const simulatedLocalNotifications = {
  checkPermission,
  requestPermission: checkPermission,
  openSettings: openSimulatedSettings,
  show,
  cancel,
  async schedule({ delayMs, ...notification }) {
    cancel(notification.id);
    timersById.set(
      notification.id,
      setTimeout(() => show(notification), delayMs),
    );
  },
  async cancelAll() {
    await Promise.all([...timersById.keys()].map(cancel));
    notificationStore.setState({ notifications: [] });
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** @type {import('../../../src/platform/foregroundService.js').ForegroundService} */
export const simulatedForegroundService = {
  canStart: simulatedAppState.isActive,
  start: async (content) => notificationStore.setState({ serviceNotification: content }),
  update: async (content) =>
    notificationStore.setState(({ serviceNotification }) => ({
      serviceNotification: serviceNotification && { ...serviceNotification, ...content },
    })),
  stop: async () => notificationStore.setState({ serviceNotification: null }),
  isRunning: () => notificationStore.getState().serviceNotification !== null,
  needsBatteryTip: true,
  openBatterySettings: openSimulatedSettings,
};
