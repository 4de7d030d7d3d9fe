function ProviderScheduleScreen() {
  return null;
}

export default ProviderScheduleScreen;
