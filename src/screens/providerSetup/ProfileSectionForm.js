import { updateProviderProfile } from '../../api/providerProfiles.js';
import { updateUser } from '../../api/users.js';
import Button from '../../components/common/Button.js';
import DraftNotice from '../../components/common/DraftNotice.js';
import FormErrorSummary from '../../components/common/FormErrorSummary.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';

/** Saves the output of `schema` to the provider profile; `homeDetails` goes to the private users document. */
function ProfileSectionForm({ children, ...formOptions }) {
  const { backend } = useServices();
  const user = useCurrentUser();
  const form = useDraftForm({
    ...formOptions,
    async onSubmit({ homeDetails, ...changes }) {
      if (homeDetails) await updateUser(backend, user.id, { homeDetails });
      await updateProviderProfile(backend, user.id, changes);
    },
    onSuccess: useCloseScreen(),
  });

  return (
    <ScrollScreen
      footer={
        <>
          <FormErrorSummary form={form} />
          <Button label="Save" isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    >
      <DraftNotice form={form} />
      {children(form)}
    </ScrollScreen>
  );
}

export default ProfileSectionForm;
