function PetsScreen() {
  return null;
}

export default PetsScreen;
