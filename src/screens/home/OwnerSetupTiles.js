import { useNavigation } from '@react-navigation/native';
import SetupTile from '../../components/home/SetupTile.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useOwnPets } from '../../hooks/useOwnPets.js';

/** The first steps of a user without pets. */
function OwnerSetupTiles() {
  const navigation = useNavigation();
  const { isProvider } = useCurrentUser();
  const { data: pets } = useOwnPets();
  if (pets?.length !== 0) return null;
  return (
    <>
      <SetupTile
        tone="warning"
        icon="paw"
        title="Add your first pet"
        description="Tell walkers and sitters who they’ll meet."
        onPress={() => navigation.navigate('PetForm')}
      />
      {!isProvider && (
        <SetupTile
          tone="info"
          icon="hand-heart-outline"
          title="Here to offer care?"
          description="Earn as a walker or sitter."
          onPress={() => navigation.navigate('ProviderSetup')}
        />
      )}
    </>
  );
}

export default OwnerSetupTiles;
