/**
 * Returns each message once, oldest first, with `status`: 'sent', or that of its outbox entry.
 * @param {object[]} listenerMessages Newest first; `sentAt` is null while the write is unacknowledged.
 * @param {object[]} outboxEntries Oldest first.
 */
export function mergeMessages(listenerMessages, outboxEntries) {
  const messagesById = new Map();
  for (const message of [...listenerMessages].reverse()) {
    messagesById.set(message.id, { ...message, status: message.sentAt ? 'sent' : 'sending' });
  }
  for (const entry of outboxEntries) {
    if (!messagesById.get(entry.id)?.sentAt) messagesById.set(entry.id, { ...entry, sentAt: null });
  }
  return [...messagesById.values()];
}
