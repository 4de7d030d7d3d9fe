import { StyleSheet, TextInput } from 'react-native';
import { colors, spacing, typography } from '../../styles/theme.js';
import Field, { getInputStyle } from './Field.js';

function TextField({ label, hint, error, value, onChange, style, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        placeholderTextColor={colors.textSecondary}
        style={[getInputStyle(error), styles.text, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: typography.body.fontSize, color: colors.textPrimary },
  multiline: { minHeight: 96, paddingVertical: spacing.compact, textAlignVertical: 'top' },
});

export default TextField;
