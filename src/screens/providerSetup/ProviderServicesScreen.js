function ProviderServicesScreen() {
  return null;
}

export default ProviderServicesScreen;
