function EarningsScreen() {
  return null;
}

export default EarningsScreen;
