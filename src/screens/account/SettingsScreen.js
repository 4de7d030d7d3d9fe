function SettingsScreen() {
  return null;
}

export default SettingsScreen;
