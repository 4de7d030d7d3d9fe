import FormField from '../common/FormField.js';

/** Returns stored contact details, or null, as form values. */
export const createContactDetailsValues = (details) => ({
  address: details?.address ?? '',
  entryNotes: details?.entryNotes ?? '',
  phone: details?.phone ?? '',
});

/** The fields of a `contactDetailsSchema` object at `name`. */
function ContactDetailsFields({ form, name, addressLabel, addressHint }) {
  return (
    <>
      <FormField
        form={form}
        name={`${name}.address`}
        label={addressLabel}
        hint={addressHint}
        autoComplete="street-address"
      />
      <FormField
        form={form}
        name={`${name}.entryNotes`}
        label="Entry notes (optional)"
        placeholder="Gate, buzzer, parking"
      />
      <FormField
        form={form}
        name={`${name}.phone`}
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

export default ContactDetailsFields;
