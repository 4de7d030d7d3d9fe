import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/**
 * @typedef {object} LocalNotification
 * @property {string} id It replaces a visible or scheduled notification with the same id.
 * @property {string} title
 * @property {string} body
 * @property {string} link The app path that a tap opens.
 * @property {boolean} [isPassive] iOS only: listed without a banner, a sound or waking the screen.
 */

/**
 * @typedef {object} LocalNotifications
 * @property {() => Promise<'granted' | 'undetermined' | 'denied'>} checkPermission `undetermined` means that
 *   a request can still show the system prompt. A blocked Android channel counts as `denied`: it would hide
 *   the foreground service's notification or the tracking warnings.
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {(notification: LocalNotification) => Promise<void>} show
 * @property {(notification: LocalNotification & { delayMs: number }) => Promise<void>} schedule The system
 *   shows it even if the process has died. Android's alarms are inexact, so it can be late.
 * @property {(id: string) => Promise<void>} cancel Removes a visible or scheduled notification.
 * @property {() => Promise<void>} cancelAll
 * @property {() => Promise<void>} openSettings Opens the system page on which notifications can be allowed.
 * @property {(listener: (link: string) => void) => () => void} subscribeToTaps Also reports, once, the tap
 *   that launched the app. Returns the unsubscribe function.
 */

const CHANNEL_ID = 'updates';
const CHANNEL = { name: 'Bookings, messages and walks', importance: Notifications.AndroidImportance.HIGH };

async function createChannel() {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
}

async function hasBlockedChannel() {
  const channels = Platform.OS === 'android' ? await Notifications.getNotificationChannelsAsync() : [];
  return channels.some(({ importance }) => importance === Notifications.AndroidImportance.NONE);
}

async function checkPermission() {
  // Android 13 reports status `denied` before the first request, so only canAskAgain is reliable.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await hasBlockedChannel()) ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel();
  await Notifications.requestPermissionsAsync();
  return (await checkPermission()) === 'granted' ? 'granted' : 'denied';
}

async function postNotification({ id, title, body, link, isPassive = false }, trigger) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { link },
      sound: !isPassive,
      interruptionLevel: isPassive ? 'passive' : 'active',
    },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

async function show(notification) {
  await Notifications.cancelScheduledNotificationAsync(notification.id);
  await postNotification(notification);
}

async function schedule({ delayMs, ...notification }) {
  await Notifications.dismissNotificationAsync(notification.id);
  await postNotification(notification, {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    // iOS rejects an interval of 0, and Android truncates it to whole seconds.
    seconds: Math.max(1, Math.ceil(delayMs / 1000)),
  });
}

async function cancel(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function cancelAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener) {
  function handleResponse({ notification }) {
    // The library keeps the last response, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    const link = notification.request.content.data?.link;
    if (link) listener(link);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** @returns {LocalNotifications} */
export function createLocalNotifications() {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = request.content.interruptionLevel !== 'passive';
      return {
        shouldShowList: true,
        shouldShowBanner: isAlert,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });
  return {
    checkPermission,
    requestPermission,
    show,
    schedule,
    cancel,
    cancelAll,
    subscribeToTaps,
    openSettings: () => Linking.openSettings(),
  };
}
