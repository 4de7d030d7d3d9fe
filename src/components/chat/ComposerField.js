import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../styles/theme.js';
import Field, { getInputStyle } from '../common/Field.js';
import IconButton from '../common/IconButton.js';

const MAX_HEIGHT = 132;

/** A pill input that grows with its text, and the send button. */
function ComposerField({ ref, value, error, placeholder, isDisabled, onChange, onSend }) {
  const [contentHeight, setContentHeight] = useState(0);
  const canSend = !isDisabled && value.trim() !== '';
  const minHeight = Math.max(sizes.touchTarget, value ? Math.min(contentHeight, MAX_HEIGHT) : 0);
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
          onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
          style={[
            getInputStyle(value && error),
            styles.input,
            { height: minHeight },
            isDisabled && styles.inactive,
          ]}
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
