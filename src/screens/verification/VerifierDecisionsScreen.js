function VerifierDecisionsScreen() {
  return null;
}

export default VerifierDecisionsScreen;
