import { useEffect } from 'react';
import Button from '../../components/common/Button.js';
import EmptyState from '../../components/common/EmptyState.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { endSession } from '../../context/endSession.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSessionStore } from '../../context/sessionStore.js';
import { useDeleteAccount } from '../../hooks/useDeleteAccount.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { showErrorToast } from '../../utils/toasts.js';

const RUNNING_TEXT = { title: 'Deleting your account', message: 'This can take a minute.' };
const INTERRUPTED_TEXT = {
  title: 'Your account isn’t fully deleted yet',
  message: 'Deletion has started and can’t be undone. Finish it now, or we’ll finish it for you shortly.',
};

/** The only screen of an account whose deletion has started. */
function FinishDeletionScreen() {
  const services = useServices();
  const userId = useSessionStore((state) => state.authUser?.id);
  const isDeleted = useCurrentUser() === null;
  const deletion = useDeleteAccount();
  const signOut = useSignOut();
  const isRunning = deletion.isPending || isDeleted;

  // The deletion may also be finished by another device or by the server.
  useEffect(() => {
    if (isDeleted && userId) endSession(services, userId).catch(showErrorToast);
  }, [isDeleted, services, userId]);

  const footer = (
    <>
      <Button
        label={isRunning ? 'Deleting…' : 'Finish deleting'}
        variant="danger"
        isLoading={isRunning}
        onPress={deletion.run}
      />
      {!isRunning && <Button label="Sign out" variant="text" onPress={signOut.run} />}
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState icon="account-remove" {...(isRunning ? RUNNING_TEXT : INTERRUPTED_TEXT)} />
    </ScrollScreen>
  );
}

export default FinishDeletionScreen;
