import { millisecondsInMinute } from 'date-fns/constants';
import { subscribeToPendingSubmissions } from '../../api/verification.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import Pill from '../../components/common/Pill.js';
import SubmissionRow from '../../components/verification/SubmissionRow.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useNow } from '../../hooks/useNow.js';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import { formatAttempt, formatWaitingTime } from '../../utils/verificationLabels.js';

function VerifierQueueScreen({ navigation }) {
  const userId = useCurrentUser().id;
  const now = useNow(millisecondsInMinute);
  const queue = usePagedSubscription(subscribeToPendingSubmissions, {});

  const renderSubmission = (submission) => (
    <SubmissionRow
      submission={submission}
      description={formatAttempt(submission)}
      isOwn={submission.providerId === userId}
      onOpen={() => navigation.navigate('SubmissionReview', { submissionId: submission.id })}
    >
      <Pill icon="clock-outline" label={formatWaitingTime(submission, now)} />
      {Object.values(submission.qualityFlags).flat().length > 0 && (
        <Pill tone="pending" icon="image-broken-variant" label="Poor photo" />
      )}
    </SubmissionRow>
  );

  return (
    <PagedList
      result={queue}
      renderItem={renderSubmission}
      emptyState={
        <EmptyState
          icon="check-all"
          title="All caught up"
          message="New submissions appear here as they arrive."
        />
      }
    />
  );
}

export default VerifierQueueScreen;
