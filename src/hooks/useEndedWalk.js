import { useMemo, useState } from 'react';
import { createWalkReport } from '../../functions/domain/route/walkReport.js';
import { subscribeToWalkSession } from '../api/walks.js';
import { useStoredRoute } from './useStoredRoute.js';
import { useSubscription } from './useSubscription.js';
import { useUnsentWalk } from './useUnsentWalk.js';

const addReport = (walk) => ({ ...walk, report: walk.route && createWalkReport(walk) });

/**
 * Returns the session's async result and `walk`, which is null until the walk has ended. On a walker's phone
 * that has not yet uploaded the end, `walk` is the local record and has `isUnsent`. `walk.route` and
 * `walk.report` are null if the route is not available.
 */
export function useEndedWalk(bookingId) {
  const sessionResult = useSubscription(subscribeToWalkSession, { bookingId });
  const session = sessionResult.data;
  const storedRoute = useStoredRoute(session);

  // The upload is confirmed before the listener delivers the ended session; the local record bridges that.
  const unsentWalk = useUnsentWalk(bookingId);
  const [localWalk, setLocalWalk] = useState(unsentWalk);
  if (unsentWalk && unsentWalk !== localWalk) setLocalWalk(unsentWalk);

  const walk = useMemo(() => {
    if (session?.state === 'ended') return addReport({ ...session, route: null, ...storedRoute });
    return localWalk && addReport({ ...localWalk, isUnsent: true });
  }, [session, storedRoute, localWalk]);

  return { sessionResult, walk };
}
