import { isActiveUser } from '../domain/accounts.js';
import { getDocument } from '../middleware/documents.js';

/**
 * Sends one push, unless the recipient has opted out or is deleted. Never rejects: a failed send is logged.
 * @param {string} userId The recipient.
 * @param {object} notification
 * @param {string} notification.id Stable per event, so that a retry notifies once.
 * @param {string} notification.type
 * @param {string} notification.title
 * @param {string} notification.body
 * @param {string} notification.link The app path to open, from domain/links.js.
 * @param {string} [notification.bookingId] The booking whose parties or pets the text may name.
 */
export async function sendNotification(context, userId, notification) {
  try {
    const recipient = await getDocument(context.db.doc(`users/${userId}`));
    if (!isActiveUser(recipient) || !recipient.notificationsEnabled) return;
    await context.pushSender.send(userId, {
      bookingId: null,
      ...notification,
      createdAt: context.getNow(),
    });
  } catch (error) {
    context.logger.error('pushSender.send failed', { notificationId: notification.id, cause: error.message });
  }
}
