import { subscribeToBooking } from '../../api/bookings.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import { useChatMessages } from '../../hooks/useChatMessages.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import ChatContent from './ChatContent.js';

function ChatScreen({ route }) {
  const { bookingId } = route.params;
  const bookingResult = useSubscription(subscribeToBooking, { bookingId });
  const messagesResult = useChatMessages(bookingId);
  return (
    <AsyncContent result={bookingResult}>
      {(booking) => <ChatContent booking={booking} messagesResult={messagesResult} />}
    </AsyncContent>
  );
}

export default ChatScreen;
