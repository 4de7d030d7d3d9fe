import { isActiveUser } from '../domain/accounts.js';
import { MAX_UNREAD_COUNT } from '../domain/chat.js';
import { getChatPath } from '../domain/links.js';
import { defineCreateTrigger } from '../middleware/definitions.js';
import { getDocument, getDocuments } from '../middleware/documents.js';
import { sendNotification } from '../notifications/sendNotification.js';
import { createPreview } from './createPreview.js';

const getDelivery = (booking, senderId) =>
  senderId === booking.ownerId
    ? { senderName: booking.ownerName, recipientId: booking.providerId, role: 'provider' }
    : { senderName: booking.providerName, recipientId: booking.ownerId, role: 'owner' };

/** Updates the booking's preview and the recipient's read state. Returns the delivery if a push is due. */
function recordMessage({ db }, { id, bookingId, senderId, text, sentAt }) {
  const bookingReference = db.doc(`bookings/${bookingId}`);
  return db.runTransaction(async (transaction) => {
    const booking = await getDocument(bookingReference, transaction);
    if (!booking) return null;
    const delivery = getDelivery(booking, senderId);
    const recipientReference = db.doc(`users/${delivery.recipientId}`);
    const stateReference = recipientReference.collection('chatReadStates').doc(bookingId);
    const paths = [`users/${senderId}`, recipientReference.path, stateReference.path];
    const [sender, recipient, readState] = await getDocuments(db, paths, transaction);
    // A late event must not restore what account deletion has removed.
    if (!isActiveUser(sender)) return null;

    if (!booking.lastMessage || sentAt > booking.lastMessage.sentAt) {
      transaction.update(bookingReference, {
        chatUpdatedAt: sentAt,
        lastMessage: { senderId, text, sentAt },
      });
    }
    const { lastReadAt = null, unreadMessageIds = [] } = readState ?? {};
    if (!isActiveUser(recipient) || (lastReadAt && sentAt <= lastReadAt)) return null;
    if (unreadMessageIds.length < MAX_UNREAD_COUNT && !unreadMessageIds.includes(id)) {
      transaction.set(stateReference, {
        role: delivery.role,
        lastReadAt,
        unreadMessageIds: [...unreadMessageIds, id],
      });
    }
    return delivery;
  });
}

/** Events may repeat and arrive in any order; the result is the same. */
export const processMessage = defineCreateTrigger({
  document: 'bookings/{bookingId}/messages/{messageId}',
  options: { retry: true },
  async handler(context, { params: { bookingId }, data: message }) {
    const preview = createPreview(message.text);
    const delivery = await recordMessage(context, { ...message, bookingId, text: preview });
    if (!delivery) return;
    await sendNotification(context, delivery.recipientId, {
      id: `${bookingId}-message-${message.id}`,
      type: 'message',
      title: delivery.senderName,
      body: preview,
      link: getChatPath(bookingId),
      bookingId,
    });
  },
});
