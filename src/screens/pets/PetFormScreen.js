import { useLayoutEffect } from 'react';
import { subscribeToPets } from '../../api/pets.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import PetForm from './PetForm.js';

function PetFormScreen({ navigation, route }) {
  const petId = route.params?.petId;
  const user = useCurrentUser();
  const petsResult = useSubscription(subscribeToPets, petId ? { ownerId: user.id } : null);

  useLayoutEffect(
    () => navigation.setOptions({ title: petId ? 'Edit pet' : 'Add a pet' }),
    [navigation, petId],
  );

  if (!petId) return <PetForm />;
  const data = petsResult.data && (petsResult.data.find(({ id }) => id === petId) ?? null);
  return <AsyncContent result={{ ...petsResult, data }}>{(pet) => <PetForm pet={pet} />}</AsyncContent>;
}

export default PetFormScreen;
