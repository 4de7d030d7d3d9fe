function IdentityHistoryScreen() {
  return null;
}

export default IdentityHistoryScreen;
