import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../styles/theme.js';
import { formatDateKey } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';
import { CalendarContext } from './CalendarContext.js';

/** The `dayComponent` of react-native-calendars. */
function CalendarDay({ date, onPress }) {
  const { value, dateRange, isDateAvailable = () => true, highlightedDates } = useContext(CalendarContext);
  const dateKey = date.dateString;
  const isSelected = dateKey === value;
  const isHighlighted = dateKey >= highlightedDates?.startDate && dateKey <= highlightedDates?.endDate;
  const isDisabled = dateKey < dateRange.minDate || dateKey > dateRange.maxDate || !isDateAvailable(dateKey);
  return (
    <Touchable
      role="radio"
      aria-label={formatDateKey(dateKey)}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      style={[styles.day, isHighlighted && styles.highlighted, isSelected && styles.selected]}
      onPress={() => onPress(date)}
    >
      <AppText
        color={isSelected ? 'onPrimary' : 'textPrimary'}
        isBold={!isDisabled}
        maxFontSizeMultiplier={1.4}
        style={isDisabled && !isSelected && styles.disabledLabel}
      >
        {date.day}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  highlighted: { backgroundColor: colors.successContainer },
  selected: { backgroundColor: colors.primary },
  disabledLabel: { color: colors.outline, textDecorationLine: 'line-through' },
});

export default CalendarDay;
