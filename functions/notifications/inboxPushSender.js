import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';

const RETENTION_DAYS = 30;

/**
 * @typedef {object} PushSender
 * @property {(userId: string, notification: { id: string, createdAt: Date }) => Promise<void>} send Sending
 *   the same `notification.id` again has no effect. sendNotification lists the other fields.
 */

/** Returns the PushSender that writes to `users/{userId}/notifications`, which has a TTL policy on `expiresAt`. */
export function createInboxPushSender(db) {
  return {
    async send(userId, { id, ...notification }) {
      const expiresAt = addDays(notification.createdAt, RETENTION_DAYS);
      try {
        await db
          .doc(`users/${userId}/notifications/${id}`)
          .create({ ...notification, expiresAt, readAt: null });
      } catch (error) {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }
    },
  };
}
