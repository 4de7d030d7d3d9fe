import { useEffect, useMemo } from 'react';
import { subscribeToUnreadChats } from '../../api/chats.js';
import { sendMessage } from '../../api/messages.js';
import { ChatContext } from '../../context/ChatContext.js';
import { createMessageOutbox } from '../../context/messageOutbox.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSubscription } from '../../hooks/useSubscription.js';

/** Runs the outbox of `userId` and the one listener behind every unread badge. A null `userId` runs neither. */
function ChatProvider({ userId, children }) {
  const { backend, connectivity, storage } = useServices();
  const { data: readStates } = useSubscription(subscribeToUnreadChats, userId && { userId });
  const outbox = useMemo(
    () =>
      userId &&
      createMessageOutbox({
        userId,
        storage,
        connectivity,
        sendMessage: (entry) => sendMessage(backend, entry),
      }),
    [backend, connectivity, storage, userId],
  );
  useEffect(() => outbox?.start(), [outbox]);

  const value = useMemo(() => ({ outbox, readStates: readStates ?? [] }), [outbox, readStates]);
  return <ChatContext value={value}>{children}</ChatContext>;
}

export default ChatProvider;
