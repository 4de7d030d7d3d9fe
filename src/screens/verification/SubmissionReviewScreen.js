function SubmissionReviewScreen() {
  return null;
}

export default SubmissionReviewScreen;
