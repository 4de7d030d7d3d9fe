import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getSignalStatus } from '../../functions/domain/route/signalStatus.js';
import { checkWalkConnection, subscribeToWalkEvents, subscribeToWalkSession } from '../api/walks.js';
import { useServices } from '../context/ServicesContext.js';
import { getLiveWalkState } from '../utils/liveWalkStatus.js';
import { useIsOnline } from './useIsOnline.js';
import { useLiveRoute } from './useLiveRoute.js';
import { useNow } from './useNow.js';
import { useSubscription } from './useSubscription.js';

const CONNECTION_CHECK_INTERVAL_MS = 30_000;
const CONNECTIONS_BY_CHECK_STATUS = { pending: 'connecting', success: 'connected', error: 'disconnected' };

// A dead connection can look like an idle listener. Before the walker's signal is blamed, a read must succeed.
function useConnectionCheck(bookingId, route, signal) {
  const { backend } = useServices();
  const isFocused = useIsFocused();
  const isRequired = signal?.state === 'signal_lost';
  const { status } = useQuery({
    queryKey: ['walkConnection', bookingId, isRequired && signal.lastUpdateAt],
    queryFn: () => checkWalkConnection(backend, { bookingId, afterSeq: route.lastPoint?.seq }),
    enabled: isRequired && isFocused,
    refetchInterval: CONNECTION_CHECK_INTERVAL_MS,
    gcTime: 0,
  });
  return isRequired ? CONNECTIONS_BY_CHECK_STATUS[status] : 'connected';
}

/** Everything that the owner sees of a walk before and while it runs. `session` is null before the start. */
export function useLiveWalk(booking) {
  const bookingId = booking.id;
  const now = useNow(1000);
  const isOnline = useIsOnline();
  const { data: session } = useSubscription(subscribeToWalkSession, { bookingId });
  const isEnabled = booking.status === 'in_progress';
  const { data: events = [] } = useSubscription(subscribeToWalkEvents, isEnabled ? { bookingId } : null);
  const { route, connection: listenerConnection } = useLiveRoute(bookingId, { isEnabled });
  const signal = session?.state === 'active' ? getSignalStatus({ session, route, events, now }) : null;
  const isListening = isOnline && listenerConnection === 'connected';
  const checkedConnection = useConnectionCheck(bookingId, route, isListening ? signal : null);
  const connection = isListening ? checkedConnection : listenerConnection;

  return {
    session,
    route,
    events,
    now,
    elapsedMs: session ? (session.endedAt ?? now) - session.startedAt : 0,
    status: { ...signal, state: getLiveWalkState({ booking, signal, isOnline, connection }) },
  };
}
