import { createEstimate, updateEstimate } from './kalman.js';
import { createMotionDetector } from './motionDetector.js';
import { createPlane, getPlaneDistanceM } from './plane.js';
import { GAP_S, getIntervalS } from './samples.js';

/** Stationary phones drift this far even when they report a better accuracy. */
const MIN_ERROR_M = 5;
/** An offset beyond multipath error is real, whatever the reported speed. */
const MAX_MULTIPATH_M = 45;
/** After a gap, an offset of this many times the error is real. */
const GAP_ERROR_FACTOR = 3;

const followsGap = (previous, sample) => !previous || getIntervalS(previous, sample) >= GAP_S;

/** Moves a position towards the Kalman estimate, by no more than the motion detector allows. */
export function createPositionSmoother(firstSample) {
  const plane = createPlane(firstSample);
  const motionDetector = createMotionDetector();
  const position = { x: 0, y: 0 };
  let latest = addEstimate(null, firstSample);

  function addEstimate(previous, rawSample) {
    const errorM = Math.max(rawSample.accuracyM, MIN_ERROR_M);
    const sample = { ...rawSample, ...plane.projectCoordinates(rawSample), errorM };
    const estimate = followsGap(previous, sample)
      ? createEstimate(sample)
      : updateEstimate(previous.estimate, sample, getIntervalS(previous, sample));
    return { ...sample, estimate };
  }

  function advancePosition(previous, sample) {
    const { estimate, errorM } = sample;
    const offsetM = getPlaneDistanceM(position, estimate);
    const maxOffsetM = followsGap(previous, sample) ? GAP_ERROR_FACTOR * errorM : MAX_MULTIPATH_M + errorM;
    const maxStepM = motionDetector.getMaxStepM(previous, sample);
    const fraction = offsetM > maxOffsetM || offsetM <= maxStepM ? 1 : maxStepM / offsetM;
    position.x += fraction * (estimate.x - position.x);
    position.y += fraction * (estimate.y - position.y);
  }

  return {
    /** Returns the corrected `{ lat, lng }` at the time of `rawSample`. */
    smoothPosition(rawSample) {
      const sample = addEstimate(latest, rawSample);
      advancePosition(latest, sample);
      latest = sample;
      return plane.unprojectPosition(position);
    },
  };
}
