import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { subscribeToQuery } from './listeners.js';

const BATCH_SIZE = 100;

/** Emits the oldest notifications that no device has received yet. */
export const subscribeToUnreadNotifications = ({ firestore }, { userId }, observer) =>
  subscribeToQuery(
    query(
      collection(firestore, `users/${userId}/notifications`),
      where('readAt', '==', null),
      orderBy('createdAt', 'asc'),
      limit(BATCH_SIZE),
    ),
    observer,
  );

/** Offline, the write applies locally and stays pending until the connection returns. */
export function markNotificationsRead({ firestore }, userId, notificationIds) {
  const batch = writeBatch(firestore);
  for (const id of notificationIds) {
    batch.update(doc(firestore, 'users', userId, 'notifications', id), { readAt: serverTimestamp() });
  }
  return batch.commit();
}
