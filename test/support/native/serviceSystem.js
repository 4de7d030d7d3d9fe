export const SERVICE_CHANNEL_ID = 'RN_BACKGROUND_ACTIONS_CHANNEL';
export const SERVICE_START_DELAY_MS = 100;
const SERVICE_NOTIFICATION_ID = 92901;

/** The Android side of react-native-background-actions. The library's own JavaScript runs on top of it. */
export function createServiceSystem({ isForeground, notifications }) {
  /** `status` is stopped, starting or running. With `refusesStart`, Android refuses the next starts. */
  const state = { status: 'stopped', refusesStart: false };

  const postNotification = ({ taskTitle, taskDesc, linkingURI }) =>
    notifications.postNotification(SERVICE_NOTIFICATION_ID, {
      title: taskTitle,
      body: taskDesc,
      link: linkingURI,
      hasBanner: false,
      channelId: SERVICE_CHANNEL_ID,
    });

  function stopService() {
    if (state.status === 'starting') throw new Error('ForegroundServiceDidNotStartInTimeException');
    if (state.status === 'running') notifications.removeNotification(SERVICE_NOTIFICATION_ID);
    state.status = 'stopped';
  }

  function runService(options, startHeadlessTask) {
    // A refused service stops itself without telling JavaScript.
    state.status = isForeground() && !state.refusesStart ? 'running' : 'stopped';
    if (state.status === 'stopped') return;
    if (!options.foregroundServiceType?.includes('location'))
      throw new Error('InvalidForegroundServiceTypeException');
    notifications.createChannel(SERVICE_CHANNEL_ID);
    postNotification(options);
    startHeadlessTask(1, options.taskName, {});
  }

  return {
    state,
    stopService,
    createNativeModule: ({ startHeadlessTask }) => ({
      async start(options) {
        stopService();
        state.status = 'starting';
        setTimeout(() => runService(options, startHeadlessTask), SERVICE_START_DELAY_MS);
      },
      stop: async () => stopService(),
      // It posts even if the service has stopped, and nothing removes that notification.
      updateNotification: async (options) => postNotification(options),
      addListener() {},
      removeListeners() {},
    }),
  };
}
