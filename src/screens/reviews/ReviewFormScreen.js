function ReviewFormScreen() {
  return null;
}

export default ReviewFormScreen;
