import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Spinner from './Spinner.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  filled: { color: colors.onPrimary, backgroundColor: colors.primary },
  outlined: { color: colors.primary, backgroundColor: colors.surface, borderColor: colors.primary },
  text: { color: colors.primary },
  danger: { color: colors.onPrimary, backgroundColor: colors.error },
  dangerText: { color: colors.error },
};
const DISABLED_VARIANT = { color: colors.textSecondary, backgroundColor: colors.neutralContainer };

function Button({
  label,
  icon,
  variant = 'filled',
  isLoading = false,
  isDisabled,
  style,
  ...touchableProps
}) {
  const { color, ...containerColors } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, containerColors, style]}
      {...touchableProps}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText isBold isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
});

export default Button;
