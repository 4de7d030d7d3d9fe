import { createContext, useContext } from 'react';

/** Holds the signed-in user's message `outbox`, and the `readStates` of the chats with unread messages. */
export const ChatContext = createContext({ outbox: null, readStates: [] });

export const useChatContext = () => useContext(ChatContext);
