import { StyleSheet, View } from 'react-native';
import { messageSchema } from '../../../functions/domain/schemas/message.js';
import { CHAT_WINDOW_HOURS, isChatOpen } from '../../../functions/domain/timeWindows.js';
import { createDocumentId } from '../../api/requests.js';
import ComposerField from '../../components/chat/ComposerField.js';
import FormField from '../../components/common/FormField.js';
import IconText from '../../components/common/IconText.js';
import { useChatContext } from '../../context/ChatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import { colors, contentColumn, spacing } from '../../styles/theme.js';

const WINDOW_CHECK_INTERVAL_MS = 5000;
const CLOSED_REASONS = {
  requested: 'Chat opens when the booking is accepted.',
  completed: `This chat closed ${CHAT_WINDOW_HOURS} hours after the booking was completed.`,
  cancelled: 'This chat is closed because the booking was canceled.',
  declined: 'This chat is closed because the booking wasn’t accepted.',
};

/** Hands messages to the outbox while the chat window of `booking` is open. */
function ChatComposer({ booking }) {
  const { backend } = useServices();
  const { outbox } = useChatContext();
  const isOpen = isChatOpen(booking, useServerNow(WINDOW_CHECK_INTERVAL_MS));
  const form = useDraftForm({
    draftName: `message:${booking.id}`,
    schema: messageSchema,
    defaultValues: { text: '' },
    onSubmit: ({ text }) => {
      // Storage writes surround this call, so the field may already hold the start of the next message.
      const fieldText = form.getValues('text').trimStart();
      form.reset({ text: fieldText.startsWith(text) ? fieldText.slice(text.length).trimStart() : '' });
      return outbox.addEntry({ id: createDocumentId(backend), bookingId: booking.id, text });
    },
    onSuccess: () => form.getValues('text') && form.saveDraft(),
  });

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        {!isOpen && <IconText icon="lock-outline">{CLOSED_REASONS[booking.status]}</IconText>}
        <FormField
          form={form}
          name="text"
          component={ComposerField}
          placeholder={isOpen ? 'Write a message' : 'Chat is closed'}
          isDisabled={!isOpen}
          onSend={form.submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  content: { ...contentColumn, gap: spacing.small, padding: spacing.compact },
});

export default ChatComposer;
