import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import CountBadge from '../common/CountBadge.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** `items` are `{ key, label, icon, count, isSelected, touchableProps }`. */
function BottomBar({ items }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {items.map(({ key, label, icon, count, isSelected, touchableProps }) => (
        <Touchable key={key} style={styles.item} {...touchableProps}>
          <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
            <Icon name={icon} size={24} color={isSelected ? colors.primary : colors.onPrimary} />
            <CountBadge count={count} style={styles.badge} />
          </View>
          <AppText
            variant="caption"
            color="onPrimary"
            isBold={isSelected}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.primary },
  item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.small },
  iconPill: { paddingHorizontal: spacing.medium, paddingVertical: 3, borderRadius: radii.pill },
  selectedPill: { backgroundColor: colors.successContainer },
  badge: { position: 'absolute', top: -4, right: 2 },
});

export default BottomBar;
