function ProviderProfileScreen() {
  return null;
}

export default ProviderProfileScreen;
