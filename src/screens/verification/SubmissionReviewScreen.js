import { useEffect } from 'react';
import AsyncContent from '../../components/common/AsyncContent.js';
import Button from '../../components/common/Button.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useSubmissionReview } from '../../hooks/useSubmissionReview.js';
import SubmissionWorkspace from './SubmissionWorkspace.js';

function SubmissionReviewScreen({ navigation, route }) {
  const { submission, evidence, nextSubmissionId } = useSubmissionReview(route.params.submissionId);
  const closeScreen = useCloseScreen();
  const isPending = submission.data?.status === 'pending';

  useEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        nextSubmissionId && (
          <Button
            label={isPending ? 'Skip' : 'Next'}
            variant="text"
            onPress={() => navigation.setParams({ submissionId: nextSubmissionId })}
          />
        ),
    });
  }, [isPending, navigation, nextSubmissionId]);

  function handleDecided() {
    if (nextSubmissionId) navigation.setParams({ submissionId: nextSubmissionId });
    else closeScreen();
  }

  return (
    <AsyncContent result={submission}>
      {({ id }) => (
        <AsyncContent result={evidence}>
          {() => (
            <SubmissionWorkspace
              key={id}
              submission={submission.data}
              evidence={evidence.data}
              onDecided={handleDecided}
            />
          )}
        </AsyncContent>
      )}
    </AsyncContent>
  );
}

export default SubmissionReviewScreen;
