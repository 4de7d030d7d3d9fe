function InboxScreen() {
  return null;
}

export default InboxScreen;
