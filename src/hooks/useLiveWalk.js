import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getSignalStatus } from '../../functions/domain/route/signalStatus.js';
import { checkWalkConnection, subscribeToWalkEvents, subscribeToWalkSession } from '../api/walks.js';
import { useServices } from '../context/ServicesContext.js';
import { getLiveWalkState } from '../utils/liveWalkStatus.js';
import { useIsOnline } from './useIsOnline.js';
import { useLiveRoute } from './useLiveRoute.js';
import { useServerNow } from './useServerNow.js';
import { useSubscription } from './useSubscription.js';

const CONNECTION_CHECK_INTERVAL_MS = 30_000;
const CONNECTIONS_BY_CHECK_STATUS = { pending: 'connecting', success: 'connected', error: 'disconnected' };

// Until this phone's clock has been compared with the server's, the age of a point is unknown.
function useIsClockChecked() {
  const { serverClock } = useServices();
  const [isChecked, setIsChecked] = useState(false);
  useEffect(() => {
    serverClock.synchronize().then(() => setIsChecked(true));
  }, [serverClock]);
  return isChecked;
}

// A dead connection, or a clock that was set forward, looks like a lost signal. Both are ruled out first.
function useConnectionCheck(bookingId, signal) {
  const { backend, serverClock } = useServices();
  const isFocused = useIsFocused();
  const isRequired = signal?.state === 'signal_lost';
  const { status } = useQuery({
    queryKey: ['walkConnection', bookingId, isRequired && signal.lastUpdateAt],
    async queryFn() {
      await Promise.all([checkWalkConnection(backend, { bookingId }), serverClock.synchronize()]);
      return null;
    },
    enabled: isRequired && isFocused,
    refetchInterval: CONNECTION_CHECK_INTERVAL_MS,
    gcTime: 0,
  });
  return isRequired ? CONNECTIONS_BY_CHECK_STATUS[status] : 'connected';
}

/**
 * Everything that the owner sees of a walk before and while it runs. `session` is null before the start, and
 * `distanceM` until the route has loaded.
 */
export function useLiveWalk(booking) {
  const bookingId = booking.id;
  const now = useServerNow(1000);
  const isOnline = useIsOnline();
  const { data: session } = useSubscription(subscribeToWalkSession, { bookingId });
  const isEnabled = booking.status === 'in_progress';
  const { data: events = [] } = useSubscription(subscribeToWalkEvents, isEnabled ? { bookingId } : null);
  const { route, connection: listenerConnection } = useLiveRoute(bookingId, { isEnabled });
  const isClockChecked = useIsClockChecked();
  const signal =
    session?.state === 'active' && isClockChecked ? getSignalStatus({ session, route, events, now }) : null;
  const isListening = isOnline && listenerConnection === 'connected';
  const checkedConnection = useConnectionCheck(bookingId, isListening ? signal : null);
  const connection = isListening ? checkedConnection : listenerConnection;
  const liveDistanceM = isEnabled && !isListening && !route.lastPoint ? null : route.distanceM;

  return {
    session,
    route,
    events,
    now,
    distanceM: session?.endedAt ? session.distanceM : liveDistanceM,
    elapsedMs: session ? (session.endedAt ?? now) - session.startedAt : 0,
    status: { ...signal, state: getLiveWalkState({ booking, signal, isOnline, connection }) },
  };
}
