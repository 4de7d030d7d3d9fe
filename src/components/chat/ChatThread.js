import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../styles/theme.js';
import { formatDay } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Spinner from '../common/Spinner.js';
import ChatBubble from './ChatBubble.js';

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const getMessageKey = (message) => message.id;

const markDayStarts = (messages) =>
  messages.map((message, index) => ({
    ...message,
    isDayStart: Boolean(message.sentAt) && !isSameDay(message.sentAt, messages[index - 1]?.sentAt),
  }));

/** Shows one or more `messages`, oldest first, from the bottom. `bubbleProps` go to each ChatBubble. */
function ChatThread({ messages, userId, isLoadingMore, onLoadMore, ...bubbleProps }) {
  const listRef = useRef(null);
  const items = useMemo(() => markDayStarts(messages), [messages]);
  const newest = messages.at(-1);
  const unsentId = newest.sentAt ? null : newest.id;

  // Sending returns to the bottom from anywhere; receiving only does so from near it.
  useEffect(() => {
    if (unsentId) listRef.current.scrollToEnd({ animated: false });
  }, [unsentId]);

  const renderItem = ({ item }) => (
    <>
      {item.isDayStart && (
        <AppText variant="caption" color="textSecondary" isBold isCentered style={styles.day}>
          {formatDay(item.sentAt)}
        </AppText>
      )}
      <ChatBubble message={item} isOwn={item.senderId === userId} {...bubbleProps} />
    </>
  );

  return (
    <View style={styles.thread}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getMessageKey}
        renderItem={renderItem}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onStartReached={onLoadMore}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {isLoadingMore && <Spinner style={styles.spinner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { ...contentColumn, flex: 1 },
  day: { paddingVertical: spacing.compact },
  spinner: { position: 'absolute', top: spacing.small, alignSelf: 'center' },
});

export default ChatThread;
