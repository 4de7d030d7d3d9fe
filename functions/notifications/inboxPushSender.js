import { GrpcStatus } from 'firebase-admin/firestore';

/**
 * @typedef {object} PushSender
 * @property {(userId: string, notification: { id: string }) => Promise<void>} send Sending the same
 *   `notification.id` again has no effect.
 */

/** Returns the PushSender that writes to `users/{userId}/notifications`. */
export function createInboxPushSender(db) {
  return {
    async send(userId, { id, ...notification }) {
      try {
        await db.doc(`users/${userId}/notifications/${id}`).create({ ...notification, readAt: null });
      } catch (error) {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }
    },
  };
}
