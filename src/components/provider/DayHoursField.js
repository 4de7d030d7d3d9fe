import { StyleSheet, View } from 'react-native';
import { MAX_SLOTS_PER_DAY } from '../../../functions/domain/schemas/providerProfile.js';
import { spacing } from '../../styles/theme.js';
import { formatTimeOfDay } from '../../utils/dateFormat.js';
import ChoiceTile from '../common/ChoiceTile.js';
import Field from '../common/Field.js';
import IconButton from '../common/IconButton.js';
import SelectField from '../common/SelectField.js';

const DEFAULT_SLOTS = [
  { start: '09:00', end: '17:00' },
  { start: '18:00', end: '21:00' },
];

const HALF_HOUR_OPTIONS = Array.from({ length: 48 }, (_, index) => {
  const value = `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`;
  return { value, label: formatTimeOfDay(value) };
});
const BOUNDS = [
  { field: 'start', name: 'from', options: HALF_HOUR_OPTIONS },
  {
    field: 'end',
    name: 'until',
    options: [...HALF_HOUR_OPTIONS.slice(1), { value: '24:00', label: 'Midnight' }],
  },
];

/** Edits the `{ start, end }` slots of one weekday. */
function DayHoursField({ dayName, value: slots, error, onChange }) {
  const handleAdd = () => onChange([...slots, DEFAULT_SLOTS[slots.length]]);
  const updateSlot = (slot, changes) =>
    onChange(slots.map((entry) => (entry === slot ? { ...slot, ...changes } : entry)));

  return (
    <Field error={error} style={styles.day}>
      <ChoiceTile
        role="checkbox"
        label={dayName}
        isSelected={slots.length > 0}
        onPress={slots.length > 0 ? () => onChange([]) : handleAdd}
      />
      {slots.map((slot, index) => (
        <View key={index} style={styles.slot}>
          <View style={styles.bounds}>
            {BOUNDS.map(({ field, name, options }) => (
              <SelectField
                key={field}
                title={`${dayName} ${name}`}
                options={options}
                value={slot[field]}
                isCompact
                style={styles.bound}
                onChange={(timeOfDay) => updateSlot(slot, { [field]: timeOfDay })}
              />
            ))}
          </View>
          {slots.length < MAX_SLOTS_PER_DAY ? (
            <IconButton icon="plus" label={`Add more hours on ${dayName}`} onPress={handleAdd} />
          ) : (
            <IconButton
              icon="close"
              label={`Remove these hours on ${dayName}`}
              onPress={() => onChange(slots.filter((entry) => entry !== slot))}
            />
          )}
        </View>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.small },
  slot: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  bounds: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
  bound: { flexGrow: 1, minWidth: '48%' },
});

export default DayHoursField;
