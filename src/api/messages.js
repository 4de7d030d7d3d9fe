import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc } from 'firebase/firestore';
import { subscribeToQuery } from './listeners.js';
import { applyTimeout, fetchDocument } from './requests.js';

/** Emits the newest `itemLimit` messages, newest first. `sentAt` is null while a write is unacknowledged. */
export const subscribeToMessages = ({ firestore }, { bookingId, itemLimit }, observer) =>
  subscribeToQuery(
    query(
      collection(firestore, `bookings/${bookingId}/messages`),
      orderBy('sentAt', 'desc'),
      limit(itemLimit),
    ),
    observer,
  );

/** The rules refuse a second write to the same `id`, so a refused message that is stored counts as sent. */
export async function sendMessage({ firestore }, { id, bookingId, senderId, text }) {
  const reference = doc(firestore, 'bookings', bookingId, 'messages', id);
  try {
    await applyTimeout(setDoc(reference, { bookingId, senderId, text, sentAt: serverTimestamp() }));
  } catch (error) {
    if (error.code !== 'permission-denied' || !(await fetchDocument(reference))) throw error;
  }
}
