/** Acceleration noise density, in m²/s³: a walker changes velocity by about 0.7 m/s in a second. */
const ACCELERATION_NOISE = 0.5;
/** In (m/s)²: the initial velocity is unknown, up to a brisk walk. */
const INITIAL_VELOCITY_VARIANCE = 4;

/** Returns the state of a constant-velocity Kalman filter at `sample`. Both axes share one covariance. */
export const createEstimate = ({ x, y, errorM }) => ({
  x,
  y,
  velocityX: 0,
  velocityY: 0,
  positionVariance: errorM ** 2,
  covariance: 0,
  velocityVariance: INITIAL_VELOCITY_VARIANCE,
});

function predictEstimate(estimate, intervalS) {
  const { x, y, velocityX, velocityY, positionVariance, covariance, velocityVariance } = estimate;
  const addedVariance = ACCELERATION_NOISE * intervalS;
  return {
    x: x + velocityX * intervalS,
    y: y + velocityY * intervalS,
    velocityX,
    velocityY,
    positionVariance:
      positionVariance + 2 * covariance * intervalS + (velocityVariance + addedVariance / 3) * intervalS ** 2,
    covariance: covariance + (velocityVariance + addedVariance / 2) * intervalS,
    velocityVariance: velocityVariance + addedVariance,
  };
}

/** Returns the state after `sample`, which was measured `intervalS` after `estimate`. */
export function updateEstimate(estimate, sample, intervalS) {
  const predicted = predictEstimate(estimate, intervalS);
  // Consecutive errors are correlated, so a sample's weight is proportional to the interval that it covers.
  const residualVariance = predicted.positionVariance + sample.errorM ** 2 / intervalS;
  const positionGain = predicted.positionVariance / residualVariance;
  const velocityGain = predicted.covariance / residualVariance;
  const residualX = sample.x - predicted.x;
  const residualY = sample.y - predicted.y;
  return {
    x: predicted.x + positionGain * residualX,
    y: predicted.y + positionGain * residualY,
    velocityX: predicted.velocityX + velocityGain * residualX,
    velocityY: predicted.velocityY + velocityGain * residualY,
    positionVariance: predicted.positionVariance * (1 - positionGain),
    covariance: predicted.covariance * (1 - positionGain),
    velocityVariance: predicted.velocityVariance - velocityGain * predicted.covariance,
  };
}
