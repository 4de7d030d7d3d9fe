import { millisecondsInMinute } from 'date-fns/constants';
import { isAvailableOnWeekday } from '../../../functions/domain/availability.js';
import { getEndDateRange, getStartDateRange } from '../../../functions/domain/bookingDates.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { changeSelection, listEndTimes, listStartTimes } from '../../../functions/domain/periodSelection.js';
import { formatDuration, formatTimeOfDay } from '../../utils/dateFormat.js';
import DateField from '../calendar/DateField.js';
import SelectField from '../common/SelectField.js';
import FieldRow from './FieldRow.js';
import ServiceKindField from './ServiceKindField.js';

const WALK_DURATIONS_MINUTES = [30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 420, LIMITS.walkHours * 60];

const listDurationOptions = (selectedMinutes) =>
  [...new Set([...WALK_DURATIONS_MINUTES, selectedMinutes])]
    .sort((left, right) => left - right)
    .map((value) => ({ value, label: formatDuration(value * millisecondsInMinute) }));

function getTimeFieldProps(times) {
  const options = times.map(({ timeOfDay }) => ({ value: timeOfDay, label: formatTimeOfDay(timeOfDay) }));
  return {
    options,
    icon: 'clock-outline',
    isCompact: true,
    placeholder: times.length > 0 ? 'Choose' : 'None left',
  };
}

/** Edits `value`, a period selection, and offers only the dates and times at which `provider` is available. */
function PeriodFields({ provider, value: selection, now, onChange }) {
  const isWalk = selection.kind === 'walk';
  const bindField = (name) => ({
    value: selection[name],
    onChange: (value) => onChange(changeSelection(provider, selection, { [name]: value }, now)),
  });
  const calendarProps = {
    highlightedDates: selection,
    isDateAvailable: (dateKey) => isAvailableOnWeekday(provider, dateKey),
  };

  return (
    <>
      <ServiceKindField kinds={provider.serviceKinds} {...bindField('kind')} />
      <FieldRow>
        <DateField
          label={isWalk ? 'Date' : 'Drop-off'}
          dateRange={getStartDateRange(provider.timeZone, now)}
          {...calendarProps}
          {...bindField('startDate')}
        />
        <SelectField
          label={isWalk ? 'Start time' : 'Drop-off time'}
          {...getTimeFieldProps(listStartTimes(provider, selection, now))}
          {...bindField('startTime')}
        />
      </FieldRow>
      {isWalk ? (
        <SelectField
          label="Length"
          options={listDurationOptions(selection.durationMinutes)}
          isCompact
          {...bindField('durationMinutes')}
        />
      ) : (
        <FieldRow>
          <DateField
            label="Pickup"
            dateRange={getEndDateRange(selection)}
            {...calendarProps}
            {...bindField('endDate')}
          />
          <SelectField
            label="Pickup time"
            {...getTimeFieldProps(listEndTimes(provider, selection))}
            {...bindField('endTime')}
          />
        </FieldRow>
      )}
    </>
  );
}

export default PeriodFields;
