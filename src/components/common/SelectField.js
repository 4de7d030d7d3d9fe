import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme.js';
import ChoiceField from './ChoiceField.js';
import PickerField from './PickerField.js';

/** Picks one of `options`, each `{ value, label }`, in a dialog. `isCompact` shows them as a grid. */
function SelectField({ options, value, isCompact, onChange, ...pickerProps }) {
  const scrollRef = useRef(null);
  const selectedOption = options.find((option) => option.value === value);

  function scrollToOption({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - 3 * sizes.input), animated: false });
  }

  return (
    <PickerField valueText={selectedOption?.label} scrollRef={scrollRef} {...pickerProps}>
      {(closeDialog) => (
        <ChoiceField
          options={options.map((option) => ({
            ...option,
            style: isCompact && styles.gridTile,
            onLayout: option === selectedOption ? scrollToOption : undefined,
          }))}
          value={value}
          isCompact={isCompact}
          onChange={(nextValue) => {
            closeDialog();
            onChange(nextValue);
          }}
        />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  gridTile: { flexBasis: '30%' },
});

export default SelectField;
