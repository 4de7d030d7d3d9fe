function ChatScreen() {
  return null;
}

export default ChatScreen;
