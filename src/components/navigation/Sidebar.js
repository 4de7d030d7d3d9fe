import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import CountBadge from '../common/CountBadge.js';
import Icon from '../common/Icon.js';
import Logo from '../common/Logo.js';
import Touchable from '../common/Touchable.js';

/** The wide-window form of BottomBar, with the same `items`. */
function Sidebar({ items, roleToggle }) {
  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <View style={styles.brand}>
        <Logo size={40} />
        <AppText variant="title" color="primary">
          Amblepaw
        </AppText>
      </View>
      {roleToggle}
      <View role="tablist" aria-label="Main" style={styles.items}>
        {items.map(({ key, label, icon, count, isSelected, touchableProps }) => (
          <Touchable key={key} style={[styles.item, isSelected && styles.selected]} {...touchableProps}>
            <Icon name={icon} size={24} color={colors.primary} />
            <AppText isBold={isSelected} style={styles.label}>
              {label}
            </AppText>
            <CountBadge count={count} />
          </Touchable>
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: sizes.sidebar,
    gap: spacing.large,
    padding: spacing.medium,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  items: { gap: spacing.tiny },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    padding: spacing.compact,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.successContainer },
  label: { flex: 1 },
});

export default Sidebar;
