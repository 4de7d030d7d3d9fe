import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DomainError } from '../../functions/domain/errors.js';
import { PHOTO_NAMES, SUBMISSION_PHOTOS } from '../../functions/domain/verification.js';
import { getDateKey } from '../../functions/domain/zonedTime.js';
import { uploadImage } from '../api/images.js';
import { submitIdentity } from '../api/verification.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useServices } from '../context/ServicesContext.js';
import { createIdentityFormSchema, planIdentityForm, STEP_FIELDS } from '../validation/identityForm.js';
import { useDraftForm } from './useDraftForm.js';
import { useDraftPhotos } from './useDraftPhotos.js';
import { getIdentityDraftName } from './useLatestSubmission.js';

/**
 * The state of the ID check's steps. `previous` is the latest submission or null, and is constant while
 * mounted. During `submit`, `progress` is `{ uploadedCount, photoCount }`.
 */
export function useIdentityForm({ previous, draftId, timeZone }) {
  const { backend } = useServices();
  const { displayName } = useCurrentUser();
  const [now] = useState(() => new Date());
  const { stepNames, defaultValues } = planIdentityForm({ previous, displayName, now });
  const [progress, setProgress] = useState(null);
  const photos = useDraftPhotos(draftId);
  const form = useDraftForm({
    draftName: getIdentityDraftName(draftId),
    schema: createIdentityFormSchema(getDateKey(now, timeZone)),
    defaultValues,
    onSubmit: (values, { requestId }) => sendSubmission(values, requestId).finally(() => setProgress(null)),
    onSuccess: photos.deletePhotos,
  });
  const stepName = useWatch({ control: form.control, name: 'stepName' });

  // react-hook-form revalidates on change only after a submit, and the steps validate before that.
  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback({ name, type }) {
        if (type === 'change' && form.getFieldState(name).invalid) form.trigger(name);
      },
    }),
  );

  function showStep(nextStepName) {
    form.setValue('stepName', nextStepName);
  }

  async function uploadRemainingPhotos() {
    const photoNames = PHOTO_NAMES.filter((photoName) => form.getValues(photoName));
    const remainingNames = photoNames.filter((photoName) => !form.getValues(photoName).imageUrl);
    const photoCount = photoNames.length;
    for (const [index, photoName] of remainingNames.entries()) {
      setProgress({ uploadedCount: photoCount - remainingNames.length + index, photoCount });
      const dataUri = photos.uris[photoName];
      if (!dataUri) {
        form.setValue(photoName, null);
        showStep(photoName);
        throw new DomainError('image-missing', `The device has no copy of photoName=${photoName}`);
      }
      const { purpose } = SUBMISSION_PHOTOS[photoName];
      form.setValue(photoName, await uploadImage(backend, { purpose, dataUri }));
    }
    setProgress({ uploadedCount: photoCount, photoCount });
  }

  async function sendSubmission(values, submissionId) {
    await uploadRemainingPhotos();
    const input = { ...values, submissionId };
    for (const [photoName, { urlField }] of Object.entries(SUBMISSION_PHOTOS)) {
      delete input[photoName];
      input[urlField] = form.getValues(photoName)?.imageUrl ?? null;
    }
    try {
      await submitIdentity(backend, input);
    } catch (error) {
      // The server deletes an upload that waited too long, so it is sent again from the device, once.
      const photoName = error.code === 'image-missing' && error.details.photoName;
      if (!values[photoName]?.imageUrl) throw error;
      form.setValue(photoName, { ...values[photoName], imageUrl: null });
      await sendSubmission({ ...values, [photoName]: null }, submissionId);
    }
  }

  return {
    form,
    photos,
    progress,
    stepName,
    stepNames,
    showStep,
    async advanceTo(nextStepName) {
      if (await form.trigger(STEP_FIELDS[stepName])) showStep(nextStepName);
    },
    async submit() {
      if (await form.trigger()) return form.submit();
      const hasError = (name) => STEP_FIELDS[name].some((field) => form.getFieldState(field).invalid);
      return showStep(Object.keys(STEP_FIELDS).find(hasError));
    },
    discardDraft: () => Promise.all([form.discardDraft(), photos.deletePhotos()]),
  };
}
