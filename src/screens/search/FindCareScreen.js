function FindCareScreen() {
  return null;
}

export default FindCareScreen;
