import { getDistanceM } from '../../../functions/domain/geo.js';
import { GAP_S, getIntervalS, hasSpeed } from './samples.js';

const JOGGING_SPEED_MPS = 3;
const VEHICLE_SPEED_MPS = 50;
/** A position that no vehicle could reach but that persists this long shows that the accepted one was wrong. */
const RELOCATION_S = 60;

/** Whether `to` is close enough to `from` to need no confirmation. */
function isAdjacent(from, to) {
  const speedMps = JOGGING_SPEED_MPS + (hasSpeed(from) ? from.speedMps : 0);
  const rangeM = speedMps * Math.min(getIntervalS(from, to), GAP_S);
  return getDistanceM(from, to) <= rangeM + from.accuracyM + to.accuracyM;
}

const isReachable = (from, to) => getDistanceM(from, to) <= VEHICLE_SPEED_MPS * getIntervalS(from, to);

/**
 * Rejects isolated position jumps and accepts persistent ones. The first sample, and a distant one after a
 * gap, is a candidate until the next sample confirms it. Any other jump must persist for GAP_S.
 */
export function createOutlierGate(initialSample) {
  let accepted = initialSample;
  let candidate = null;
  let firstCandidate = null;

  function findConfirmedSample(sample) {
    if (accepted && isAdjacent(accepted, sample)) return sample;
    if (!candidate || !isReachable(candidate, sample)) {
      firstCandidate = sample;
      return null;
    }
    const persistenceS = getIntervalS(firstCandidate, sample);
    if (accepted && !isReachable(accepted, sample)) return persistenceS >= RELOCATION_S ? sample : null;
    if (persistenceS >= GAP_S) return sample;
    const followsGap = !accepted || getIntervalS(accepted, firstCandidate) >= GAP_S;
    return followsGap && isAdjacent(candidate, sample) ? candidate : null;
  }

  return {
    /** Returns `sample`, the candidate that it confirms, or null. */
    admitSample(sample) {
      const confirmedSample = findConfirmedSample(sample);
      accepted = confirmedSample ?? accepted;
      candidate = confirmedSample ? null : sample;
      return confirmedSample;
    },
  };
}
