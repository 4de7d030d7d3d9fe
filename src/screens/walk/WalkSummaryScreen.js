function WalkSummaryScreen() {
  return null;
}

export default WalkSummaryScreen;
