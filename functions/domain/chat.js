/** A badge shows "99+" from 100 on, so neither more ids per chat nor more unread chats are needed. */
export const MAX_UNREAD_COUNT = 100;
