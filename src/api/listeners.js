import { onSnapshot } from 'firebase/firestore';
import { convertSnapshot } from '../../functions/domain/documents.js';
import { DomainError } from '../../functions/domain/errors.js';
import { getBackoffDelayMs } from '../utils/backoff.js';

/**
 * The only caller of onSnapshot. After an error it subscribes again, with backoff, to `createTarget()`.
 * Returns the function that unsubscribes.
 */
export function subscribeWithBackoff(createTarget, { onNext, onError }) {
  let attemptIndex = 0;
  let retryTimer;
  let unsubscribe;

  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) attemptIndex = 0;
    onNext(snapshot);
  }

  function handleError(error) {
    retryTimer = setTimeout(subscribe, getBackoffDelayMs(attemptIndex++));
    onError(error);
  }

  function subscribe() {
    unsubscribe = onSnapshot(createTarget(), { includeMetadataChanges: true }, handleSnapshot, handleError);
  }

  subscribe();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

// An empty result from the cache says nothing about the server, so it is reported as being offline.
function subscribeToData(target, { onData, onError }, { convert, isEmpty }) {
  let hasServerResult = false;
  return subscribeWithBackoff(() => target, {
    onError,
    onNext(snapshot) {
      const isFromCache = snapshot.metadata.fromCache;
      hasServerResult ||= !isFromCache;
      if (hasServerResult || !isEmpty(snapshot)) onData(convert(snapshot), { isFromCache });
      else onError(new DomainError('offline', 'The listener has no connection and no cached result'));
    },
  });
}

/** `observer.onData` receives the document as plain data, or null if it does not exist. */
export const subscribeToDocument = (reference, observer) =>
  subscribeToData(reference, observer, {
    convert: convertSnapshot,
    isEmpty: (snapshot) => !snapshot.exists(),
  });

/** `observer.onData` receives an array of plain documents. */
export const subscribeToQuery = (query, observer) =>
  subscribeToData(query, observer, {
    convert: (snapshot) => snapshot.docs.map(convertSnapshot),
    isEmpty: (snapshot) => snapshot.empty,
  });
