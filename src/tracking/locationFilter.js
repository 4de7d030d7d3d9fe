import { getDistanceM } from '../../functions/domain/geo.js';

/**
 * @typedef {{ timestampMs: number, lat: number, lng: number, accuracyM: number }} FilteredPoint
 * @typedef {FilteredPoint & { speedMps: number | null }} LocationSample
 */

export const MAX_ACCURACY_M = 50;

/** @param {{ lastPoint?: FilteredPoint | null }} [options] */
export function createLocationFilter({ lastPoint = null } = {}) {
  let latest = null;

  function flushPoint() {
    if (!latest || latest === lastPoint) return null;
    lastPoint = latest;
    return lastPoint;
  }

  function addSample({ speedMps, ...sample }) {
    const previous = latest ?? lastPoint;
    if (!(sample.accuracyM <= MAX_ACCURACY_M) || sample.timestampMs <= previous?.timestampMs) return null;
    latest = previous && speedMps === 0 ? { ...sample, lat: previous.lat, lng: previous.lng } : sample;
    const isDue =
      !lastPoint ||
      latest.timestampMs - lastPoint.timestampMs >= 4500 ||
      getDistanceM(lastPoint, latest) >= 10;
    return isDue ? flushPoint() : null;
  }

  return { addSample, flushPoint };
}
