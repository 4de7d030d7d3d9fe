import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { CHECKLIST_ITEMS } from '../../../functions/domain/verification.js';
import { decideSubmission } from '../../api/verification.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import ButtonRow from '../../components/common/ButtonRow.js';
import ChoiceField from '../../components/common/ChoiceField.js';
import Notice from '../../components/common/Notice.js';
import AttemptHistory from '../../components/verification/AttemptHistory.js';
import DeclaredDetails from '../../components/verification/DeclaredDetails.js';
import ImageComparison from '../../components/verification/ImageComparison.js';
import ReviewFlags from '../../components/verification/ReviewFlags.js';
import ReviewLayout from '../../components/verification/ReviewLayout.js';
import { useServices } from '../../context/ServicesContext.js';
import { useWrite } from '../../hooks/useWrite.js';
import { showToast } from '../../utils/toasts.js';
import { CHECKLIST_LABELS } from '../../utils/verificationLabels.js';
import ReasonDialog from './ReasonDialog.js';

const CHECKLIST_OPTIONS = CHECKLIST_ITEMS.map((value) => ({ value, label: CHECKLIST_LABELS[value] }));

/** One submission with its `evidence` from `fetchEvidence`, and the verifier's actions on it. */
function SubmissionWorkspace({ submission, evidence, onDecided }) {
  const { backend } = useServices();
  const navigation = useNavigation();
  const [wasPending] = useState(submission.status === 'pending');
  const [checklist, setChecklist] = useState([]);
  const [dialogAction, setDialogAction] = useState(null);
  const [hasDecided, setHasDecided] = useState(false);
  const closeDialog = () => setDialogAction(null);
  const handleOpenSubmission = (submissionId) => navigation.push('SubmissionReview', { submissionId });

  // An effect, so that a response that arrives after Skip does not move the verifier a second time.
  const reportDecision = useEffectEvent(onDecided);
  useEffect(() => {
    if (hasDecided) reportDecision();
  }, [hasDecided]);

  const approval = useWrite(async () => {
    await decideSubmission(backend, { submissionId: submission.id, status: 'approved', checklist });
    showToast(`Approved ${submission.publicName}`);
    setHasDecided(true);
  });

  // The listener reports the verifier's own decision before the callable returns.
  const isOpen =
    submission.status === 'pending' || approval.isPending || dialogAction === 'reject' || hasDecided;
  const isChecklistComplete = checklist.length === CHECKLIST_ITEMS.length;

  function renderActions() {
    if (!isOpen) {
      return (
        submission.status === 'approved' && (
          <Button label="Revoke approval" variant="dangerText" onPress={() => setDialogAction('revoke')} />
        )
      );
    }
    return (
      <>
        <AppText variant="caption" color="textSecondary" isCentered>
          {isChecklistComplete
            ? 'Checklist complete'
            : `To approve, finish the checklist (${checklist.length} of ${CHECKLIST_ITEMS.length})`}
        </AppText>
        <ButtonRow>
          <Button
            label="Reject"
            variant="outlined"
            isDisabled={approval.isPending}
            onPress={() => setDialogAction('reject')}
          />
          <Button
            label="Approve"
            isDisabled={!isChecklistComplete}
            isLoading={approval.isPending}
            onPress={approval.run}
          />
        </ButtonRow>
      </>
    );
  }

  const images = (
    <>
      {wasPending && !isOpen && (
        <Notice
          title="Already decided"
          message={`This submission was ${submission.status} while you had it open.`}
        />
      )}
      <ReviewFlags submission={submission} evidence={evidence} onOpenSubmission={handleOpenSubmission} />
      <ImageComparison imageUris={evidence.imageUris} />
    </>
  );

  return (
    <>
      <ReviewLayout
        images={images}
        history={
          <AttemptHistory
            attempts={evidence.attempts}
            currentId={submission.id}
            onOpenSubmission={handleOpenSubmission}
          />
        }
        actions={renderActions()}
      >
        <DeclaredDetails submission={submission} status={isOpen ? 'pending' : submission.status} />
        {isOpen && (
          <ChoiceField
            isMultiple
            label="Check before approving"
            options={CHECKLIST_OPTIONS}
            value={checklist}
            onChange={setChecklist}
          />
        )}
      </ReviewLayout>
      {dialogAction && (
        <ReasonDialog
          action={dialogAction}
          submission={submission}
          onCancel={closeDialog}
          onSuccess={() => {
            setHasDecided(dialogAction === 'reject');
            closeDialog();
          }}
        />
      )}
    </>
  );
}

export default SubmissionWorkspace;
