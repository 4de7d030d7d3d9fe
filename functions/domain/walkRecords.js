// A record is a point or a walk event. Each stream numbers its records by seq, from 0.

/** The subcollections of a walk session. */
export const STREAM_NAMES = ['points', 'walkEvents'];

/** The most records per stream that one `uploadLatePoints` call accepts. */
export const MAX_LATE_RECORD_COUNT = 500;

export const getRecordId = (seq) => String(seq).padStart(8, '0');

/** Replaces `recordedAtMs`, the form in the queue and in callables, with the Date `recordedAt`. */
export const convertRecordTime = ({ recordedAtMs, ...fields }) => ({
  ...fields,
  recordedAt: new Date(recordedAtMs),
});
