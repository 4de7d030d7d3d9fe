import { SIGNAL_TIMEOUT_MS } from './routeModel.js';
import { findOutageCause } from './walkEvents.js';
import { listGaps } from './walkReport.js';

const RECOVERY_NOTICE_MS = 20_000;

// Without a loss between two points, the wait for the first point may have been one.
function findRecentOutage({ session, route, now }) {
  const outage = route.lastOutage ?? {
    startMs: session.startedAt.getTime(),
    endMs: route.firstReceivedAt?.getTime(),
  };
  const isRecent =
    outage.endMs - outage.startMs > SIGNAL_TIMEOUT_MS && now - outage.endMs < RECOVERY_NOTICE_MS;
  return isRecent ? outage : null;
}

/**
 * Describes the signal of an active session. It uses only stored server times and `now`, which is in server
 * time too, so the result does not depend on a phone's clock or on when the screen was opened.
 * @returns {{ state: 'signal_lost' | 'impaired' | 'awaiting_point' | 'catching_up' | 'recovered' | 'live',
 *   lastUpdateAt: Date, ageMs: number, cause: string | null, hasGap?: boolean }}
 *   `ageMs` is the age of the latest position.
 */
export function getSignalStatus({ session, route, events, now }) {
  const lastUpdateAt = route.lastReceivedAt ?? session.startedAt;
  const recordedAt = route.lastPoint?.recordedAt ?? session.startedAt;
  const cause = findOutageCause(events, { startMs: recordedAt.getTime() });
  const status = { lastUpdateAt, cause, ageMs: Math.max(0, now - Math.min(recordedAt, lastUpdateAt)) };

  if (now - lastUpdateAt > SIGNAL_TIMEOUT_MS) return { ...status, state: 'signal_lost' };
  if (cause) return { ...status, state: 'impaired' };
  if (!route.lastPoint) return { ...status, state: 'awaiting_point' };
  if (lastUpdateAt - recordedAt > SIGNAL_TIMEOUT_MS) return { ...status, state: 'catching_up' };

  const outage = findRecentOutage({ session, route, now });
  if (!outage) return { ...status, state: 'live' };
  return {
    ...status,
    state: 'recovered',
    hasGap: listGaps(route, { ...outage, endMs: recordedAt.getTime() }).length > 0,
  };
}
