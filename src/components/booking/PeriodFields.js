import { millisecondsInMinute } from 'date-fns/constants';
import { isAvailableOnWeekday } from '../../../functions/domain/availability.js';
import { changeDates, getEndDateRange, getStartDateRange } from '../../../functions/domain/bookingDates.js';
import {
  changeSelection,
  listEndTimes,
  listStartTimes,
  listWalkDurations,
} from '../../../functions/domain/periodSelection.js';
import { formatDuration, formatTimeOfDay } from '../../utils/dateFormat.js';
import DateField from '../calendar/DateField.js';
import SelectField from '../common/SelectField.js';
import FieldRow from './FieldRow.js';
import ServiceKindField from './ServiceKindField.js';

const createDurationOption = (value) => ({ value, label: formatDuration(value * millisecondsInMinute) });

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
  const startDateRange = getStartDateRange(provider.timeZone, now);
  const hasSlot = (dateKey) => isAvailableOnWeekday(provider, dateKey);
  // Today's slots may be over.
  const canStartOn = (startDate) =>
    startDate === startDateRange.minDate
      ? listStartTimes(provider, changeDates(selection, { startDate }), now).length > 0
      : hasSlot(startDate);

  return (
    <>
      <ServiceKindField kinds={provider.serviceKinds} {...bindField('kind')} />
      <FieldRow>
        <DateField
          label={isWalk ? 'Date' : 'Drop-off'}
          dateRange={startDateRange}
          isDateAvailable={canStartOn}
          highlightedDates={selection}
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
          options={listWalkDurations(provider, selection, now).map(createDurationOption)}
          isCompact
          {...bindField('durationMinutes')}
        />
      ) : (
        <FieldRow>
          <DateField
            label="Pickup"
            dateRange={getEndDateRange(selection)}
            isDateAvailable={hasSlot}
            highlightedDates={selection}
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
