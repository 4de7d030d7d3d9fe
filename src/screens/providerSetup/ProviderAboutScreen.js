import { aboutFormSchema } from '../../../functions/domain/schemas/providerProfile.js';
import FormField from '../../components/common/FormField.js';
import OwnProfileLoader from './OwnProfileLoader.js';
import ProfileSectionForm from './ProfileSectionForm.js';

function ProviderAboutScreen() {
  return (
    <OwnProfileLoader>
      {({ bio, city }) => (
        <ProfileSectionForm draftName="providerAbout" schema={aboutFormSchema} defaultValues={{ bio, city }}>
          {(form) => (
            <>
              <FormField
                form={form}
                name="bio"
                label="Bio"
                hint="Your experience, and the pets you’re best with. Owners read this first."
                multiline
              />
              <FormField
                form={form}
                name="city"
                label="City"
                hint="Owners in this city see you in search."
                autoCapitalize="words"
              />
            </>
          )}
        </ProfileSectionForm>
      )}
    </OwnProfileLoader>
  );
}

export default ProviderAboutScreen;
