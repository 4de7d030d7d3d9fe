import { useNavigation } from '@react-navigation/native';
import { checkBookable } from '../../../functions/domain/bookableProvider.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import EmptyState from '../../components/common/EmptyState.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useOwnPets } from '../../hooks/useOwnPets.js';
import { useProvider } from '../../hooks/useProvider.js';

/** Renders `children({ provider, pets })` once the provider can be booked and the user has a pet. */
function BookingInputsLoader({ providerId, children }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const providerResult = useProvider(providerId);
  const petsResult = useOwnPets();
  const { data: provider } = providerResult;
  const { data: pets } = petsResult;

  if (!provider) return <AsyncContent result={providerResult} />;
  const errorCode = checkBookable(provider, user.id);
  if (errorCode) return <AsyncContent result={{ error: { code: errorCode } }} />;
  if (!pets) return <AsyncContent result={petsResult} />;
  if (pets.length > 0) return children({ provider, pets });
  return (
    <EmptyState
      icon="paw"
      title="Who needs care?"
      message={`Tell ${provider.displayName} about your pet. We’ll bring you right back.`}
      actionLabel="Add a pet"
      onAction={() => navigation.navigate('PetForm')}
    />
  );
}

export default BookingInputsLoader;
