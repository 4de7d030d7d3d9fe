import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import CountBadge from './CountBadge.js';
import Touchable from './Touchable.js';

/** Equal outlined buttons for `options` of `{ value, label, count }`; the selected one is filled. */
function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="detail" isBold color={isSelected ? 'onPrimary' : 'primary'}>
              {option.label}
            </AppText>
            <CountBadge count={option.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
});

export default SegmentedControl;
