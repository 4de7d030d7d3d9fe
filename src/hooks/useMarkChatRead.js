import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { MAX_UNREAD_COUNT } from '../../functions/domain/chat.js';
import { getChatPath } from '../../functions/domain/links.js';
import { getPartyRole } from '../../functions/domain/transitions.js';
import { markChatRead } from '../api/chats.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useServices } from '../context/ServicesContext.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { useIsAppActive } from './useIsAppActive.js';
import { useUnreadMessageIds } from './useUnreadMessages.js';

// The badge stays until the chat is next opened.
const logReadStateError = createErrorLogger('Marking the chat as read');

/** While the chat of `booking` is on screen, marks its `messages` as read and removes its notification. */
export function useMarkChatRead(booking, messages) {
  const { backend, push } = useServices();
  const userId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const bookingId = booking.id;
  const role = getPartyRole(booking, userId);
  const unreadIds = useUnreadMessageIds(bookingId);
  const markedIdsRef = useRef(new Set());

  useEffect(() => {
    if (isVisible) push.dismiss(getChatPath(bookingId)).catch(logReadStateError);
  }, [bookingId, isVisible, push]);

  useEffect(() => {
    const received = (messages ?? []).filter(({ senderId }) => senderId !== userId).slice(-MAX_UNREAD_COUNT);
    const newest = received.at(-1);
    const markedIds = markedIdsRef.current;
    if (!isVisible || !newest || [newest.id, ...unreadIds].every((id) => markedIds.has(id))) return;
    // The shown messages are included because the server may be adding them to unreadMessageIds right now.
    const messageIds = [...unreadIds, ...received.map(({ id }) => id)].filter((id) => !markedIds.has(id));
    for (const id of messageIds) markedIds.add(id);
    markChatRead(backend, { userId, bookingId, role, lastReadAt: newest.sentAt, messageIds }).catch(
      logReadStateError,
    );
  }, [backend, bookingId, isVisible, messages, role, unreadIds, userId]);
}
