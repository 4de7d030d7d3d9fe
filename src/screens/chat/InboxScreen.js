import { subscribeToChats } from '../../api/chats.js';
import ChatSummaryRow from '../../components/chat/ChatSummaryRow.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import ActiveRoleToggle from '../navigation/ActiveRoleToggle.js';

const EMPTY_MESSAGES = {
  owner: 'You can chat with a provider once they accept your booking.',
  provider: 'You can chat with an owner once you accept their request.',
};

function InboxScreen({ navigation }) {
  const { id: userId, isProvider } = useCurrentUser();
  const isWide = useIsWide();
  // The tab stays mounted under the verifier role, which has no chats of its own.
  const role = useActiveRole().activeRole === 'provider' ? 'provider' : 'owner';
  const result = usePagedSubscription(subscribeToChats, { userId, role });
  return (
    <PagedList
      result={result}
      header={isProvider && !isWide && <ActiveRoleToggle />}
      renderItem={(booking) => (
        <ChatSummaryRow
          booking={booking}
          userId={userId}
          onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="message-text-outline"
          title="No messages yet"
          message={EMPTY_MESSAGES[role]}
          actionLabel="View bookings"
          onAction={() => navigation.navigate('Home')}
        />
      }
    />
  );
}

export default InboxScreen;
