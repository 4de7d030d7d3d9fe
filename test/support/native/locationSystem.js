const LOCATION_DENIED_ERROR = { code: 1, message: 'Error Domain=kCLErrorDomain Code=1' };

/**
 * The phone's side of expo-location and expo-task-manager. `state.foreground` is undetermined, denied, blocked,
 * approximate or precise; `state.background` is undetermined, denied or granted.
 */
export function createLocationSystem({ isAndroid }) {
  const state = {
    isEnabled: true,
    foreground: 'undetermined',
    background: 'undetermined',
    /** What the user chooses in each prompt. */
    answers: { foreground: 'precise', background: 'granted' },
    prompts: [],
    /** Persists across process death. */
    task: null,
  };
  let runtime = null;

  const hasForegroundPermission = () => ['approximate', 'precise'].includes(state.foreground);

  function getForegroundPermission() {
    const value = isAndroid || state.isEnabled ? state.foreground : 'blocked';
    const status = { precise: 'granted', approximate: 'granted', blocked: 'denied' }[value] ?? value;
    const details = isAndroid
      ? { android: { accuracy: { precise: 'fine', approximate: 'coarse' }[value] ?? 'none' } }
      : { ios: { accuracy: value === 'approximate' ? 'reduced' : 'full' } };
    const canAskAgain = isAndroid ? value !== 'blocked' : status !== 'denied';
    return { status, granted: status === 'granted', canAskAgain, ...details };
  }

  const getBackgroundPermission = () => ({
    status: state.background,
    granted: state.background === 'granted',
  });

  function showPrompt(scope) {
    const repeatableValues = isAndroid ? ['denied', 'approximate'] : [];
    if (!['undetermined', ...repeatableValues].includes(state[scope])) return;
    state.prompts.push(scope);
    state[scope] = state.answers[scope];
  }

  // Android requests updates only at registration, and silently skips that while location is off.
  function requestUpdates() {
    runtime.isUpdating = state.isEnabled || !isAndroid;
  }

  const expoLocation = {
    Accuracy: { Highest: 5 },
    ActivityType: { Fitness: 3 },
    hasServicesEnabledAsync: async () => state.isEnabled,
    getForegroundPermissionsAsync: async () => getForegroundPermission(),
    getBackgroundPermissionsAsync: async () => getBackgroundPermission(),
    async requestForegroundPermissionsAsync() {
      showPrompt('foreground');
      return getForegroundPermission();
    },
    async requestBackgroundPermissionsAsync() {
      showPrompt('background');
      return getBackgroundPermission();
    },
    async startLocationUpdatesAsync(name, options) {
      const isAllowed = isAndroid ? state.background === 'granted' : state.isEnabled;
      if (!isAllowed || !hasForegroundPermission())
        throw new Error('Not authorized to use location services');
      state.task = { name, options };
      requestUpdates();
    },
    hasStartedLocationUpdatesAsync: async (name) => state.task?.name === name,
    async stopLocationUpdatesAsync(name) {
      if (state.task?.name !== name) throw new Error(`Task '${name}' not found`);
      state.task = null;
    },
  };

  async function executeTask(body) {
    const executor = runtime.executors.get(state.task.name);
    if (executor) await executor(body);
    else state.task = null;
  }

  // Android drops a location that is not newer than every earlier one in this process.
  function isReported({ timestampMs }) {
    if (isAndroid && timestampMs <= runtime.newestTimestampMs) return false;
    runtime.newestTimestampMs = timestampMs;
    return true;
  }

  const convertToLocation = ({ timestampMs, lat, lng, accuracyM, speedMps }) => ({
    timestamp: timestampMs,
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps ?? (isAndroid ? 0 : -1) },
  });

  return {
    state,
    createModules() {
      runtime = { executors: new Map(), newestTimestampMs: 0 };
      if (state.task) requestUpdates();
      const defineTask = (name, executor) => runtime.executors.set(name, executor);
      return { 'expo-location': expoLocation, 'expo-task-manager': { defineTask } };
    },
    destroyRuntime: () => (runtime = null),
    /** Runs the registered task with `samples`, if the system would. */
    async deliverSamples(samples) {
      if (!state.task || !runtime?.isUpdating) return;
      if (!state.isEnabled || !hasForegroundPermission()) {
        if (!isAndroid) await executeTask({ data: {}, error: LOCATION_DENIED_ERROR });
        return;
      }
      const locations = samples.filter(isReported).map(convertToLocation);
      if (locations.length > 0) await executeTask({ data: { locations }, error: null });
    },
  };
}
