function IdentityCheckScreen() {
  return null;
}

export default IdentityCheckScreen;
