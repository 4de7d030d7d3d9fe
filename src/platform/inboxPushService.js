import { markNotificationsRead, subscribeToUnreadNotifications } from '../api/notifications.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';

/**
 * Receives the signed-in user's pushes.
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Resolves to the token that addresses this user's pushes.
 * @property {(callback: (message: { type, title, body, link }) => boolean | void) => () => void} onMessage
 *   Calls `callback` once per push, then shows the push as a notification unless `callback` returned false.
 *   A notification replaces an earlier one with the same `link`. Returns the function that unsubscribes.
 * @property {(link: string) => Promise<void>} dismiss Removes the notification that opens `link`.
 */

const getNotificationId = (link) => `push:${link}`;
const logDeliveryError = createErrorLogger('Push delivery');

/** @returns {PushService} The counterpart of the functions' inbox PushSender. It works while the app runs. */
export function createInboxPushService({ backend, localNotifications }) {
  const getUserId = () => backend.auth.currentUser.uid;

  async function deliverMessages(userId, messages, callback) {
    const shownMessages = messages.filter((message) => callback(message) !== false);
    const newestByLink = new Map(shownMessages.map((message) => [message.link, message]));
    await Promise.all(
      [...newestByLink.values()].map(({ title, body, link }) =>
        localNotifications.show({ id: getNotificationId(link), title, body, link }).catch(logDeliveryError),
      ),
    );
    await markNotificationsRead(
      backend,
      userId,
      messages.map(({ id }) => id),
    );
  }

  function onMessage(callback) {
    const userId = getUserId();
    // A message stays in the query until it is marked, and returns to it if that write is refused.
    const receivedIds = new Set();

    function handleData(messages) {
      const newMessages = messages.filter(({ id }) => !receivedIds.has(id));
      for (const { id } of newMessages) receivedIds.add(id);
      if (newMessages.length > 0) deliverMessages(userId, newMessages, callback).catch(logDeliveryError);
    }

    return subscribeToUnreadNotifications(
      backend,
      { userId },
      { onData: handleData, onError: logDeliveryError },
    );
  }

  return {
    register: async () => `inbox:${getUserId()}`,
    onMessage,
    dismiss: (link) => localNotifications.cancel(getNotificationId(link)),
  };
}
