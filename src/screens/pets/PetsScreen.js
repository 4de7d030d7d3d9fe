import AsyncContent from '../../components/common/AsyncContent.js';
import Avatar from '../../components/common/Avatar.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import Icon from '../../components/common/Icon.js';
import IconText from '../../components/common/IconText.js';
import ListRow from '../../components/common/ListRow.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useOwnPets } from '../../hooks/useOwnPets.js';
import { formatPetDetails, SPECIES_LABELS } from '../../utils/labels.js';

function PetsScreen({ navigation }) {
  const petsResult = useOwnPets();
  const handleAdd = () => navigation.navigate('PetForm');

  function renderPets(pets) {
    if (pets.length === 0) {
      return (
        <EmptyState
          icon="paw"
          title="No pets yet"
          message="Add your pet, so that walkers and sitters know who they’ll meet."
          actionLabel="Add a pet"
          onAction={handleAdd}
        />
      );
    }
    return pets.map((pet) => (
      <Card key={pet.id} onPress={() => navigation.navigate('PetForm', { petId: pet.id })}>
        <ListRow
          leading={<Avatar photoUrl={pet.photoUrl} icon={SPECIES_LABELS[pet.species].icon} size={60} />}
          title={pet.name}
          description={formatPetDetails(pet)}
          trailing={<Icon name="pencil-outline" />}
        />
        {pet.notes && (
          <IconText icon="note-text-outline" numberOfLines={2}>
            {pet.notes}
          </IconText>
        )}
      </Card>
    ));
  }

  return (
    <ScrollScreen
      footer={petsResult.data?.length > 0 && <Button label="Add a pet" icon="plus" onPress={handleAdd} />}
    >
      <AsyncContent result={petsResult}>{renderPets}</AsyncContent>
    </ScrollScreen>
  );
}

export default PetsScreen;
