import ContactDetailsFields from '../../components/account/ContactDetailsFields.js';
import PeriodFields from '../../components/booking/PeriodFields.js';
import PeriodLines from '../../components/booking/PeriodLines.js';
import PetChoiceField from '../../components/booking/PetChoiceField.js';
import TotalBar from '../../components/booking/TotalBar.js';
import Button from '../../components/common/Button.js';
import DraftNotice from '../../components/common/DraftNotice.js';
import FormErrorSummary from '../../components/common/FormErrorSummary.js';
import FormField from '../../components/common/FormField.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import Stepper from '../../components/common/Stepper.js';
import { useServices } from '../../context/ServicesContext.js';
import { useBookingDraft } from '../../hooks/useBookingDraft.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

/** Explains a default `selection` that differs from the `criteria` it was made for; otherwise returns null. */
function describeMismatch({ displayName }, criteria, selection) {
  const isDifferent = (name) => criteria[name] && criteria[name] !== selection[name];
  if (isDifferent('kind')) return getErrorMessage({ code: 'service-not-offered' });
  if (!isDifferent('startDate') && !isDifferent('endDate')) return null;
  return `${displayName} isn’t available when you asked, so we picked the next opening.`;
}

/** The first of the two booking steps. `criteria` prefill it unless it resumes a draft made for them. */
function BookingForm({ provider, pets, criteria, onContinue }) {
  const { config } = useServices();
  const { form, selection, quote, errorCode, now } = useBookingDraft({ provider, pets, criteria });
  const hasDefaultPeriod =
    JSON.stringify(selection) === JSON.stringify(form.formState.defaultValues.selection);
  const mismatch = hasDefaultPeriod && quote && describeMismatch(provider, criteria, selection);
  if (!form.isReady) return null;

  const handleContinue = form.handleSubmit(async () => {
    await form.saveDraft();
    onContinue();
  });

  const footer = (
    <>
      <FormErrorSummary form={form} />
      <TotalBar quote={quote} currency={config.currency}>
        <Button label="Continue" onPress={handleContinue} />
      </TotalBar>
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Stepper stepCount={2} stepIndex={0} />
      <DraftNotice form={form} />
      {mismatch && <Notice tone="warning" message={mismatch} />}
      <FormField form={form} name="selection" component={PeriodFields} provider={provider} now={now} />
      {quote ? (
        <Notice tone="success" title={`With ${provider.displayName}`}>
          <PeriodLines period={quote} isCompact />
        </Notice>
      ) : (
        <Notice tone="error" message={getErrorMessage({ code: errorCode })} />
      )}
      <FormField form={form} name="petIds" component={PetChoiceField} pets={pets} />
      {selection.kind === 'walk' && (
        <ContactDetailsFields
          form={form}
          name="pickupDetails"
          addressLabel="Pickup address"
          addressHint="Shared only after your request is accepted."
        />
      )}
      <FormField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="Anything they should know this time"
        multiline
      />
    </ScrollScreen>
  );
}

export default BookingForm;
