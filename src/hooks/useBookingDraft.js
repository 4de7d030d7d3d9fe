import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { createSelection, quoteSelection } from '../../functions/domain/periodSelection.js';
import { createContactDetailsValues } from '../components/account/ContactDetailsFields.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { selectPetIds } from '../validation/bookingCriteria.js';
import { createBookingFormSchema } from '../validation/bookingForm.js';
import { useDraftForm } from './useDraftForm.js';
import { useServerNow } from './useServerNow.js';

const CLOCK_INTERVAL_MS = 15_000;

function createDefaultValues({ provider, pets, user, criteria, now }) {
  const { petIds, ...periodCriteria } = criteria;
  const { serviceKinds } = provider;
  const kind = serviceKinds.includes(periodCriteria.kind) ? periodCriteria.kind : serviceKinds[0];
  return {
    selection: createSelection(provider, { ...periodCriteria, kind }, now),
    petIds: selectPetIds(pets, { kind, petIds }),
    pickupDetails: createContactDetailsValues(user.pickupDetails),
    note: '',
    criteriaKey: Object.keys(criteria).length > 0 ? JSON.stringify(criteria) : null,
  };
}

/** Criteria other than the draft's, from a new search or Book again, replace all but its typed text. */
function selectDraftValues(values, { criteriaKey }) {
  const { pickupDetails, note } = values;
  return criteriaKey && criteriaKey !== values.criteriaKey ? { pickupDetails, note } : values;
}

/**
 * The one draft per provider that the Booking form edits and Payment submits.
 * Returns the `form` and its `schema`, and the `selection` with its `quote` or `errorCode` at `now`.
 */
export function useBookingDraft({ provider, pets, criteria = {} }) {
  const user = useCurrentUser();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const [defaultValues] = useState(() => createDefaultValues({ provider, pets, user, criteria, now }));
  const schema = createBookingFormSchema(provider, pets, now);
  const form = useDraftForm({
    draftName: `booking:${provider.id}`,
    schema,
    defaultValues,
    selectRestoredValues: (values) => selectDraftValues(values, defaultValues),
  });
  const selection = useWatch({ control: form.control, name: 'selection' });
  const { quote, errorCode } = useMemo(
    () => quoteSelection(provider, selection, now),
    [provider, selection, now],
  );
  return { form, schema, selection, quote, errorCode, now };
}
