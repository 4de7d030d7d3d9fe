const ANDROID_IMPORTANCE = { NONE: 2, LOW: 4, HIGH: 6 };

/** The phone's side of expo-notifications. `state.permission` is undetermined, granted or denied. */
export function createNotificationSystem({ isAndroid, isForeground }) {
  const state = { permission: 'undetermined', answer: 'granted' };
  const channels = new Map();
  const scheduledRequests = new Map();
  const visibleNotifications = new Map();
  let runtime = null;
  let lastResponse = null;

  function getPermission() {
    const { permission } = state;
    const status = isAndroid && permission === 'undetermined' ? 'denied' : permission;
    return { status, granted: status === 'granted', canAskAgain: permission !== 'denied' };
  }

  function createChannel(id, importance = ANDROID_IMPORTANCE.LOW) {
    // Only the user can change the importance of an existing channel.
    if (!channels.has(id)) channels.set(id, { id, importance });
  }

  function postNotification(id, { channelId, ...notification }) {
    if (state.permission !== 'granted' || channels.get(channelId)?.importance === ANDROID_IMPORTANCE.NONE)
      return;
    visibleNotifications.set(id, notification);
  }

  function presentRequest(
    { identifier, content, trigger },
    hasBanner = content.interruptionLevel !== 'passive',
  ) {
    const { title, body, data } = content;
    postNotification(identifier, { title, body, link: data.link, hasBanner, channelId: trigger?.channelId });
  }

  // The system owns the alarms, so they fire whether or not the app's process and its timers exist.
  function presentDueRequests() {
    for (const [id, { request, dueAtMs }] of scheduledRequests) {
      if (dueAtMs <= Date.now() && scheduledRequests.delete(id)) presentRequest(request);
    }
  }

  async function scheduleRequest(request) {
    if (request.trigger?.type === 'timeInterval') {
      if (!(request.trigger.seconds > 0)) throw new Error('time interval must be greater than 0');
      scheduledRequests.set(request.identifier, {
        request,
        dueAtMs: Date.now() + request.trigger.seconds * 1000,
      });
    } else if (isForeground()) {
      const behavior = await runtime.handler?.handleNotification({ request });
      if (behavior?.shouldShowList) presentRequest(request, behavior.shouldShowBanner);
    } else {
      presentRequest(request);
    }
  }

  const createMethod = (operation) => async (argument) => {
    presentDueRequests();
    await operation(argument);
  };

  const expoNotifications = {
    AndroidImportance: ANDROID_IMPORTANCE,
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    getPermissionsAsync: async () => getPermission(),
    async requestPermissionsAsync() {
      if (state.permission === 'undetermined' && (!isAndroid || channels.size > 0))
        state.permission = state.answer;
      return getPermission();
    },
    setNotificationChannelAsync: async (id, { importance }) => createChannel(id, importance),
    getNotificationChannelsAsync: async () => [...channels.values()],
    setNotificationHandler: (handler) => (runtime.handler = handler),
    scheduleNotificationAsync: createMethod(scheduleRequest),
    cancelScheduledNotificationAsync: createMethod((id) => scheduledRequests.delete(id)),
    cancelAllScheduledNotificationsAsync: createMethod(() => scheduledRequests.clear()),
    dismissNotificationAsync: createMethod((id) => visibleNotifications.delete(id)),
    dismissAllNotificationsAsync: createMethod(() => visibleNotifications.clear()),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      const { responseListeners } = runtime;
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
  };

  return {
    state,
    createChannel,
    postNotification,
    removeNotification: (id) => visibleNotifications.delete(id),
    dismissAll: () => visibleNotifications.clear(),
    blockChannel: (id) => (channels.get(id).importance = ANDROID_IMPORTANCE.NONE),
    createModules() {
      runtime = { handler: null, responseListeners: new Set() };
      return { 'expo-notifications': expoNotifications };
    },
    /** Returns `{ title, body, link, hasBanner }` of each notification that the user can see. */
    listVisible() {
      presentDueRequests();
      return [...visibleNotifications.values()];
    },
    tapNotification({ link }) {
      const response = { notification: { request: { content: { data: { link } } } } };
      lastResponse = response;
      runtime.responseListeners.forEach((listener) => listener(response));
    },
  };
}
