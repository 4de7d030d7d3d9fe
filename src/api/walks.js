import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import { convertSnapshot } from '../../functions/domain/documents.js';
import { subscribeToDocument, subscribeToQuery, subscribeWithBackoff } from './listeners.js';
import { callFunction, fetchPage } from './requests.js';

// The SDK visits every document of a result for each snapshot, and a reconnect can bill them all again.
const MAX_LISTENED_POINT_COUNT = 60;

export const subscribeToWalkSession = ({ firestore }, { bookingId }, observer) =>
  subscribeToDocument(doc(firestore, 'walkSessions', bookingId), observer);

export const subscribeToWalkEvents = ({ firestore }, { bookingId }, observer) =>
  subscribeToQuery(
    query(collection(firestore, `walkSessions/${bookingId}/walkEvents`), orderBy('seq', 'asc')),
    observer,
  );

const createPointsQuery = (firestore, bookingId, afterSeq) =>
  query(
    collection(firestore, `walkSessions/${bookingId}/points`),
    where('seq', '>', afterSeq),
    orderBy('seq', 'asc'),
  );

/**
 * `observer.onData` receives the points that are new or rewritten since its last call, in seq order.
 * After an error, and whenever its result has grown large, the listener resumes after the last seq.
 */
export function subscribeToWalkPoints({ firestore }, { bookingId, afterSeq = -1 }, { onData, onError }) {
  let lastSeq = afterSeq;
  let hasWithheldChanges = false;
  let unsubscribe;

  function handleSnapshot(snapshot) {
    // The cache may hold another listener's later points without the earlier ones.
    if (snapshot.metadata.fromCache) {
      hasWithheldChanges = true;
      onData([], { isFromCache: true });
      return;
    }
    const documents = hasWithheldChanges
      ? snapshot.docs
      : snapshot.docChanges().flatMap((change) => (change.type === 'removed' ? [] : change.doc));
    const points = documents.map(convertSnapshot);
    hasWithheldChanges = false;
    lastSeq = Math.max(lastSeq, points.at(-1)?.seq ?? lastSeq);
    if (snapshot.size >= MAX_LISTENED_POINT_COUNT) {
      unsubscribe();
      subscribe();
    }
    onData(points, { isFromCache: false });
  }

  function subscribe() {
    unsubscribe = subscribeWithBackoff(() => createPointsQuery(firestore, bookingId, lastSeq), {
      onNext: handleSnapshot,
      onError,
    });
  }

  subscribe();
  return () => unsubscribe();
}

/** Resolves once the server has answered a read of the walk's points, which proves this phone's connection. */
export async function checkWalkConnection({ firestore }, { bookingId }) {
  await fetchPage(createPointsQuery(firestore, bookingId, -1), null, 1);
}

export const saveWalkNote = (backend, { bookingId, note }) =>
  callFunction(backend, 'saveWalkNote', { bookingId, note });
