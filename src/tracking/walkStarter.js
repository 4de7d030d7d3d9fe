import { Mutex } from 'async-mutex';
import { DomainError } from '../../functions/domain/errors.js';
import { formatPetNames } from '../../functions/domain/petNames.js';
import { applyTimeout } from '../api/requests.js';
import { createServiceContent } from './walkNotifications.js';

/**
 * Start Walk. The steps that can be undone come first, and the server's confirmation last. After any failure
 * the walk is not awaited any more, so the reconciliation that follows stops the location task.
 */
export function createWalkStarter({ api, serverClock, connectivity, locationTask, registry, applyChange }) {
  const mutex = new Mutex();
  let awaitedWalk = null;

  async function saveStartingWalk(booking) {
    const ids = { userId: booking.providerId, bookingId: booking.id, deviceId: api.createDocumentId() };
    const state = {
      phase: 'starting',
      petNames: formatPetNames(booking.pets),
      bookedStartMs: booking.start.getTime(),
      bookedEndMs: booking.end.getTime(),
      endedAtMs: null,
      isSessionEnded: false,
    };
    // A retry keeps its deviceId, because the earlier attempt may have reached the server.
    const walk = registry.getWalk(booking.id) ?? (await registry.openWalk(ids, state));
    if (!walk.hasPhase('starting')) {
      throw new DomainError('invalid-transition', `The walk with bookingId=${booking.id} has ended`);
    }
    walk.updateState({ startedAtMs: serverClock.getNowMs() });
    await walk.persist();
    return walk;
  }

  async function prepareWalk(booking) {
    const activeWalk = registry.findWalk('active');
    if (activeWalk?.bookingId === booking.id) return activeWalk;
    if (activeWalk) {
      throw new DomainError(
        'walk-already-active',
        `The walk with bookingId=${activeWalk.bookingId} is active`,
      );
    }
    const walk = await saveStartingWalk(booking);
    const problem = walk.getProblem() ?? (await locationTask.checkPermissions());
    if (problem) {
      throw new DomainError('tracking-blocked', `Cannot record with problem=${problem}`, { problem });
    }
    await locationTask.start(createServiceContent(walk, serverClock.getNowMs())).catch((error) => {
      throw new DomainError('tracking-failed', error.message);
    });
    awaitedWalk = walk;
    return walk;
  }

  async function confirmWalk(walk) {
    try {
      const { startedAtMs } = await api.startWalk({
        bookingId: walk.bookingId,
        deviceId: walk.deviceId,
      });
      await applyChange(() => walk.activate(startedAtMs));
    } catch (error) {
      await applyChange(async () => {
        awaitedWalk = null;
        // Only a refusal proves that no session exists. Otherwise the walk's connection finds out.
        if (error instanceof DomainError && walk.hasPhase('starting')) await registry.removeWalk(walk);
      });
      if (walk.hasPhase('starting')) throw error;
    }
  }

  async function startWalk(booking) {
    if (!connectivity.getState().isOnline) throw new DomainError('offline', 'startWalk needs a connection');
    await serverClock.synchronize();
    // The server counts the previous walk as active until its upload has finished.
    if (registry.findWalk('ended')) await applyTimeout(registry.retryUploads());
    if (registry.findWalk('ended')) {
      throw new DomainError('offline', 'The previous walk could not be uploaded');
    }
    await confirmWalk(await applyChange(() => prepareWalk(booking)));
  }

  return {
    /** Rejects with code `tracking-blocked` and `details.problem` if a permission or storage is missing. */
    startWalk: (booking) => mutex.runExclusive(() => startWalk(booking)),
    isAwaitingServer: () => awaitedWalk?.hasPhase('starting') ?? false,
  };
}
