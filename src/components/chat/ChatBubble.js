import { StyleSheet, View } from 'react-native';
import { colors, shadow, spacing } from '../../styles/theme.js';
import { formatTime } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import IconText from '../common/IconText.js';

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 4;

function ChatBubble({ message: { id, text, sentAt, status }, isOwn, otherName, onRetry, onDiscard }) {
  const isUnsent = status === 'failed' || status === 'refused';
  const footnote = sentAt ? formatTime(sentAt) : 'Sending…';
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <View
        accessible
        role="article"
        aria-label={`${isOwn ? 'You' : otherName}: ${text}, ${isUnsent ? 'Not sent' : footnote}`}
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
      >
        <AppText selectable color={isOwn ? 'onPrimary' : 'textPrimary'}>
          {text}
        </AppText>
        {!isUnsent && (
          <AppText variant="caption" color={isOwn ? 'onPrimary' : 'textSecondary'} style={styles.footnote}>
            {footnote}
          </AppText>
        )}
      </View>
      {isUnsent && (
        <View role="alert" style={styles.failure}>
          <IconText icon="alert-circle" iconColor={colors.error} color="error">
            Not sent
          </IconText>
          {status === 'failed' ? (
            <Button label="Retry" variant="text" onPress={onRetry} />
          ) : (
            <Button label="Delete" variant="dangerText" onPress={() => onDiscard(id)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.medium, paddingBottom: spacing.small },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: BUBBLE_RADIUS,
  },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  otherBubble: { ...shadow, borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.surface },
  footnote: { alignSelf: 'flex-end' },
  failure: { flexDirection: 'row', alignItems: 'center' },
});

export default ChatBubble;
