import { formatDateKey } from '../../utils/dateFormat.js';
import Button from '../common/Button.js';
import PickerField from '../common/PickerField.js';
import MonthCalendar from './MonthCalendar.js';

/** Picks a date key from a MonthCalendar, whose props it takes. An optional date can be reset to null. */
function DateField({ label, isOptional, onChange, ...calendarProps }) {
  const { value } = calendarProps;

  function renderCalendar(closeDialog) {
    function handleSelect(dateKey) {
      closeDialog();
      onChange(dateKey);
    }

    return (
      <>
        <MonthCalendar onSelect={handleSelect} {...calendarProps} />
        {isOptional && value && <Button label="Any date" variant="text" onPress={() => handleSelect(null)} />}
      </>
    );
  }

  return (
    <PickerField
      label={label}
      valueText={value && formatDateKey(value)}
      placeholder="Any date"
      icon="calendar-blank-outline"
      hasWideContent
    >
      {renderCalendar}
    </PickerField>
  );
}

export default DateField;
