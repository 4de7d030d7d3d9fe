import { useState } from 'react';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import ButtonRow from '../../components/common/ButtonRow.js';
import DraftNotice from '../../components/common/DraftNotice.js';
import FormField from '../../components/common/FormField.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import Stepper from '../../components/common/Stepper.js';
import ConsentField from '../../components/verification/ConsentField.js';
import RejectionNotice from '../../components/verification/RejectionNotice.js';
import SubmissionProgress from '../../components/verification/SubmissionProgress.js';
import { useIdentityForm } from '../../hooks/useIdentityForm.js';
import ConsentStep from './steps/ConsentStep.js';
import DetailsStep from './steps/DetailsStep.js';
import IdentityPhotoStep from './steps/IdentityPhotoStep.js';
import PublicProfileStep from './steps/PublicProfileStep.js';
import ReviewStep from './steps/ReviewStep.js';

const STEPS = {
  consent: { title: 'Before you start', Step: ConsentStep },
  details: { title: 'Your details', Step: DetailsStep },
  idImage: { title: 'The front of your ID', Step: IdentityPhotoStep },
  selfie: { title: 'A selfie', Step: IdentityPhotoStep },
  publicPhoto: { title: 'What owners see', Step: PublicProfileStep },
  review: { title: 'Review and submit', Step: ReviewStep },
};

function IdentityCheckForm({ previous, draftId, timeZone }) {
  const { form, photos, progress, stepName, stepNames, showStep, advanceTo, submit, discardDraft } =
    useIdentityForm({ previous, draftId, timeZone });
  const [isPhotoBusy, setIsPhotoBusy] = useState(false);
  // 'sequence' after Back or Next, 'edit' after a row of the review, and null on the step that opened first.
  const [navigationSource, setNavigationSource] = useState(null);
  if (!form.isReady) return null;

  const { title, Step } = STEPS[stepName];
  const stepIndex = stepNames.indexOf(stepName);
  const returnsToReview = stepName !== 'review' && (navigationSource === 'edit' || stepIndex < 0);

  function handleEditStep(editedStepName) {
    setNavigationSource('edit');
    showStep(editedStepName);
  }

  function handleMove(offset) {
    setNavigationSource('sequence');
    (offset > 0 ? advanceTo : showStep)(stepNames[stepIndex + offset]);
  }

  function getMainButtonProps() {
    if (stepName === 'review') return { label: 'Submit', isLoading: form.isPending, onPress: submit };
    return returnsToReview
      ? { label: 'Done', onPress: () => advanceTo('review') }
      : { label: 'Next', onPress: () => handleMove(1) };
  }

  const footer = (
    <>
      {stepName === 'consent' && <FormField form={form} name="hasConsented" component={ConsentField} />}
      {progress && <SubmissionProgress {...progress} />}
      <ButtonRow>
        {stepIndex > 0 && !returnsToReview && (
          <Button
            label="Back"
            variant="outlined"
            isDisabled={isPhotoBusy || form.isPending}
            onPress={() => handleMove(-1)}
          />
        )}
        <Button isDisabled={isPhotoBusy} {...getMainButtonProps()} />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen key={stepName} footer={footer}>
      {!returnsToReview && <Stepper stepCount={stepNames.length} stepIndex={stepIndex} />}
      {!navigationSource && !form.isPending && !isPhotoBusy && (
        <DraftNotice form={{ ...form, discardDraft }} />
      )}
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      {stepIndex === 0 && previous?.rejectReason && <RejectionNotice rejectReason={previous.rejectReason} />}
      <Step
        form={form}
        photos={photos}
        stepName={stepName}
        onBusyChange={setIsPhotoBusy}
        onEditStep={handleEditStep}
      />
    </ScrollScreen>
  );
}

export default IdentityCheckForm;
