/** Returns a PushSender that records each send in this process's memory and forwards it to `pushSender`. */
export function createRecordingPushSender(pushSender) {
  const sends = [];
  return {
    async send(userId, notification) {
      sends.push({ userId, notification });
      await pushSender.send(userId, notification);
    },
    /** Returns the notifications sent to `userId`, oldest first, including repeats. */
    listNotifications: (userId) =>
      sends.filter((send) => send.userId === userId).map((send) => send.notification),
  };
}
