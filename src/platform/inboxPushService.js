export function createInboxPushService() {
  return {};
}
