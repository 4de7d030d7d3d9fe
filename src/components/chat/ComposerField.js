import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../styles/theme.js';
import Field, { getInputStyle } from '../common/Field.js';
import IconButton from '../common/IconButton.js';

const MAX_HEIGHT = 132;

/** A pill input that grows with its text, and the send button. */
function ComposerField({ ref, value, error, placeholder, isDisabled, onChange, onSend }) {
  const canSend = !isDisabled && value.trim() !== '';

  // A touch keyboard reports no `shiftKey`, so its Enter key inserts a line break.
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <Field error={value ? error : undefined}>
      <View style={styles.row}>
        <TextInput
          ref={ref}
          multiline
          aria-label="Message"
          aria-disabled={isDisabled}
          readOnly={isDisabled}
          value={value}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          onChangeText={onChange}
          onKeyPress={handleKeyPress}
          style={[getInputStyle(value && error), styles.input, isDisabled && styles.inactive]}
        />
        <IconButton
          icon="send"
          label="Send"
          color={canSend ? colors.onPrimary : colors.textSecondary}
          isDisabled={!canSend}
          onPress={onSend}
          style={canSend ? styles.sendButton : styles.inactive}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_HEIGHT,
    fieldSizing: 'content',
    paddingHorizontal: spacing.medium,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
    color: colors.textPrimary,
    outlineColor: colors.primary,
  },
  sendButton: { backgroundColor: colors.primary },
  inactive: { borderColor: colors.divider, backgroundColor: colors.neutralContainer },
});

export default ComposerField;
