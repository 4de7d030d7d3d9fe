import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import ChoiceTile from './ChoiceTile.js';
import Field from './Field.js';

/** Tiles for `options` of `{ value, ...ChoiceTile props }`. With `isMultiple`, `value` is an array. */
function ChoiceField({ label, hint, error, options, value, isMultiple, isCompact, onChange }) {
  const isSelected = (optionValue) => (isMultiple ? value.includes(optionValue) : value === optionValue);

  function handlePress(optionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (isSelected(optionValue)) onChange(value.filter((entry) => entry !== optionValue));
    else onChange([...value, optionValue]);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={[styles.tiles, isCompact && styles.row]}
      >
        {options.map(({ value: optionValue, ...tileProps }) => (
          <ChoiceTile
            key={optionValue}
            role={isMultiple ? 'checkbox' : 'radio'}
            isCompact={isCompact}
            isSelected={isSelected(optionValue)}
            onPress={() => handlePress(optionValue)}
            {...tileProps}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.small },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default ChoiceField;
