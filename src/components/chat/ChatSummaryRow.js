import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';
import { getPartyRole } from '../../../functions/domain/transitions.js';
import { useUnreadMessageIds } from '../../hooks/useUnreadMessages.js';
import { spacing } from '../../styles/theme.js';
import { getOtherParty } from '../../utils/bookingLabels.js';
import { formatBookingSubject } from '../../utils/bookingSubject.js';
import { formatDay, formatTime } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Card from '../common/Card.js';
import CountBadge from '../common/CountBadge.js';

const formatSentAt = (sentAt) => (isToday(sentAt) ? formatTime(sentAt) : formatDay(sentAt));

function formatPreview(lastMessage, userId) {
  if (!lastMessage) return 'No messages';
  return lastMessage.senderId === userId ? `You: ${lastMessage.text}` : lastMessage.text;
}

function ChatSummaryRow({ booking, userId, onPress }) {
  const unreadCount = useUnreadMessageIds(booking.id).length;
  const isUnread = unreadCount > 0;
  const { name, photoUrl } = getOtherParty(booking, getPartyRole(booking, userId));
  const subject = formatBookingSubject(booking);
  const preview = formatPreview(booking.lastMessage, userId);
  const label = [name, isUnread && `${unreadCount} unread`, preview, subject].filter(Boolean).join(', ');
  return (
    <Card aria-label={label} style={styles.card} onPress={onPress}>
      <Avatar name={name} photoUrl={photoUrl} />
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText isBold numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          {booking.lastMessage && (
            <AppText variant="caption" color="textSecondary">
              {formatSentAt(booking.lastMessage.sentAt)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText
            variant="detail"
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            isBold={isUnread}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {subject}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.compact },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1, textAlign: 'left' },
});

export default ChatSummaryRow;
