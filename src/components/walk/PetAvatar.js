import { memo } from 'react';
import { SPECIES_LABELS } from '../../utils/labels.js';
import Avatar from '../common/Avatar.js';

function PetAvatar({ pet, size }) {
  return <Avatar photoUrl={pet?.photoUrl} icon={SPECIES_LABELS[pet?.species ?? 'other'].icon} size={size} />;
}

export default memo(PetAvatar);
