import { summarizeRoute } from '../../functions/domain/route/summarizeRoute.js';
import { getRecordId } from '../../functions/domain/walkRecords.js';
import { createSamplePoints, POINT_INTERVAL_MS } from './sampleRoute.js';

const SAMPLE_MARK_TYPES_BY_SEQ = { 55: 'pee', 116: 'poo', 176: 'water', 236: 'pee' };
const BATCH_SIZE = 500;

const createSampleEvents = (points) =>
  points
    .filter(({ seq }) => seq in SAMPLE_MARK_TYPES_BY_SEQ)
    .map(({ seq, lat, lng, recordedAt }, index) => ({
      seq: index,
      type: SAMPLE_MARK_TYPES_BY_SEQ[seq],
      lat,
      lng,
      recordedAt,
    }));

export const getWalkRecordPath = (bookingId, collectionName, seq) =>
  `walkSessions/${bookingId}/${collectionName}/${getRecordId(seq)}`;

/** Stores points or events; `collectionName` is 'points' or 'walkEvents'. */
export async function seedWalkRecords({ db }, { bookingId, collectionName, records }) {
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    const batch = db.batch();
    for (const record of records.slice(index, index + BATCH_SIZE)) {
      const path = getWalkRecordPath(bookingId, collectionName, record.seq);
      batch.set(db.doc(path), { sessionId: bookingId, receivedAt: record.recordedAt, ...record });
    }
    await batch.commit();
  }
}

/**
 * Creates the walk of an in_progress or completed `booking`: by default a sample route with marks, from
 * `booking.startedAt` until now or `booking.completedAt`. Returns `{ session, points, events }`.
 */
export async function seedWalk(context, { booking, ...options }) {
  const { id: bookingId, ownerId, providerId } = booking;
  const {
    startedAt = booking.startedAt,
    endedAt = booking.completedAt,
    origin,
    pointCount = Math.floor(((endedAt ?? context.getNow()) - startedAt) / POINT_INTERVAL_MS) + 1,
    points = createSamplePoints(pointCount, { startedAt, origin }),
    events = createSampleEvents(points),
    ...fields
  } = options;
  const session = {
    bookingId,
    ownerId,
    providerId,
    deviceId: 'seeded-device',
    state: endedAt ? 'ended' : 'active',
    startedAt,
    endedAt,
    note: null,
    ...(endedAt ? summarizeRoute({ points, events, startedAt }) : { distanceM: 0, summary: null }),
    ...fields,
  };
  await context.db.doc(`walkSessions/${bookingId}`).set(session);
  await seedWalkRecords(context, { bookingId, collectionName: 'points', records: points });
  await seedWalkRecords(context, { bookingId, collectionName: 'walkEvents', records: events });
  return { session, points, events };
}
