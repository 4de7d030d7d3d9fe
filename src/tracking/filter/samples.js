const MAX_ACCURACY_M = 50;

/** After an interval this long, the previous velocity no longer predicts the position. */
export const GAP_S = 10;

export const getIntervalS = (from, to) => (to.timestampMs - from.timestampMs) / 1000;

/** Android reports speed 0 when it has no measurement, so 0 counts as missing. */
export const hasSpeed = ({ speedMps }) => Number.isFinite(speedMps) && speedMps > 0;

export function isUsableSample({ timestampMs, lat, lng, accuracyM }) {
  if (![timestampMs, lat, lng, accuracyM].every(Number.isFinite)) return false;
  // Some receivers report (0, 0) when they have no fix.
  if (lat === 0 && lng === 0) return false;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}
