import { millisecondsInHour } from 'date-fns/constants';
import { createErrorLogger } from './createErrorLogger.js';
import { parseValue, serializeValue } from './versionedJson.js';

const STORAGE_KEY = 'serverClock';
const MIN_CLOCK_STEP_MS = 2000;
const RETRY_INTERVAL_MS = 15_000;

const readDeviceClocks = () => ({ wallMs: Date.now(), monotonicMs: performance.now() });

/**
 * The server's time, estimated as the device's wall clock plus a persisted offset.
 * @param {object} dependencies
 * @param {() => Promise<{ nowMs: number }>} dependencies.fetchServerTime
 */
export function createServerClock({ fetchServerTime, storage, readClocks = readDeviceClocks }) {
  let offsetMs = 0;
  let previousClocks = readClocks();
  let validUntilMs = -Infinity;
  let synchronization = null;

  const restoration = storage
    .getItem(STORAGE_KEY)
    .then((text) => (offsetMs = parseValue(text)?.offsetMs ?? offsetMs))
    .catch(createErrorLogger('Reading the clock offset'));

  function setOffset(nextOffsetMs) {
    offsetMs = Math.round(nextOffsetMs);
    storage
      .setItem(STORAGE_KEY, serializeValue({ offsetMs }))
      .catch(createErrorLogger('Saving the clock offset'));
  }

  // The monotonic clock stops while a phone sleeps. A wall clock that falls behind it was therefore set back,
  // whereas one that runs ahead may be right, and only the server can tell.
  function readWallClockMs() {
    const clocks = readClocks();
    const stepMs = clocks.wallMs - previousClocks.wallMs - (clocks.monotonicMs - previousClocks.monotonicMs);
    previousClocks = clocks;
    if (Math.abs(stepMs) >= MIN_CLOCK_STEP_MS) validUntilMs = -Infinity;
    if (stepMs <= -MIN_CLOCK_STEP_MS) setOffset(offsetMs - stepMs);
    return clocks.wallMs;
  }

  async function measureOffset() {
    await restoration;
    const sentAtMs = readClocks().monotonicMs;
    const { nowMs } = await fetchServerTime();
    const roundTripMs = readClocks().monotonicMs - sentAtMs;
    const wallMs = readWallClockMs();
    // A cold start delays the request and not the response, so the true offset is near the minimum.
    const minOffsetMs = nowMs - wallMs;
    if (offsetMs < minOffsetMs || offsetMs > minOffsetMs + roundTripMs) setOffset(minOffsetMs);
    validUntilMs = wallMs + millisecondsInHour;
  }

  return {
    getNowMs: () => readWallClockMs() + offsetMs,
    /** Returns server time minus the device's wall clock. */
    getOffsetMs: () => offsetMs,
    waitUntilRestored: () => restoration,
    /** Measures the offset unless a recent measurement holds. On failure the previous offset stays. */
    async synchronize() {
      if (readWallClockMs() < validUntilMs) return;
      synchronization ??= measureOffset()
        .catch(() => (validUntilMs = readWallClockMs() + RETRY_INTERVAL_MS))
        .finally(() => (synchronization = null));
      await synchronization;
    },
  };
}
