import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button.js';
import CountBadge from '../../components/common/CountBadge.js';
import IconButton from '../../components/common/IconButton.js';
import { useUnreadMessageIds } from '../../hooks/useUnreadMessages.js';
import { colors } from '../../styles/theme.js';

/** Opens the chat of `booking`; renders nothing if it was never accepted. `isCompact` shows only the icon. */
function ChatButton({ booking, isCompact }) {
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageIds(booking.id).length;
  if (!booking.acceptedAt) return null;

  const buttonProps = {
    icon: 'message-text',
    label: 'Chat',
    'aria-label': unreadCount > 0 ? `Chat, ${unreadCount} unread` : 'Chat',
    onPress: () => navigation.navigate('Chat', { bookingId: booking.id }, { pop: true }),
  };
  return (
    <View>
      {isCompact ? (
        <IconButton {...buttonProps} style={styles.compactButton} />
      ) : (
        <Button {...buttonProps} variant="outlined" />
      )}
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compactButton: { borderWidth: 1, borderColor: colors.primary },
  badge: { position: 'absolute', top: -6, right: -6, pointerEvents: 'none' },
});

export default ChatButton;
