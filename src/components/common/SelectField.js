import { useRef } from 'react';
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
          options={options.map((option) =>
            option === selectedOption ? { ...option, onLayout: scrollToOption } : option,
          )}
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

export default SelectField;
