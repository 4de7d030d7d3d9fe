import { formatPetDetails, SPECIES_LABELS } from '../../utils/labels.js';
import Avatar from '../common/Avatar.js';
import ChoiceField from '../common/ChoiceField.js';

const getDetailProps = (pet) => ({
  description: formatPetDetails(pet),
  leading: <Avatar photoUrl={pet.photoUrl} icon={SPECIES_LABELS[pet.species].icon} size={40} />,
});

/** Chooses several of `pets`; `value` holds their ids. Compact tiles show only the names. */
function PetChoiceField({ pets, value, error, isCompact, onChange }) {
  const options = pets.map((pet) => ({
    value: pet.id,
    label: pet.name,
    ...(!isCompact && getDetailProps(pet)),
  }));
  return (
    <ChoiceField
      label="Pets"
      options={options}
      value={value}
      error={error}
      isMultiple
      isCompact={isCompact}
      onChange={onChange}
    />
  );
}

export default PetChoiceField;
