// Covers the error of the server clock's estimate.
const MAX_LEAD_MS = 2000;
// A sample that arrives later than this was delayed, cached or dated by a wrong clock.
const MAX_LAG_MS = 15_000;
// Two batches this far apart whose lags agree within the tolerance prove a running clock with a wrong offset.
const CONFIRMATION_INTERVAL_MS = 4000;
const LAG_TOLERANCE_MS = 2000;
// Samples that are only late need a longer proof, because a backlog that drains slowly looks the same.
const LATE_CONFIRMATION_INTERVAL_MS = 60_000;
const MAX_SUSPECT_BATCH_COUNT = 120;
const MAX_SAMPLE_KEY_COUNT = 600;

const compareTimestamps = (left, right) => left.timestampMs - right.timestampMs;

/**
 * Turns batches of samples, as the system delivers them, into one sequence in server time that is strictly
 * increasing, has no duplicates and lies between `startMs` and the present.
 *
 * A cached or misdated sample and a wrong clock look alike in one batch. The batch is therefore held as
 * suspect: a timely batch discards it, and a later batch with the same lag corrects the offset and releases it.
 */
export function createSampleTimeline({ serverClock, startMs }) {
  const sampleKeys = new Set();
  let suspectBatches = [];
  let correctionMs = 0;
  let lastTimestampMs = startMs - 1;

  function registerSample({ timestampMs, lat, lng }) {
    const key = `${timestampMs},${lat},${lng}`;
    if (!Number.isFinite(timestampMs) || sampleKeys.has(key)) return false;
    sampleKeys.add(key);
    if (sampleKeys.size > MAX_SAMPLE_KEY_COUNT) sampleKeys.delete(sampleKeys.values().next().value);
    return true;
  }

  const convertTimestamp = ({ timestampMs }) =>
    Math.round(timestampMs + serverClock.getOffsetMs() + correctionMs);

  function findConfirmingBatch({ receivedAtMs, offsetMs }, newestSample) {
    const timestampMs = convertTimestamp(newestSample);
    const isLate = timestampMs > lastTimestampMs && timestampMs <= receivedAtMs;
    const minIntervalMs = isLate ? LATE_CONFIRMATION_INTERVAL_MS : CONFIRMATION_INTERVAL_MS;
    return suspectBatches.find(
      (batch) =>
        receivedAtMs - batch.receivedAtMs >= minIntervalMs &&
        Math.abs(offsetMs - batch.offsetMs) < LAG_TOLERANCE_MS,
    );
  }

  function partitionSamples(samples, nowMs) {
    const accepted = [];
    const rejected = [];
    for (const sample of samples) {
      const timestampMs = Math.min(convertTimestamp(sample), nowMs);
      if (timestampMs > lastTimestampMs && convertTimestamp(sample) <= nowMs + MAX_LEAD_MS) {
        lastTimestampMs = timestampMs;
        accepted.push({ ...sample, timestampMs });
      } else {
        rejected.push(sample);
      }
    }
    return { accepted, rejected };
  }

  /** Returns the samples to record, with `timestampMs` in server time. */
  function addBatch(deliveredSamples) {
    let samples = deliveredSamples.filter(registerSample).sort(compareTimestamps);
    if (samples.length === 0) return [];
    const nowMs = serverClock.getNowMs();
    const batch = { receivedAtMs: nowMs, offsetMs: nowMs - samples.at(-1).timestampMs };

    const confirmingBatch = findConfirmingBatch(batch, samples.at(-1));
    if (confirmingBatch) {
      correctionMs = Math.min(batch.offsetMs, confirmingBatch.offsetMs) - serverClock.getOffsetMs();
      samples = [...suspectBatches.flatMap(({ rejected }) => rejected), ...samples].sort(compareTimestamps);
    }

    const { accepted, rejected } = partitionSamples(samples, nowMs);
    const isTimely = accepted.length > 0 && nowMs - lastTimestampMs <= MAX_LAG_MS;
    suspectBatches = isTimely
      ? []
      : [...suspectBatches, { ...batch, rejected }].slice(-MAX_SUSPECT_BATCH_COUNT);
    return accepted;
  }

  return {
    addBatch,
    /** True after the server clock was corrected backwards, past samples that were already accepted. */
    isAheadOfClock: () => lastTimestampMs > serverClock.getNowMs() + MAX_LEAD_MS,
  };
}
