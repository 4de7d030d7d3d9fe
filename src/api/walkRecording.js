// The requests of the phone that records a walk.
import {
  collection,
  doc,
  getDocsFromServer,
  orderBy,
  query,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import { convertSnapshot } from '../../functions/domain/documents.js';
import { convertRecordTime, getRecordId } from '../../functions/domain/walkRecords.js';
import { applyTimeout, callFunction } from './requests.js';

const SERVER_TIME_TIMEOUT_MS = 10_000;

export const fetchServerTime = (backend) =>
  callFunction(backend, 'getServerTime', {}, SERVER_TIME_TIMEOUT_MS);

export const startWalk = (backend, { bookingId, deviceId }) =>
  callFunction(backend, 'startWalk', { bookingId, deviceId });

export const endWalk = (backend, { bookingId, endedAtMs = null }) =>
  callFunction(backend, 'endWalk', { bookingId, endedAtMs });

export const uploadLateRecords = (backend, { bookingId, deviceId, streamName, records }) =>
  callFunction(backend, 'uploadLatePoints', { bookingId, deviceId, [streamName]: records });

/**
 * Has no timeout: the SDK keeps the batch and sends it until it is acknowledged or refused, so a second
 * attempt would only add a second write per record.
 */
export function writeRecords({ firestore }, { bookingId, streamName, records }) {
  const batch = writeBatch(firestore);
  for (const record of records) {
    batch.set(doc(firestore, 'walkSessions', bookingId, streamName, getRecordId(record.seq)), {
      ...convertRecordTime(record),
      sessionId: bookingId,
      receivedAt: serverTimestamp(),
    });
  }
  return batch.commit();
}

const fetchDocuments = async (recordQuery) =>
  (await applyTimeout(getDocsFromServer(recordQuery))).docs.map(convertSnapshot);

/** Returns the stored records of each stream, in seq order. */
export async function fetchRecords({ firestore }, { bookingId }) {
  const [points, walkEvents] = await Promise.all([
    fetchDocuments(query(collection(firestore, `walkSessions/${bookingId}/points`), orderBy('seq', 'asc'))),
    fetchDocuments(
      query(collection(firestore, `walkSessions/${bookingId}/walkEvents`), orderBy('seq', 'asc')),
    ),
  ]);
  return { points, walkEvents };
}
