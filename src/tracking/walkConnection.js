import { createErrorLogger } from '../utils/createErrorLogger.js';
import { createWalkUploader } from './walkUploader.js';

// Longer than a startWalk call can run on the server.
const START_CONFIRMATION_TIMEOUT_MS = 180_000;

/**
 * Joins a tracked walk to the server while its provider is signed in: it uploads the records and follows the
 * session, which reveals an end on another device and a start whose response was lost.
 * @param {object} dependencies
 * @param {(change: () => unknown) => Promise<void>} dependencies.applyChange Runs `change`, then reconciles.
 * @param {() => Promise<void>} dependencies.removeWalk
 */
export function connectWalk({ api, serverClock, walk, applyChange, removeWalk, onProgress }) {
  const onSessionEnded = (endedAtMs) => applyChange(() => walk.endRemotely(endedAtMs));
  const uploader = createWalkUploader({
    api,
    walk,
    onProgress,
    onSessionEnded,
    onFinished: () => applyChange(removeWalk),
  });

  async function adoptSession(session) {
    const { phase, startedAtMs } = walk.getState();
    if (session?.deviceId === walk.deviceId) walk.activate(session.startedAt.getTime());
    else if (phase === 'starting') {
      const hasTimedOut = serverClock.getNowMs() - startedAtMs > START_CONFIRMATION_TIMEOUT_MS;
      if (session || hasTimedOut) await removeWalk();
      return;
    }
    if (session?.state === 'ended') walk.endRemotely(session.endedAt.getTime());
  }

  const unsubscribe = api.subscribeToWalkSession(
    { bookingId: walk.bookingId },
    {
      onData(session, { isFromCache }) {
        if (!isFromCache)
          applyChange(() => adoptSession(session)).catch(createErrorLogger('Adopting the session'));
      },
      onError: createErrorLogger('Listening to the session'),
    },
  );

  return {
    requestUpload: uploader.requestUpload,
    retryNow: uploader.retryNow,
    close() {
      uploader.stop();
      unsubscribe();
    },
  };
}
