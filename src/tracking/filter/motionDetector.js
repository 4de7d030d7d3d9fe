import { getPlaneDistanceM } from './plane.js';
import { GAP_S, getIntervalS, hasSpeed } from './samples.js';

/** Below this speed the walker is stationary. */
const MIN_SPEED_MPS = 0.4;
/** Phones underreport walking speed by up to 15 %; displacement beyond this factor is position noise. */
const MAX_SPEED_FACTOR = 1.2;
/** The displacement that starts motion must occur within this time per meter of error; drift is slower. */
const WINDOW_S_PER_ERROR_M = 3;

function getSpeedMps(previous, sample) {
  if (hasSpeed(sample)) return sample.speedMps;
  const intervalS = getIntervalS(previous, sample);
  const stepSpeedMps = getPlaneDistanceM(previous, sample) / intervalS;
  if (intervalS >= GAP_S) return stepSpeedMps;
  // The step detects a phone that holds its position; the estimated velocity detects one that jitters.
  return Math.min(stepSpeedMps, Math.hypot(sample.estimate.velocityX, sample.estimate.velocityY));
}

/** Tells walking from the drift of a stationary phone. Samples carry `x`, `y`, `errorM` and `estimate`. */
export function createMotionDetector() {
  let isMoving = false;
  let windowSamples = [];

  function detectStart(previous, sample) {
    const isInWindow = (start) => getIntervalS(start, sample) <= WINDOW_S_PER_ERROR_M * sample.errorM;
    windowSamples = [...windowSamples.filter(isInWindow), previous];
    const displacementM = getPlaneDistanceM(windowSamples[0].estimate, sample.estimate);
    // A measured speed is independent evidence; without one, the displacement must be twice as large.
    return displacementM >= sample.errorM * (hasSpeed(sample) ? 1 : 2);
  }

  return {
    /**
     * Returns the distance that the walker may have covered: 0 while stationary, Infinity while moving at an
     * unknown speed. At the start of motion it includes the distance covered during detection.
     */
    getMaxStepM(previous, sample) {
      const speedMps = getSpeedMps(previous, sample);
      const wasMoving = isMoving;
      if (speedMps < MIN_SPEED_MPS) windowSamples = [];
      isMoving = speedMps >= MIN_SPEED_MPS && (wasMoving || detectStart(previous, sample));
      if (!isMoving) return 0;
      if (!hasSpeed(sample)) return Infinity;
      return MAX_SPEED_FACTOR * speedMps * getIntervalS(wasMoving ? previous : windowSamples[0], sample);
    },
  };
}
