import { createErrorLogger } from '../utils/createErrorLogger.js';

/** Runs location updates and the persistent notification as one unit: never the first without the second. */
export function createLocationTask({ location, foregroundService, localNotifications }) {
  // A registered task does not imply updates, so each process starts them itself.
  let hasStartedUpdates = false;

  async function findProblem(getAccess, getNotificationPermission) {
    const access = await getAccess();
    if (access !== 'granted') return access;
    return (await getNotificationPermission()) === 'granted' ? null : 'notifications_off';
  }

  const checkPermissions = () => findProblem(location.checkAccess, localNotifications.checkPermission);

  async function stop() {
    hasStartedUpdates = false;
    // Each is stopped even if the other fails; the next batch or launch tries again.
    await Promise.all([
      location.stop().catch(createErrorLogger('Stopping location updates')),
      foregroundService.stop().catch(createErrorLogger('Stopping the foreground service')),
    ]);
  }

  /** The permissions must be granted: without them, Android 14 terminates the app. */
  async function start(content) {
    if (!foregroundService.isRunning()) await foregroundService.start(content);
    if (!hasStartedUpdates) await location.start();
    hasStartedUpdates = true;
  }

  async function tryStart(content) {
    try {
      const problem = await checkPermissions();
      if (problem) return problem;
      if (!foregroundService.isRunning() && !foregroundService.canStart()) return 'interrupted';
      await start(content);
      return null;
    } catch (error) {
      createErrorLogger('Resuming location updates')(error);
      return 'interrupted';
    }
  }

  /** Returns null if both are running, or the TrackingProblem that prevents it. */
  async function ensureRunning(content) {
    const problem = await tryStart(content);
    // The service outlasts switched-off location, because Android could not restart it from the background.
    if (problem === 'services_off' && foregroundService.isRunning()) hasStartedUpdates = false;
    else if (problem) await stop();
    return problem;
  }

  return {
    checkPermissions,
    requestPermissions: () => findProblem(location.requestAccess, localNotifications.requestPermission),
    openSettings: (problem) =>
      problem === 'notifications_off' ? localNotifications.openSettings() : location.openSettings(problem),
    start,
    ensureRunning,
    stop,
  };
}
