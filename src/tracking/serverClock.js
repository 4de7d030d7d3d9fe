import { millisecondsInHour } from 'date-fns/constants';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { parseValue, serializeValue } from './versionedJson.js';

const STORAGE_KEY = 'serverClock';
const MIN_BACKWARD_STEP_MS = 2000;
const MIN_FORWARD_STEP_MS = 15_000;
const RETRY_INTERVAL_MS = 15_000;

const readClocks = () => ({ wallMs: Date.now(), monotonicMs: performance.now() });

/**
 * The server's time, estimated as the device's wall clock plus a persisted offset.
 * @param {object} dependencies
 * @param {() => Promise<{ nowMs: number }>} dependencies.fetchServerTime
 */
export function createServerClock({ fetchServerTime, storage }) {
  let offsetMs = 0;
  let previousClocks = readClocks();
  let validUntilMs = -Infinity;
  let measurement = null;
  let hasUnverifiedStep = false;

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
    if (stepMs <= -MIN_BACKWARD_STEP_MS) {
      setOffset(offsetMs - stepMs);
      validUntilMs = -Infinity;
    } else if (stepMs >= MIN_FORWARD_STEP_MS) {
      hasUnverifiedStep = true;
      startMeasurement();
    }
    return clocks.wallMs;
  }

  async function measureOffset() {
    await restoration;
    const sentAtMs = performance.now();
    const { nowMs } = await fetchServerTime();
    const roundTripMs = performance.now() - sentAtMs;
    // A cold start delays the request and not the response, so the true offset is near the minimum.
    const minOffsetMs = nowMs - readWallClockMs();
    if (offsetMs < minOffsetMs || offsetMs > minOffsetMs + roundTripMs) setOffset(minOffsetMs);
  }

  function finishMeasurement(validityMs) {
    validUntilMs = readWallClockMs() + validityMs;
    measurement = null;
    hasUnverifiedStep = false;
  }

  function startMeasurement() {
    measurement ??= measureOffset().then(
      () => finishMeasurement(millisecondsInHour),
      () => finishMeasurement(RETRY_INTERVAL_MS),
    );
  }

  return {
    getNowMs: () => readWallClockMs() + offsetMs,
    /** Returns server time minus the device's wall clock. */
    getOffsetMs: () => offsetMs,
    /** True from a forward step of the wall clock until the server has answered or the request has failed. */
    isVerifyingStep: () => hasUnverifiedStep,
    waitUntilRestored: () => restoration,
    /** Measures the offset unless a recent measurement holds. On failure the previous offset stays. */
    async synchronize() {
      if (readWallClockMs() >= validUntilMs) startMeasurement();
      await measurement;
    },
  };
}
