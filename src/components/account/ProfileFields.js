import FormField from '../common/FormField.js';

/** The fields of `userProfileSchema`. */
function ProfileFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="city"
        label="City"
        hint="We show you walkers and sitters in this city."
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </>
  );
}

export default ProfileFields;
