function ProviderSetupScreen() {
  return null;
}

export default ProviderSetupScreen;
