import { useState } from 'react';
import { requestPetDeletion } from '../../api/pets.js';
import Button from '../../components/common/Button.js';
import Dialog from '../../components/common/Dialog.js';
import { useServices } from '../../context/ServicesContext.js';
import { useWrite } from '../../hooks/useWrite.js';

function DeletePetAction({ pet, onDeleted }) {
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useWrite(async () => {
    setIsConfirming(false);
    await requestPetDeletion(backend, pet.id);
    await onDeleted();
  });

  return (
    <>
      <Button
        label="Delete pet"
        icon="trash-can-outline"
        variant="dangerText"
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Delete ${pet.name}?`}
          message="This can’t be undone. Past bookings stay in your history."
          confirmLabel="Delete"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={deletion.run}
        />
      )}
    </>
  );
}

export default DeletePetAction;
