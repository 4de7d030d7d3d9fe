import { formatDay, formatDuration, formatTime } from './dateFormat.js';
import { OUTAGE_CAUSE_LABELS } from './outageCauseLabels.js';

const STATES_BY_BOOKING_STATUS = {
  requested: 'not_started',
  accepted: 'not_started',
  completed: 'ended',
  declined: 'cancelled',
  cancelled: 'cancelled',
};
const JUST_NOW_MS = 2000;

/**
 * Returns the state of Live walk. The viewer's own connection comes before the walker's signal, about
 * which a disconnected phone knows nothing.
 */
export function getLiveWalkState({ booking, signal, isOnline, connection }) {
  const bookingState = STATES_BY_BOOKING_STATUS[booking.status];
  if (bookingState === 'ended' || bookingState === 'cancelled') return bookingState;
  if (!isOnline) return 'offline';
  if (bookingState) return bookingState;
  if (connection === 'disconnected') return 'reconnecting';
  if (!signal || (connection === 'connecting' && signal.state !== 'live')) return 'connecting';
  return signal.state;
}

/** Whether the position on the map is where the walker is now. */
export const isPositionCurrent = ({ state }) => state === 'live' || state === 'recovered';

const formatAge = (ageMs) => (ageMs < JUST_NOW_MS ? 'just now' : `${formatDuration(ageMs)} ago`);

function describeOwnOutage({ lastUpdateAt }, { timeZone }) {
  return lastUpdateAt
    ? `Last update at ${formatTime(lastUpdateAt, timeZone)}`
    : 'Reconnect to follow the walk';
}

const DESCRIPTIONS = {
  not_started: (status, { start, timeZone }) => ({
    tone: 'info',
    icon: 'clock-outline',
    title: 'Waiting for walk to start',
    detail: `Booked for ${formatDay(start, timeZone)}, ${formatTime(start, timeZone)}`,
  }),
  connecting: () => ({
    tone: 'completed',
    icon: 'sync',
    title: 'Connecting…',
    detail: 'Getting the latest position',
  }),
  awaiting_point: () => ({
    tone: 'info',
    icon: 'crosshairs-question',
    title: 'Walk started',
    detail: 'Waiting for the first location',
  }),
  live: ({ ageMs }) => ({
    tone: 'success',
    icon: 'access-point',
    title: 'Live',
    detail: `Updated ${formatAge(ageMs)}`,
  }),
  impaired: ({ cause, ageMs }) => ({
    tone: 'warning',
    icon: 'crosshairs-off',
    title: `${OUTAGE_CAUSE_LABELS[cause].current} on your walker’s phone`,
    detail: `No new location for ${formatDuration(ageMs)}`,
  }),
  signal_lost: ({ cause, lastUpdateAt }, { timeZone }) => ({
    tone: 'warning',
    icon: 'access-point-off',
    title: `Signal lost since ${formatTime(lastUpdateAt, timeZone)}`,
    detail: cause
      ? `${OUTAGE_CAUSE_LABELS[cause].current} on your walker’s phone`
      : 'Your walker’s phone may have no reception',
  }),
  catching_up: ({ ageMs }) => ({
    tone: 'info',
    icon: 'cloud-sync-outline',
    title: 'Catching up',
    detail: `This position is from ${formatAge(ageMs)}`,
  }),
  recovered: ({ hasGap }) => ({
    tone: 'success',
    icon: 'access-point-check',
    title: 'Signal is back',
    detail: hasGap ? 'Part of the route had no GPS' : 'None of the route was missed',
  }),
  offline: (status, booking) => ({
    tone: 'completed',
    icon: 'wifi-off',
    title: 'Your phone is offline',
    detail: describeOwnOutage(status, booking),
  }),
  reconnecting: (status, booking) => ({
    tone: 'completed',
    icon: 'wifi-sync',
    title: 'Your phone is reconnecting…',
    detail: describeOwnOutage(status, booking),
  }),
  ended: () => ({
    tone: 'accepted',
    icon: 'flag-checkered',
    title: 'Walk ended',
    detail: 'Location sharing has stopped',
  }),
  cancelled: () => ({
    tone: 'completed',
    icon: 'calendar-remove',
    title: 'This walk won’t take place',
    detail: 'Tap Details to see why',
  }),
};

/** Returns `{ tone, icon, title, detail }` for a `useLiveWalk` status. */
export const describeLiveWalkStatus = (status, booking) => DESCRIPTIONS[status.state](status, booking);
