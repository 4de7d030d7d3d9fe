import { changeDates, getEndDateRange, getStartDateRange } from '../../../functions/domain/bookingDates.js';
import { getDeviceTimeZone } from '../../utils/dateFormat.js';
import DateField from '../calendar/DateField.js';
import FieldRow from './FieldRow.js';
import PetChoiceField from './PetChoiceField.js';
import ServiceKindField from './ServiceKindField.js';

/** Edits the booking `dates`, whose date keys may be null, and the `petIds` of a search. */
function SearchFilters({ dates, pets, petIds, now, onDatesChange, onPetIdsChange }) {
  const isStay = dates.kind !== 'walk';
  const handleChange = (changes) => onDatesChange(changeDates(dates, changes));
  return (
    <>
      <ServiceKindField value={dates.kind} onChange={(kind) => handleChange({ kind })} />
      <FieldRow>
        <DateField
          label={isStay ? 'Drop-off' : 'Date'}
          value={dates.startDate}
          dateRange={getStartDateRange(getDeviceTimeZone(), now)}
          highlightedDates={dates}
          isOptional
          onChange={(startDate) => handleChange({ startDate })}
        />
        {isStay && dates.startDate && (
          <DateField
            label="Pickup"
            value={dates.endDate}
            dateRange={getEndDateRange(dates)}
            highlightedDates={dates}
            onChange={(endDate) => handleChange({ endDate })}
          />
        )}
      </FieldRow>
      {pets.length > 0 && <PetChoiceField pets={pets} value={petIds} isCompact onChange={onPetIdsChange} />}
    </>
  );
}

export default SearchFilters;
