import { scheduleFormSchema } from '../../../functions/domain/schemas/providerProfile.js';
import ScheduleFields from '../../components/provider/ScheduleFields.js';
import OwnProfileLoader from './OwnProfileLoader.js';
import ProfileSectionForm from './ProfileSectionForm.js';

function createDefaultValues({ timeZone, availability }) {
  const days = Array.from({ length: 7 }, () => []);
  for (const { weekday, ...slot } of availability) days[weekday].push(slot);
  return { timeZone, days };
}

function ProviderScheduleScreen() {
  return (
    <OwnProfileLoader>
      {(profile) => (
        <ProfileSectionForm
          draftName="providerSchedule"
          schema={scheduleFormSchema}
          defaultValues={createDefaultValues(profile)}
        >
          {(form) => <ScheduleFields form={form} savedTimeZone={profile.timeZone} />}
        </ProfileSectionForm>
      )}
    </OwnProfileLoader>
  );
}

export default ProviderScheduleScreen;
