import { arrayRemove, collection, doc, limit, orderBy, query, setDoc, where } from 'firebase/firestore';
import { MAX_UNREAD_COUNT } from '../../functions/domain/chat.js';
import { subscribeToQuery } from './listeners.js';

const CHAT_QUERY_BUILDERS = {
  owner: (firestore, userId) =>
    query(
      collection(firestore, 'bookings'),
      where('ownerId', '==', userId),
      where('chatUpdatedAt', '!=', null),
      orderBy('chatUpdatedAt', 'desc'),
    ),
  provider: (firestore, userId) =>
    query(
      collection(firestore, 'bookings'),
      where('providerId', '==', userId),
      where('chatUpdatedAt', '!=', null),
      orderBy('chatUpdatedAt', 'desc'),
    ),
};

/** Emits the bookings that have a chat and in which the user has `role`, most recently active first. */
export const subscribeToChats = ({ firestore }, { userId, role, itemLimit }, observer) =>
  subscribeToQuery(query(CHAT_QUERY_BUILDERS[role](firestore, userId), limit(itemLimit)), observer);

/** Emits the read states that have unread messages; the `id` of each is its bookingId. */
export const subscribeToUnreadChats = ({ firestore }, { userId }, observer) =>
  subscribeToQuery(
    query(
      collection(firestore, `users/${userId}/chatReadStates`),
      where('unreadMessageIds', '!=', []),
      limit(MAX_UNREAD_COUNT),
    ),
    observer,
  );

/**
 * Marks `messageIds` as read, and keeps the server from counting a message sent up to `lastReadAt`.
 * Offline, the write applies locally and stays pending until the connection returns.
 */
export const markChatRead = ({ firestore }, { userId, bookingId, role, lastReadAt, messageIds }) =>
  setDoc(
    doc(firestore, 'users', userId, 'chatReadStates', bookingId),
    { role, lastReadAt, unreadMessageIds: arrayRemove(...messageIds) },
    { merge: true },
  );
