import { userProfileSchema } from '../../../functions/domain/schemas/account.js';
import { createAccount } from '../../api/users.js';
import ProfileFields from '../../components/account/ProfileFields.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSessionStore } from '../../context/sessionStore.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useSignOut } from '../../hooks/useSignOut.js';

function WelcomeScreen() {
  const { backend } = useServices();
  const googleName = useSessionStore((state) => state.authUser?.displayName);
  const signOut = useSignOut();
  const form = useDraftForm({
    draftName: 'welcome',
    schema: userProfileSchema,
    defaultValues: { displayName: googleName ?? '', city: '' },
    onSubmit: (profile) => createAccount(backend, profile),
  });

  return (
    <ScrollScreen footer={<Button label="Continue" isLoading={form.isPending} onPress={form.submit} />}>
      <AppText role="heading" aria-level={2} variant="title">
        Tell us about you
      </AppText>
      <AppText color="textSecondary">People you book with see your name. You can change both later.</AppText>
      <ProfileFields form={form} />
      <Button label="Use another account" variant="text" onPress={signOut.run} />
    </ScrollScreen>
  );
}

export default WelcomeScreen;
