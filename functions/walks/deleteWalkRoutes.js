import { STREAM_NAMES } from '../domain/walkRecords.js';
import { iteratePages } from '../middleware/documents.js';
import { deleteMatches } from '../middleware/writeMatches.js';

const SESSION_PAGE_SIZE = 20;

async function deleteRoute(db, snapshot) {
  // Clearing deviceId first refuses late uploads; clearing summary last marks the session as done.
  if (snapshot.get('deviceId') === null && snapshot.get('summary') === null) return;
  await snapshot.ref.update({ deviceId: null });
  await Promise.all(STREAM_NAMES.map((streamName) => deleteMatches(db, snapshot.ref.collection(streamName))));
  await snapshot.ref.update({ summary: null, note: null });
}

/**
 * Deletes the positions and notes of the walks that `userId` booked or provided, and keeps their times and
 * distance. A repeat continues an interrupted run.
 */
export async function deleteWalkRoutes({ db }, userId) {
  const queries = [
    db.collection('walkSessions').where('ownerId', '==', userId),
    db.collection('walkSessions').where('providerId', '==', userId),
  ];
  for (const query of queries) {
    for await (const snapshots of iteratePages(query, SESSION_PAGE_SIZE)) {
      await Promise.all(snapshots.map((snapshot) => deleteRoute(db, snapshot)));
    }
  }
}
