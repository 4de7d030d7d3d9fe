import { formatPetDetails, SPECIES_LABELS } from '../../utils/labels.js';
import Avatar from '../common/Avatar.js';
import IconText from '../common/IconText.js';
import ListRow from '../common/ListRow.js';

/** A pet with its details and its owner's care notes. */
function PetRow({ pet }) {
  return (
    <>
      <ListRow
        leading={<Avatar photoUrl={pet.photoUrl} icon={SPECIES_LABELS[pet.species].icon} />}
        title={pet.name}
        description={formatPetDetails(pet)}
      />
      {pet.notes ? <IconText icon="note-text-outline">{pet.notes}</IconText> : null}
    </>
  );
}

export default PetRow;
