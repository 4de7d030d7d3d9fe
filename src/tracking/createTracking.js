import { Mutex } from 'async-mutex';
import { DomainError } from '../../functions/domain/errors.js';
import { createBatteryTip } from './batteryTip.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { createLocationTask } from './locationTask.js';
import { cancelWalkNotifications } from './walkNotifications.js';
import { createWalkRegistry } from './walkRegistry.js';
import { createWalkStarter } from './walkStarter.js';

// Switching location off or losing GPS produces no batch, so silence is found by polling.
const POLL_INTERVAL_MS = 10_000;
const FINAL_UPLOAD_TIMEOUT_MS = 10_000;

/**
 * The owner of all tracking on this device. Every change runs under one mutex and ends by making the location
 * task match the walks' state. Nothing under the mutex awaits the network.
 */
export function createTracking(services) {
  const { api, serverClock, connectivity, location, localNotifications, appState } = services;
  const mutex = new Mutex();
  const locationTask = createLocationTask(services);
  const registry = createWalkRegistry({ ...services, locationTask, applyChange });
  const starter = createWalkStarter({ ...services, locationTask, registry, applyChange });
  const incomingBatches = [];
  let queuedReconciliation = null;
  let pollTimer;

  const takeSamples = () => incomingBatches.splice(0).flat();

  async function enforceState() {
    clearTimeout(pollTimer);
    const walk = registry.findWalk('active');
    if (walk) {
      pollTimer = setTimeout(reconcileTracking, POLL_INTERVAL_MS);
      if (connectivity.getState().isOnline) serverClock.synchronize();
      await walk.record(takeSamples);
      await registry.persistWalks();
      registry.publishWalks();
      await walk.refreshNotifications();
      return;
    }
    takeSamples();
    // In parallel, so that slow storage cannot delay the stop, nor a slow stop the saving of the end.
    await Promise.all([starter.isAwaitingServer() || locationTask.stop(), registry.persistWalks()]);
    registry.publishWalks();
    // An unreadable stored walk may be active, and its scheduled warning tells the walker.
    if (!registry.isLoaded()) return;
    await cancelWalkNotifications(localNotifications).catch(createErrorLogger('Cancelling notifications'));
  }

  function applyChange(change) {
    return mutex.runExclusive(async () => {
      await registry.loadWalks();
      try {
        return await change();
      } finally {
        await enforceState();
      }
    });
  }

  /** Callers that arrive while a reconciliation is queued share it, which also merges their batches. */
  function reconcileTracking() {
    queuedReconciliation ??= applyChange(() => {
      queuedReconciliation = null;
    });
    return queuedReconciliation;
  }

  async function handleBatch({ samples }) {
    incomingBatches.push(samples);
    await reconcileTracking();
    // The task is now stopped, so the headless runtime ends with this handler: its last chance to tell the owner.
    if (registry.findWalk('active')?.getProblem() === 'interrupted' && connectivity.getState().isOnline) {
      await registry.waitUntilDelivered(FINAL_UPLOAD_TIMEOUT_MS);
    }
  }

  location.setBatchHandler(handleBatch);
  appState.subscribe((isActive) => isActive && reconcileTracking().then(registry.retryUploads));
  api.subscribeToAuthUser((user) => applyChange(() => registry.setUserId(user?.id ?? null)));
  connectivity.subscribe(({ isOnline }, previous) => {
    if (!isOnline || previous.isOnline) return;
    api.resetNetwork();
    registry.retryUploads();
  });
  reconcileTracking();

  return {
    store: registry.store,
    reconcileTracking,
    startWalk: starter.startWalk,
    /** Resolves once sharing has stopped. The upload and the booking's completion follow by themselves. */
    async endWalk(bookingId) {
      const tappedAtMs = serverClock.getNowMs();
      await applyChange(() => registry.getWalk(bookingId)?.endLocally(tappedAtMs));
      registry.retryUploads();
    },
    /** `type` is one of MARK_TYPES. */
    addMark: (type) =>
      applyChange(() => {
        const walk = registry.findWalk('active');
        if (!walk) throw new DomainError('invalid-transition', `A mark of type=${type} needs an active walk`);
        walk.addEvent(type, serverClock.getNowMs());
      }),
    /** Completes the route and events of a walk that was resumed after a restart. */
    async restoreHistory(bookingId) {
      const serverRecords = await api.fetchRecords({ bookingId });
      await applyChange(() => registry.getWalk(bookingId)?.restoreHistory(serverRecords));
    },
    /** Returns the error code that refuses a sign-out, or null. */
    async getSignOutBlocker() {
      await reconcileTracking();
      if (registry.findWalk('active') || starter.isAwaitingServer()) return 'walk-active';
      return registry.findWalk('ended') ? 'walk-unsent' : null;
    },
    /** Both return a TrackingProblem, or null if a walk can be recorded. */
    checkPermissions: locationTask.checkPermissions,
    requestPermissions: locationTask.requestPermissions,
    openSettings: locationTask.openSettings,
    batteryTip: createBatteryTip(services),
  };
}
