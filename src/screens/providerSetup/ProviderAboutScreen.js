function ProviderAboutScreen() {
  return null;
}

export default ProviderAboutScreen;
