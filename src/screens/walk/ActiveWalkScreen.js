function ActiveWalkScreen() {
  return null;
}

export default ActiveWalkScreen;
