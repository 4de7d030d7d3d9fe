function VerifierQueueScreen() {
  return null;
}

export default VerifierQueueScreen;
