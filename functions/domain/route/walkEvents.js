export const MARK_TYPES = ['pee', 'poo', 'water'];
export const OUTAGE_CAUSES = ['weak_gps', 'location_off', 'permission_revoked', 'tracking_interrupted'];

export const listMarks = (events) => events.filter(({ type }) => MARK_TYPES.includes(type));

/** Returns the last outage cause that the walker's phone reported from `startMs` until `endMs`, or null. */
export function findOutageCause(events, { startMs, endMs = Infinity }) {
  const event = events.findLast(
    ({ type, recordedAt }) => OUTAGE_CAUSES.includes(type) && recordedAt >= startMs && recordedAt < endMs,
  );
  return event?.type ?? null;
}
