const MAX_NAME_COUNT = 3;

/** "Biscuit", "Biscuit and Mochi", "Biscuit, Mochi and 3 more" */
export function formatPetNames(pets) {
  const names = pets.map(({ name }) => name);
  if (names.length > MAX_NAME_COUNT) names.push(`${names.splice(MAX_NAME_COUNT - 1).length} more`);
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}
