import { DomainError } from '../../functions/domain/errors.js';
import { MAX_LATE_RECORD_COUNT, STREAM_NAMES } from '../../functions/domain/walkRecords.js';
import { getBackoffDelayMs } from '../utils/backoff.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';

const BATCH_RECORD_COUNT = 100;
const STALL_TIMEOUT_MS = 10_000;

// The session, its route or the account was deleted. Every other error keeps the queue.
const isPermanentError = (error) =>
  error instanceof DomainError && ['not-found', 'account-missing'].includes(error.code);

/**
 * The only sender of one walk. It uploads each queue in seq order, deletes what the server acknowledges and,
 * once the walk has ended and the queues are empty, completes it.
 * @param {object} dependencies
 * @param {object} dependencies.walk From openStoredWalk.
 * @param {() => void} dependencies.onProgress A batch was acknowledged.
 * @param {(endedAtMs: number) => Promise<void>} dependencies.onSessionEnded
 * @param {() => Promise<void>} dependencies.onFinished The server needs nothing more; it must call `stop`.
 */
export function createWalkUploader({ api, walk, onProgress, onSessionEnded, onFinished }) {
  const { bookingId, queues } = walk;
  let currentRun = null;
  let attemptIndex = 0;
  let retryTimer = null;
  let stallTimer = null;
  let isStopped = false;

  const isWalkEnded = () => walk.getState().phase === 'ended';

  // After a restart an active walk would reuse the seq of a record that was uploaded but never stored.
  const getSendableCount = (queue) => (isWalkEnded() ? queue.getPendingCount() : queue.getSavedCount());
  const listSendableStreams = () => STREAM_NAMES.filter((name) => getSendableCount(queues[name]) > 0);
  const hasWork = () => !isStopped && (isWalkEnded() || listSendableStreams().length > 0);

  // A connection can die without an error or a connectivity event.
  function scheduleNetworkReset(resetIndex) {
    stallTimer = setTimeout(
      () => {
        api.resetNetwork();
        scheduleNetworkReset(resetIndex + 1);
      },
      STALL_TIMEOUT_MS + getBackoffDelayMs(resetIndex),
    );
  }

  async function writeRecords(request) {
    scheduleNetworkReset(0);
    try {
      await api.writeRecords(request);
    } finally {
      clearTimeout(stallTimer);
    }
  }

  async function uploadLateRecords(request) {
    const { endedAtMs } = await api.uploadLateRecords({ ...request, deviceId: walk.deviceId });
    await onSessionEnded(endedAtMs);
  }

  const completeWalk = () => api.endWalk({ bookingId, endedAtMs: walk.getState().endedAtMs });

  async function sendRecords(request) {
    if (walk.getState().isSessionEnded) return uploadLateRecords(request);
    try {
      return await writeRecords(request);
    } catch (error) {
      // The rules give no reason for a refusal; the callable says whether the session has ended.
      if (error.code !== 'permission-denied') throw error;
      if (isWalkEnded()) await completeWalk();
      return uploadLateRecords(request);
    }
  }

  async function uploadBatch(streamName) {
    const queue = queues[streamName];
    const { isSessionEnded, endedAtMs } = walk.getState();
    const maxCount = isSessionEnded ? MAX_LATE_RECORD_COUNT : BATCH_RECORD_COUNT;
    const batch = queue.peekRecords(Math.min(maxCount, getSendableCount(queue)));
    // Records from after an end on another device do not leave the phone.
    const records = batch
      .filter(({ recordedAtMs }) => !isSessionEnded || recordedAtMs <= endedAtMs)
      .map(({ distanceM, ...record }) => record);
    if (records.length > 0) await sendRecords({ bookingId, streamName, records });
    if (isStopped) return;
    // An upload is idempotent, so a record that could not be deleted only costs a write after a restart.
    await queue.acknowledge(batch.length).catch(createErrorLogger('Deleting uploaded records'));
  }

  async function uploadAll() {
    try {
      while (hasWork()) {
        const [streamName] = listSendableStreams();
        if (!streamName) {
          await completeWalk();
          return await onFinished();
        }
        await uploadBatch(streamName);
        attemptIndex = 0;
        onProgress();
      }
    } catch (error) {
      if (isStopped || !isPermanentError(error)) throw error;
      await onFinished();
    }
  }

  function scheduleRetry(error) {
    createErrorLogger('Uploading the walk')(error);
    if (!isStopped) retryTimer = setTimeout(runUpload, getBackoffDelayMs(attemptIndex++));
  }

  function runUpload() {
    clearTimeout(retryTimer);
    retryTimer = null;
    if (currentRun || !hasWork()) return;
    currentRun = uploadAll()
      .catch(scheduleRetry)
      .finally(() => {
        currentRun = null;
        requestUpload();
      });
  }

  /** Starts an upload, unless one is running or a retry is scheduled. */
  function requestUpload() {
    if (retryTimer === null) runUpload();
  }

  return {
    requestUpload,
    /** Resets the backoff. Resolves when the attempt has succeeded or failed. */
    async retryNow() {
      attemptIndex = 0;
      runUpload();
      await currentRun;
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      clearTimeout(stallTimer);
    },
  };
}
