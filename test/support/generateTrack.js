import { createHash } from 'node:crypto';
import { convertToRadians, METERS_PER_DEGREE, wrapLongitude } from '../../functions/domain/geo.js';

const START_MS = Date.parse('2030-06-01T12:00:00Z');

// Position error drifts with correlation time `correlationS`, as it does on phones.
const NOISE_PROFILES = {
  none: { sigmaM: 0, correlationS: 1, speedSigmaMps: 0, accuracyM: 5 },
  open: { sigmaM: 2.2, correlationS: 60, speedSigmaMps: 0.12, accuracyM: 4 },
  degraded: { sigmaM: 3, correlationS: 25, speedSigmaMps: 0.22, accuracyM: 5 },
};

/** Returns a function that returns standard normal values. */
function createNormalSource(seed) {
  let digest = String(seed);
  return () => {
    digest = createHash('md5').update(digest).digest();
    const [first, second] = [0, 4].map((offset) => (digest.readUInt32BE(offset) + 1) / 2 ** 32);
    return Math.sqrt(-2 * Math.log(first)) * Math.cos(2 * Math.PI * second);
  };
}

/** Returns a function that advances a Gauss-Markov process by 1 s and returns its value. */
function createDrift(getNormal, { sigmaM, correlationS }) {
  const retention = Math.exp(-1 / correlationS);
  let errorM = sigmaM * getNormal();
  return () => (errorM = retention * errorM + sigmaM * Math.sqrt(1 - retention ** 2) * getNormal());
}

export const offsetPosition = (position, { eastM = 0, northM = 0 }) => ({
  ...position,
  lat: position.lat + northM / METERS_PER_DEGREE,
  lng: wrapLongitude(position.lng + eastM / METERS_PER_DEGREE / Math.cos(convertToRadians(position.lat))),
});

/**
 * Returns one location sample per second along `legs`, with seeded noise. The track starts eastwards.
 * @param {{ durationS: number, speedMps: number, turnDegrees?: number }[]} legs Each turns left, then is straight.
 */
export function generateTrack(legs, { noise = 'none', seed = 1, origin = { lat: 45.5, lng: -122.6 } } = {}) {
  const profile = NOISE_PROFILES[noise];
  const getNormal = createNormalSource(seed);
  const [getEastErrorM, getNorthErrorM] = [createDrift(getNormal, profile), createDrift(getNormal, profile)];
  const samples = [];
  let [eastM, northM, heading] = [0, 0, 0];

  function appendSample(speedMps) {
    samples.push({
      timestampMs: START_MS + samples.length * 1000,
      ...offsetPosition(origin, { eastM: eastM + getEastErrorM(), northM: northM + getNorthErrorM() }),
      accuracyM: profile.accuracyM,
      speedMps: Math.max(0, speedMps + profile.speedSigmaMps * getNormal()),
    });
  }

  appendSample(legs[0].speedMps);
  for (const { durationS, speedMps, turnDegrees = 0 } of legs) {
    heading += convertToRadians(turnDegrees);
    for (let second = 0; second < durationS; second += 1) {
      eastM += speedMps * Math.cos(heading);
      northM += speedMps * Math.sin(heading);
      appendSample(speedMps);
    }
  }
  return samples;
}
