import { DomainError } from '../../../functions/domain/errors.js';
import { convertRecordTime } from '../../../functions/domain/walkRecords.js';

export const PROVIDER_ID = 'provider-1';

export const createFirebaseError = (code) => Object.assign(new Error(code), { code });

/** Returns the fields of a booking that tracking reads: a 30-minute walk that starts now. */
export const createWalkBooking = (fields) => ({
  id: 'booking-1',
  providerId: PROVIDER_ID,
  pets: [{ name: 'Biscuit' }],
  start: new Date(),
  end: new Date(Date.now() + 30 * 60_000),
  ...fields,
});

// The same decisions as firestore.rules and functions/walks, which test/functions runs for real.
function createHandlers(sessions) {
  function getSession(bookingId) {
    if (!sessions.has(bookingId)) throw new DomainError('not-found', `No session has bookingId=${bookingId}`);
    return sessions.get(bookingId);
  }

  return {
    fetchRecords({ bookingId }) {
      const { points, walkEvents } = getSession(bookingId);
      return { points: points.map(convertRecordTime), walkEvents: walkEvents.map(convertRecordTime) };
    },
    fetchServerTime: (request, nowMs) => ({ nowMs }),
    startWalk({ bookingId, deviceId }, nowMs) {
      const active = [...sessions.values()].find(({ state }) => state === 'active');
      if (active && active.deviceId !== deviceId)
        throw new DomainError('walk-already-active', 'A session is active');
      if (!active && sessions.has(bookingId))
        throw new DomainError('invalid-transition', 'The session has ended');
      const session = { deviceId, state: 'active', startedAt: new Date(nowMs), points: [], walkEvents: [] };
      sessions.set(bookingId, active ?? session);
      return { startedAtMs: getSession(bookingId).startedAt.getTime() };
    },
    endWalk({ bookingId, endedAtMs }, nowMs) {
      const session = getSession(bookingId);
      const endedAt = new Date(Math.max(session.startedAt, Math.min(nowMs, endedAtMs ?? nowMs)));
      if (session.state === 'active') Object.assign(session, { state: 'ended', endedAt });
    },
    writeRecords({ bookingId, streamName, records }) {
      const session = sessions.get(bookingId);
      const isChanged = (record) =>
        JSON.stringify(session[streamName][record.seq] ?? record) !== JSON.stringify(record);
      if (session?.state !== 'active' || records.some(isChanged))
        throw createFirebaseError('permission-denied');
      for (const record of records) session[streamName][record.seq] = record;
    },
    uploadLateRecords({ bookingId, deviceId, streamName, records }) {
      const session = getSession(bookingId);
      if (session.deviceId !== deviceId) throw new DomainError('not-found', `Unknown deviceId=${deviceId}`);
      if (session.state !== 'ended') throw new DomainError('invalid-transition', 'The session is active');
      for (const record of records) {
        if (record.recordedAtMs <= session.endedAt) session[streamName][record.seq] ??= record;
      }
      return { endedAtMs: session.endedAt.getTime() };
    },
  };
}

/**
 * A server in memory. A session holds its `points` and `walkEvents` in arrays indexed by seq.
 * `fault` is null, 'fail' (requests fail), 'stall' (writes stay pending) or 'lose-response'.
 */
export function createFakeWalkServer() {
  const sessions = new Map();
  const handlers = createHandlers(sessions);
  const listeners = new Set();
  let idCount = 0;

  function executeRequest(name, request) {
    server.requests.push({ name, ...request });
    const result = handlers[name](request, server.getNowMs());
    server.onRequest?.();
    if (name === 'startWalk' || name === 'endWalk') listeners.forEach((listener) => listener());
    return result;
  }

  /** Returns the `api` of one process. As in the SDK, a write without a connection stays pending. */
  function createClientApi(connectivity) {
    const pendingWrites = [];
    const isConnected = () => connectivity.getState().isOnline && server.fault !== 'stall';

    async function sendRequest(name, request) {
      if (!isConnected() || server.fault === 'fail') throw createFirebaseError('functions/internal');
      const result = executeRequest(name, request);
      if (server.fault === 'lose-response') throw createFirebaseError('functions/deadline-exceeded');
      return result;
    }

    return {
      ...Object.fromEntries(
        Object.keys(handlers).map((name) => [name, (request) => sendRequest(name, request)]),
      ),
      async writeRecords(request) {
        while (!isConnected()) await new Promise((resolve) => pendingWrites.push(resolve));
        return sendRequest('writeRecords', request);
      },
      resetNetwork() {
        pendingWrites.splice(0).forEach((resume) => resume());
        listeners.forEach((listener) => listener());
      },
      subscribeToWalkSession({ bookingId }, { onData }) {
        async function emitSession() {
          await null;
          if (!isConnected() || server.fault) return;
          onData(sessions.has(bookingId) ? { ...sessions.get(bookingId) } : null, { isFromCache: false });
        }
        listeners.add(emitSession);
        emitSession();
        return () => listeners.delete(emitSession);
      },
      subscribeToAuthUser: (onChange) => onChange({ id: PROVIDER_ID }),
      createDocumentId: () => `device-${++idCount}`,
    };
  }

  const server = {
    fault: null,
    requests: [],
    sessions,
    createClientApi,
    getNowMs: () => Date.now(),
    getSession: (bookingId = 'booking-1') => sessions.get(bookingId),
    endFromAnotherDevice: (bookingId = 'booking-1') => executeRequest('endWalk', { bookingId }),
  };
  return server;
}
