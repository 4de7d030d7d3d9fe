function PetFormScreen() {
  return null;
}

export default PetFormScreen;
