import { createOutlierGate } from './filter/outlierGate.js';
import { createPointSelector } from './filter/pointSelector.js';
import { createPositionSmoother } from './filter/positionSmoother.js';
import { isUsableSample } from './filter/samples.js';

/**
 * @typedef {{ timestampMs: number, lat: number, lng: number, accuracyM: number }} FilteredPoint
 * @typedef {FilteredPoint & { speedMps: number | null }} LocationSample
 */

/**
 * Turns raw samples into the points of a route, whose haversine sum is the distance walked. The stages are
 * validation, outlier rejection, smoothing with stationary detection, and the "5 s or 10 m" rule. A sample that
 * is not newer than the previous one is dropped, so the caller corrects clock changes.
 * @param {{ lastPoint?: FilteredPoint | null }} [options] `lastPoint` continues a route after a restart.
 */
export function createLocationFilter({ lastPoint = null } = {}) {
  const outlierGate = createOutlierGate(lastPoint);
  const pointSelector = createPointSelector(lastPoint);
  let smoother = lastPoint && createPositionSmoother(lastPoint);
  let latestSample = lastPoint;

  function processSample(sample) {
    const { lat, lng } = smoother?.smoothPosition(sample) ?? sample;
    smoother ??= createPositionSmoother(sample);
    return pointSelector.selectPoint({
      timestampMs: sample.timestampMs,
      lat,
      lng,
      accuracyM: sample.accuracyM,
    });
  }

  return {
    /**
     * @param {LocationSample} sample
     * @returns {FilteredPoint | null} The first point is returned one sample late, once it is confirmed.
     */
    addSample(sample) {
      if (!isUsableSample(sample) || sample.timestampMs <= latestSample?.timestampMs) return null;
      latestSample = sample;
      const admittedSample = outlierGate.admitSample(sample);
      return admittedSample && processSample(admittedSample);
    },

    /** @returns {FilteredPoint | null} The final point; in a walk with no confirmed sample, the latest one. */
    flushPoint: () => (smoother ? pointSelector.flushPoint() : latestSample && processSample(latestSample)),
  };
}
