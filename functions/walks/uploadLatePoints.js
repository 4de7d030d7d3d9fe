import { DomainError } from '../domain/errors.js';
import { summarizeRoute } from '../domain/route/summarizeRoute.js';
import { uploadLatePointsSchema } from '../domain/schemas/walk.js';
import { convertRecordTime, getRecordId, STREAM_NAMES } from '../domain/walkRecords.js';
import { defineCallable } from '../middleware/definitions.js';
import { getEndedSession, getSessionReference, listRecords } from './walkSessions.js';

function selectNewRecords(uploadedRecords, storedRecords, { endedAt }) {
  const recordsBySeq = new Map(uploadedRecords.map((record) => [record.seq, convertRecordTime(record)]));
  for (const { seq } of storedRecords) recordsBySeq.delete(seq);
  return [...recordsBySeq.values()].filter(({ recordedAt }) => recordedAt <= endedAt);
}

/**
 * Takes the records that the recording device still held when the session ended. Those recorded after
 * `endedAt` are discarded, and stored records are never replaced.
 */
export const uploadLatePoints = defineCallable({
  role: 'provider',
  schema: uploadLatePointsSchema,
  options: { memory: '1GiB' },
  handler: ({ db, getNow }, { userId, input }) =>
    db.runTransaction(async (transaction) => {
      const { bookingId, deviceId } = input;
      const session = await getEndedSession(db, { bookingId, userId }, transaction);
      if (session.deviceId !== deviceId) {
        throw new DomainError('not-found', `deviceId=${deviceId} is not the recorder of this session`);
      }
      const reference = getSessionReference(db, bookingId);
      const records = await listRecords(db, bookingId, transaction);
      for (const streamName of STREAM_NAMES) {
        const newRecords = selectNewRecords(input[streamName], records[streamName], session);
        for (const record of newRecords) {
          const document = { ...record, sessionId: bookingId, receivedAt: getNow() };
          transaction.create(reference.collection(streamName).doc(getRecordId(record.seq)), document);
        }
        records[streamName] = records[streamName]
          .concat(newRecords)
          .sort((left, right) => left.seq - right.seq);
      }
      const { startedAt, endedAt } = session;
      transaction.update(
        reference,
        summarizeRoute({ points: records.points, events: records.walkEvents, startedAt }),
      );
      return { endedAtMs: endedAt.getTime() };
    }),
});
