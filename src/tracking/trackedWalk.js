import { createErrorLogger } from '../utils/createErrorLogger.js';
import { TRACKING_PROBLEMS } from './trackingProblems.js';
import { createWalkHistory } from './walkHistory.js';
import { createServiceContent, createWalkNotifications } from './walkNotifications.js';
import { createWalkRecorder } from './walkRecorder.js';

/**
 * What the screens know of a walk on this device.
 * @typedef {import('./storedWalk.js').WalkState & WalkProgress} WalkSnapshot
 *
 * @typedef {object} WalkProgress
 * @property {string} bookingId
 * @property {import('./trackingProblems.js').TrackingProblem | null} problem
 * @property {number} distanceM Of the whole walk.
 * @property {import('../../functions/domain/route/routeModel.js').Route} route
 * @property {object[]} events
 * @property {boolean} isHistoryComplete False while `route` and `events` lack what preceded a restart.
 * @property {number} pendingPointCount
 * @property {number | null} pendingSinceMs The time of the oldest record that the server lacks.
 */

/** Adds recording, phase changes and notifications to a stored walk. The caller serializes the calls. */
export function createTrackedWalk(storedWalk, { serverClock, locationTask, ...services }) {
  const { bookingId, queues, getState, updateState } = storedWalk;
  const history = createWalkHistory(queues);
  const recorder = createWalkRecorder({ queues, serverClock, onRecord: history.addRecord });
  const notifications = createWalkNotifications({ ...services, walk: storedWalk });
  let outage = null;
  let isStorageFull = false;

  const hasPhase = (phase) => getState().phase === phase;
  const getProblem = () => outage ?? (isStorageFull ? 'storage_full' : null);
  const listTimesMs = (getRecord) =>
    Object.values(queues).flatMap((queue) => getRecord(queue)?.recordedAtMs ?? []);

  function setOutage(problem, sinceMs) {
    const cause = TRACKING_PROBLEMS[problem]?.cause;
    if (cause && cause !== TRACKING_PROBLEMS[outage]?.cause) recorder.addEvent(cause, sinceMs);
    outage = problem;
  }

  /** Runs the location task and records `takeSamples()`, or records why that is impossible. */
  async function record(takeSamples) {
    const problem = await locationTask.ensureRunning(
      createServiceContent(storedWalk, serverClock.getNowMs()),
    );
    const nowMs = serverClock.getNowMs();
    // The samples wait for the next batch, by when the server has said whether the clock is right.
    if (!problem && serverClock.isVerifyingStep()) return;
    const samples = takeSamples();
    if (problem) {
      recorder.pause();
      setOutage(problem, nowMs);
      return;
    }
    recorder.resume();
    recorder.addSamples(samples);
    const deadlineMs = recorder.getPointDeadlineMs();
    setOutage(nowMs > deadlineMs ? 'weak_gps' : null, deadlineMs);
  }

  async function persist() {
    try {
      await storedWalk.persist();
      isStorageFull = false;
    } catch (error) {
      if (!isStorageFull) createErrorLogger('Saving the walk')(error);
      isStorageFull = true;
    }
  }

  /** @returns {WalkSnapshot} */
  function getSnapshot() {
    const pendingTimesMs = listTimesMs((queue) => queue.peekRecords(1)[0]);
    return {
      ...getState(),
      ...history.getSnapshot(),
      bookingId,
      problem: getProblem(),
      distanceM: queues.points.getLastRecord()?.distanceM ?? 0,
      pendingPointCount: queues.points.getPendingCount(),
      pendingSinceMs: pendingTimesMs.length > 0 ? Math.min(...pendingTimesMs) : null,
    };
  }

  return {
    ...storedWalk,
    hasPhase,
    getProblem,
    getSnapshot,
    record,
    persist,
    restoreHistory: history.restore,
    pause: recorder.pause,
    addEvent: recorder.addEvent,
    refreshNotifications: () =>
      notifications
        .refresh(getProblem(), serverClock.getNowMs())
        .catch(createErrorLogger('Updating notifications')),
    activate(startedAtMs) {
      if (hasPhase('starting')) updateState({ phase: 'active', startedAtMs });
    },
    /** Ends the walk on this device, after any record that was taken while the tap was queued. */
    endLocally(tappedAtMs) {
      if (!hasPhase('active')) return;
      recorder.pause();
      const endedAtMs = Math.max(tappedAtMs, ...listTimesMs((queue) => queue.getLastRecord()));
      updateState({ phase: 'ended', endedAtMs });
    },
    /** Adopts the end time of a session that has ended on the server. */
    endRemotely(endedAtMs) {
      recorder.pause();
      updateState({ phase: 'ended', endedAtMs, isSessionEnded: true });
    },
  };
}
