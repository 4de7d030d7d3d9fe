import { useMemo } from 'react';
import { useDeviceWalk } from './useDeviceWalk.js';

/**
 * Returns the walk from its End Walk tap on this device until the server has completed it; otherwise null.
 * `route` is null if a restart left the device with only a part of it.
 */
export function useUnsentWalk(bookingId) {
  const walk = useDeviceWalk(bookingId);
  return useMemo(() => {
    if (walk?.phase !== 'ended' || walk.isSessionEnded) return null;
    const { startedAtMs, endedAtMs, route, events, distanceM } = walk;
    return {
      startedAt: new Date(startedAtMs),
      endedAt: new Date(endedAtMs),
      route: walk.isHistoryComplete ? route : null,
      events,
      distanceM,
    };
  }, [walk]);
}
