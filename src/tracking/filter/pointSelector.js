import { getDistanceM } from '../../../functions/domain/geo.js';
import { getIntervalS } from './samples.js';

const POINT_INTERVAL_S = 5;
const POINT_DISTANCE_M = 10;
/** Without this tolerance, samples 2.49 s apart would give a point every 7.5 s. */
const TIMESTAMP_JITTER_S = 0.5;
/** A point is also kept where a straight line would shorten the path by this much. */
const MAX_CORNER_CUT_M = 1;

/** Applies the "every 5 s or 10 m" rule to corrected points. `lastPoint` may be null. */
export function createPointSelector(lastPoint) {
  let keptPoint = lastPoint;
  let pendingPoint = null;
  let pathM = 0;

  /** Keeps and returns the latest point; returns null if it is already kept. */
  function flushPoint() {
    if (!pendingPoint) return null;
    keptPoint = pendingPoint;
    pendingPoint = null;
    pathM = 0;
    return keptPoint;
  }

  function isDue(point) {
    const chordM = getDistanceM(keptPoint, point);
    return (
      getIntervalS(keptPoint, point) >= POINT_INTERVAL_S - TIMESTAMP_JITTER_S ||
      chordM >= POINT_DISTANCE_M ||
      pathM - chordM > MAX_CORNER_CUT_M
    );
  }

  /** Returns `point` if it is kept, otherwise null. */
  function selectPoint(point) {
    pathM += getDistanceM(pendingPoint ?? keptPoint ?? point, point);
    pendingPoint = point;
    return !keptPoint || isDue(point) ? flushPoint() : null;
  }

  return { selectPoint, flushPoint };
}
