import { subscribeToProviderProfile } from '../../api/providerProfiles.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import EmptyState from '../../components/common/EmptyState.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useLatestSubmission } from '../../hooks/useLatestSubmission.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import IdentityCheckForm from './IdentityCheckForm.js';

function IdentityCheckScreen({ navigation }) {
  const profileResult = useSubscription(subscribeToProviderProfile, { providerId: useCurrentUser().id });
  const submissionResult = useLatestSubmission();

  function renderContent({ timeZone }, { submission, draftId }) {
    if (submission?.status !== 'pending') {
      return <IdentityCheckForm key={draftId} previous={submission} draftId={draftId} timeZone={timeZone} />;
    }
    return (
      <EmptyState
        icon="shield-lock-outline"
        title="We’re reviewing your ID"
        message="We’ll notify you when it’s done. Meanwhile, you can set up your services and availability."
        actionLabel="Back to setup"
        onAction={() => navigation.popTo('Tabs', { screen: 'ProviderSetup' })}
      />
    );
  }

  return (
    <AsyncContent result={profileResult}>
      {(profile) => (
        <AsyncContent result={submissionResult}>{(latest) => renderContent(profile, latest)}</AsyncContent>
      )}
    </AsyncContent>
  );
}

export default IdentityCheckScreen;
