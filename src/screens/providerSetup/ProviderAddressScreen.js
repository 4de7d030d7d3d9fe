function ProviderAddressScreen() {
  return null;
}

export default ProviderAddressScreen;
