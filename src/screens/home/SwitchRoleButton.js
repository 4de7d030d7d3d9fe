import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText.js';
import Icon from '../../components/common/Icon.js';
import Touchable from '../../components/common/Touchable.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';

/** Switches between the owner's and the provider's Home, where no sidebar shows the role toggle. */
function SwitchRoleButton() {
  const isWide = useIsWide();
  const { isProvider } = useCurrentUser();
  const { activeRole, setActiveRole } = useActiveRole();
  const otherRole = activeRole === 'provider' ? 'owner' : 'provider';
  if (isWide || (otherRole === 'provider' && !isProvider)) return null;
  return (
    <Touchable style={styles.button} onPress={() => setActiveRole(otherRole)}>
      <Icon name="swap-horizontal" color={colors.primary} />
      <AppText variant="detail" color="primary" isBold maxFontSizeMultiplier={1.4}>
        Switch to {otherRole}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    borderRadius: radii.button,
  },
});

export default SwitchRoleButton;
