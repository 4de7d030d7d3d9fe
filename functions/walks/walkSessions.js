import { DomainError } from '../domain/errors.js';
import { getDocument, listDocuments } from '../middleware/documents.js';

export const getSessionReference = (db, bookingId) => db.doc(`walkSessions/${bookingId}`);

/** Reads an ended session. A caller who is not its provider gets `not-found`. */
export async function getEndedSession(db, { bookingId, userId }, transaction) {
  const session = await getDocument(getSessionReference(db, bookingId), transaction);
  if (session?.providerId !== userId) {
    throw new DomainError('not-found', `The caller provides no walk session with bookingId=${bookingId}`);
  }
  if (session.state !== 'ended') {
    throw new DomainError('invalid-transition', `Expected state=ended, found state=${session.state}`);
  }
  return session;
}

/** Returns the stored records of each stream, in seq order. */
export async function listRecords(db, bookingId, transaction) {
  const [points, walkEvents] = await Promise.all([
    listDocuments(db.collection(`walkSessions/${bookingId}/points`).orderBy('seq', 'asc'), transaction),
    listDocuments(db.collection(`walkSessions/${bookingId}/walkEvents`).orderBy('seq', 'asc'), transaction),
  ]);
  return { points, walkEvents };
}
