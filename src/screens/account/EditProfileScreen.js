import { userProfileSchema } from '../../../functions/domain/schemas/account.js';
import { updateUser } from '../../api/users.js';
import ProfileFields from '../../components/account/ProfileFields.js';
import Button from '../../components/common/Button.js';
import DraftNotice from '../../components/common/DraftNotice.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { showToast } from '../../utils/toasts.js';

function EditProfileScreen() {
  const { backend } = useServices();
  const user = useCurrentUser();
  const closeScreen = useCloseScreen();
  const form = useDraftForm({
    draftName: 'profile',
    schema: userProfileSchema,
    defaultValues: { displayName: user.displayName, city: user.city },
    onSubmit: (profile) => updateUser(backend, user.id, profile),
    onSuccess() {
      showToast('Profile saved');
      closeScreen();
    },
  });

  return (
    <ScrollScreen footer={<Button label="Save" isLoading={form.isPending} onPress={form.submit} />}>
      <DraftNotice form={form} />
      <ProfileFields form={form} />
      {user.isProvider && (
        <Notice message="Owners see the name from your ID check and the city where you work. Change those in Provider setup." />
      )}
    </ScrollScreen>
  );
}

export default EditProfileScreen;
