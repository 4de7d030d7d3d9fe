import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const STATE_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

/** A selectable tile; `role` is 'radio' or 'checkbox'. A compact tile shares its row with others. */
function ChoiceTile({
  role = 'radio',
  label,
  description,
  icon,
  leading,
  isSelected,
  isCompact,
  style,
  ...touchableProps
}) {
  const stateIcon = STATE_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isCompact && styles.compactTile, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={24} color={colors.primary} /> : leading}
      <View style={isCompact ? styles.compactText : styles.text}>
        <AppText variant={isCompact ? 'detail' : 'body'} isBold={isCompact} isCentered={isCompact}>
          {label}
        </AppText>
        {description ? (
          <AppText variant={isCompact ? 'caption' : 'detail'} color="textSecondary" isCentered={isCompact}>
            {description}
          </AppText>
        ) : null}
      </View>
      {(isSelected || !isCompact) && (
        <View style={isCompact && styles.cornerIcon}>
          <Icon
            name={stateIcon}
            size={isCompact ? 14 : 24}
            color={isSelected ? colors.primary : colors.outline}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactTile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    flexDirection: 'column',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.successContainer },
  text: { flex: 1 },
  compactText: { maxWidth: '100%' },
  cornerIcon: { position: 'absolute', top: 1, right: 1 },
});

export default ChoiceTile;
