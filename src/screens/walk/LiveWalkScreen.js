function LiveWalkScreen() {
  return null;
}

export default LiveWalkScreen;
