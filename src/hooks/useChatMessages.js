import { useMemo } from 'react';
import { useStore } from 'zustand';
import { subscribeToMessages } from '../api/messages.js';
import { useChatContext } from '../context/ChatContext.js';
import { mergeMessages } from '../utils/mergeMessages.js';
import { usePagedSubscription } from './usePagedSubscription.js';

const PAGE_SIZE = 40;

/** Returns a paged result whose `data` is the chat's stored and unsent messages, oldest first. */
export function useChatMessages(bookingId) {
  const result = usePagedSubscription(subscribeToMessages, { bookingId }, PAGE_SIZE);
  const entries = useStore(useChatContext().outbox.store, (state) => state.entries);
  const data = useMemo(() => {
    const unsentEntries = entries.filter((entry) => entry.bookingId === bookingId);
    // What the user has written stays visible even if the history cannot load.
    const isAvailable = result.data || (result.error && unsentEntries.length > 0);
    return isAvailable ? mergeMessages(result.data ?? [], unsentEntries) : undefined;
  }, [bookingId, entries, result.data, result.error]);
  return { ...result, data };
}
