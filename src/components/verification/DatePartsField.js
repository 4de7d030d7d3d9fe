import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import { formatShortMonth } from '../../utils/dateFormat.js';
import Field from '../common/Field.js';
import SelectField from '../common/SelectField.js';

function listOptions(first, last, formatLabel = String) {
  return Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => {
    const number = first + index * Math.sign(last - first);
    return { value: String(number).padStart(2, '0'), label: formatLabel(number) };
  });
}

/**
 * Picks a date that is years away, where a calendar would take many taps. `value` is a date key whose parts
 * are empty until they are chosen. Years are listed from `firstYear` to `lastYear`, in either direction.
 */
function DatePartsField({ label, hint, error, value, firstYear, lastYear, onChange }) {
  const [year = '', month = '', day = ''] = value.split('-');
  const parts = { year, month, day };

  function renderPart(partName, placeholder, options) {
    return (
      <SelectField
        isCompact
        title={`${label}, ${partName}`}
        placeholder={placeholder}
        options={options}
        value={parts[partName]}
        style={styles[partName]}
        onChange={(part) => onChange(Object.values({ ...parts, [partName]: part }).join('-'))}
      />
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        {renderPart('month', 'Month', listOptions(1, 12, formatShortMonth))}
        {renderPart('day', 'Day', listOptions(1, 31))}
        {renderPart('year', 'Year', listOptions(firstYear, lastYear))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  month: { flexGrow: 1, minWidth: '35%' },
  day: { flexGrow: 1, minWidth: '27%' },
  year: { flexGrow: 1, minWidth: '32%' },
});

export default DatePartsField;
