import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { getPartyRole } from '../../../functions/domain/transitions.js';
import BookingLinkBar from '../../components/chat/BookingLinkBar.js';
import ChatThread from '../../components/chat/ChatThread.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import EmptyState from '../../components/common/EmptyState.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useChatContext } from '../../context/ChatContext.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useMarkChatRead } from '../../hooks/useMarkChatRead.js';
import { getOtherParty } from '../../utils/bookingLabels.js';
import NotificationPrompt from '../account/NotificationPrompt.js';
import ChatComposer from './ChatComposer.js';

function ChatContent({ booking, messagesResult }) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const { outbox } = useChatContext();
  const otherName = getOtherParty(booking, getPartyRole(booking, userId)).name;
  useMarkChatRead(booking, messagesResult.data);
  useLayoutEffect(() => navigation.setOptions({ title: otherName }), [navigation, otherName]);

  const renderMessages = (messages) =>
    messages.length > 0 ? (
      <ChatThread
        messages={messages}
        userId={userId}
        otherName={otherName}
        isLoadingMore={messagesResult.isLoadingMore}
        onLoadMore={messagesResult.loadMore}
        onRetry={outbox.retryFailedEntries}
        onDiscard={outbox.removeEntry}
      />
    ) : (
      <ScrollScreen>
        <NotificationPrompt message="Hear as soon as there’s a reply." />
        <EmptyState
          icon="message-text-outline"
          title="No messages"
          message="Only the two of you can read this chat."
        />
      </ScrollScreen>
    );

  return (
    <>
      <BookingLinkBar
        booking={booking}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id }, { pop: true })}
      />
      <AsyncContent result={messagesResult}>{renderMessages}</AsyncContent>
      <ChatComposer booking={booking} />
    </>
  );
}

export default ChatContent;
