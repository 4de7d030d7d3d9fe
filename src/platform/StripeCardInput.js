import { CardField } from '@stripe/stripe-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, typography } from '../styles/theme.js';

const CARD_STYLE = {
  backgroundColor: colors.surface,
  borderColor: colors.outline,
  borderWidth: 1,
  borderRadius: radii.button,
  cursorColor: colors.primary,
  fontSize: typography.body.fontSize,
  placeholderColor: colors.textSecondary,
  textColor: colors.textPrimary,
  textErrorColor: colors.error,
};

function StripeCardInput({ onChange }) {
  return (
    <CardField
      accessibilityLabel="Card details"
      cardStyle={CARD_STYLE}
      style={styles.field}
      onCardChange={({ complete }) => onChange(complete)}
    />
  );
}

const styles = StyleSheet.create({
  field: { height: sizes.input },
});

export default StripeCardInput;
