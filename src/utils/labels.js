export const SERVICE_LABELS = {
  walk: { name: 'Dog walk', unit: '30 min', icon: 'walk' },
  boarding: { name: 'Boarding', unit: 'night', icon: 'home-heart' },
  daycare: { name: 'Daycare', unit: 'day', icon: 'white-balance-sunny' },
};

export const SPECIES_LABELS = {
  dog: { name: 'Dog', icon: 'dog' },
  cat: { name: 'Cat', icon: 'cat' },
  other: { name: 'Other', icon: 'paw' },
};

/** "Dog · Beagle · 12 kg" */
export const formatPetDetails = ({ species, breed, weightKg }) =>
  [SPECIES_LABELS[species].name, breed, weightKg && `${weightKg.toLocaleString()} kg`]
    .filter(Boolean)
    .join(' · ');
