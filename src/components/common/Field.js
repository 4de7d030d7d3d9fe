import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';

/** Returns the box style of a text input or picker button. */
export const getInputStyle = (error) => [styles.input, error && styles.invalid];

/** Puts `label` above a control, and its `error` or `hint` below. */
function Field({ label, hint, error, style, children }) {
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="detail" isBold>
          {label}
        </AppText>
      ) : null}
      {children}
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'error' : 'textSecondary'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.compact,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.primary,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});

export default Field;
