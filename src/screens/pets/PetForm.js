import { useEffect, useEffectEvent, useState } from 'react';
import { petFormSchema } from '../../../functions/domain/schemas/pet.js';
import { savePet } from '../../api/pets.js';
import Button from '../../components/common/Button.js';
import ChoiceField from '../../components/common/ChoiceField.js';
import DraftNotice from '../../components/common/DraftNotice.js';
import FormField from '../../components/common/FormField.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useOwnPets } from '../../hooks/useOwnPets.js';
import { SPECIES_LABELS } from '../../utils/labels.js';
import PublicPhotoField from '../photos/PublicPhotoField.js';
import DeletePetAction from './DeletePetAction.js';

const SPECIES_OPTIONS = Object.entries(SPECIES_LABELS).map(([value, { name, icon }]) => ({
  value,
  label: name,
  icon,
}));

/** Edits `pet`, or adds a new one. */
function PetForm({ pet }) {
  const { backend } = useServices();
  const user = useCurrentUser();
  const closeScreen = useCloseScreen();
  const [isUploading, setIsUploading] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { data: pets } = useOwnPets();
  const form = useDraftForm({
    draftName: `pet:${pet?.id ?? 'new'}`,
    schema: petFormSchema,
    defaultValues: {
      name: pet?.name ?? '',
      species: pet?.species ?? 'dog',
      breed: pet?.breed ?? '',
      weightKg: String(pet?.weightKg ?? ''),
      notes: pet?.notes ?? '',
      photoUrl: pet?.photoUrl ?? null,
    },
    onSubmit: (fields, { requestId }) => {
      setHasSubmitted(true);
      return savePet(backend, pet?.id ?? requestId, { ...fields, ownerId: user.id });
    },
    onSuccess: closeScreen,
  });

  // A save that timed out can commit later. Reusing its draft's requestId would overwrite that pet.
  const isDraftCommitted = !hasSubmitted && pets?.some(({ id }) => id === form.requestId);
  const discardDraft = useEffectEvent(form.discardDraft);
  useEffect(() => {
    if (isDraftCommitted) discardDraft();
  }, [isDraftCommitted]);

  return (
    <ScrollScreen
      footer={
        <Button label="Save" isLoading={form.isPending} isDisabled={isUploading} onPress={form.submit} />
      }
    >
      <DraftNotice form={form} />
      <FormField form={form} name="name" label="Name" autoCapitalize="words" />
      <FormField
        form={form}
        name="species"
        label="Species"
        component={ChoiceField}
        options={SPECIES_OPTIONS}
        isCompact
      />
      <FormField form={form} name="breed" label="Breed (optional)" autoCapitalize="words" />
      <FormField form={form} name="weightKg" label="Weight in kg (optional)" inputMode="decimal" />
      <FormField
        form={form}
        name="notes"
        label="Notes (optional)"
        hint="Temperament, medication, your vet. Shared with the people you book."
        multiline
      />
      <FormField
        form={form}
        name="photoUrl"
        label="Photo (optional)"
        component={PublicPhotoField}
        onBusyChange={setIsUploading}
      />
      {pet && <DeletePetAction pet={pet} onDeleted={() => form.discardDraft().then(closeScreen)} />}
    </ScrollScreen>
  );
}

export default PetForm;
