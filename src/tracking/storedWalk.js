import { STREAM_NAMES } from '../../functions/domain/walkRecords.js';
import { getUserStorageKey } from '../utils/storageKeys.js';
import { openRecordQueue } from './recordQueue.js';
import { parseValue, serializeValue } from './versionedJson.js';

/**
 * @typedef {object} WalkState
 * @property {'starting' | 'active' | 'ended'} phase `starting` until the server confirms the session; `ended`
 *   from End Walk until the server has everything, when the walk is removed from the device.
 * @property {string} petNames
 * @property {number} bookedStartMs
 * @property {number} bookedEndMs
 * @property {number} startedAtMs While `starting`, the time of the Start Walk tap.
 * @property {number | null} endedAtMs
 * @property {boolean} isSessionEnded Whether the server is known to have ended the session, at `endedAtMs`.
 */

// deviceId is random for each walk; the session stores it to identify its recorder.
const getWalkKey = ({ userId, bookingId, deviceId }) =>
  getUserStorageKey(userId, `walk:${bookingId}:${deviceId}`);
const ID_GROUP = '([^:]+)';
const WALK_KEY_PATTERN = new RegExp(
  `^${getWalkKey({ userId: ID_GROUP, bookingId: ID_GROUP, deviceId: ID_GROUP })}`,
);

/** Returns `{ userId, bookingId, deviceId }` for every stored walk. It needs no sign-in, and so no network. */
export async function listStoredWalkIds(storage) {
  const idsByKey = new Map();
  for (const key of await storage.getAllKeys()) {
    const [walkKey, userId, bookingId, deviceId] = WALK_KEY_PATTERN.exec(key) ?? [];
    if (walkKey) idsByKey.set(walkKey, { userId, bookingId, deviceId });
  }
  return [...idsByKey.values()];
}

// Queues without a state belong to a walk that ended while storage was full; see persistState.
function deriveEndedState(queues) {
  const timesMs = Object.values(queues).map((queue) => queue.getLastRecord()?.recordedAtMs ?? 0);
  const endedAtMs = Math.max(...timesMs);
  return {
    phase: 'ended',
    startedAtMs: queues.points.peekRecords(1)[0]?.recordedAtMs ?? endedAtMs,
    endedAtMs,
  };
}

/** Opens a walk's state and its queues. `initialState` replaces the stored state. */
export async function openStoredWalk(storage, ids, initialState) {
  const key = getWalkKey(ids);
  const queues = {};
  for (const streamName of STREAM_NAMES) {
    queues[streamName] = await openRecordQueue(storage, `${key}:${streamName}:`);
  }
  let savedState = initialState ? null : (parseValue(await storage.getItem(key)) ?? deriveEndedState(queues));
  let state = initialState ?? savedState;

  async function persistState() {
    const currentState = state;
    if (currentState === savedState) return;
    try {
      await storage.setItem(key, serializeValue(currentState));
      savedState = currentState;
    } catch (error) {
      // A removal needs no space, and keeps a restart from resuming a walk that has ended.
      if (currentState.phase === 'ended') await storage.removeItem(key);
      throw error;
    }
  }

  return {
    ...ids,
    queues,
    /** @returns {WalkState} */
    getState: () => state,
    /** Changes the state in memory; `persist` stores it. */
    updateState(changes) {
      state = { ...state, ...changes };
    },
    async persist() {
      await persistState();
      for (const queue of Object.values(queues)) await queue.persist();
    },
    async remove() {
      for (const queue of Object.values(queues)) await queue.clear();
      await storage.removeItem(key);
    },
  };
}
