import { useChatContext } from '../context/ChatContext.js';

const NO_MESSAGE_IDS = [];

export const useUnreadMessageIds = (bookingId) =>
  useChatContext().readStates.find(({ id }) => id === bookingId)?.unreadMessageIds ?? NO_MESSAGE_IDS;

/** Returns the number of unread messages that the user has as `owner` and as `provider`. */
export function useUnreadCounts() {
  const counts = { owner: 0, provider: 0 };
  for (const { role, unreadMessageIds } of useChatContext().readStates)
    counts[role] += unreadMessageIds.length;
  return counts;
}
