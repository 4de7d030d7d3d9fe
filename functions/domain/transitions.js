import { SERVICE_KINDS, STAY_KINDS } from './pricing.js';
import { getEarliestStart, getExpiry } from './timeWindows.js';

export const OPEN_STATUSES = ['requested', 'accepted'];
export const ACTIVE_STATUSES = [...OPEN_STATUSES, 'in_progress'];
export const FINAL_STATUSES = ['completed', 'declined', 'cancelled'];

const WALK = ['walk'];
const ANY_ACTOR = ['owner', 'provider', 'system'];

// A guard receives (booking, now) and returns an error code, or null if the transition is allowed.
const checkUnexpired = (booking, now) => (now < getExpiry(booking) ? null : 'booking-expired');
const checkExpired = (booking, now) => (now < getExpiry(booking) ? 'booking-not-due' : null);

function checkStartWindow(booking, now) {
  if (now >= getEarliestStart(booking)) return checkUnexpired(booking, now);
  return booking.kind === 'walk' ? 'walk-too-early' : 'check-in-too-early';
}

/** Every status change of a booking. `needsApproval` rows require an approved provider. */
// prettier-ignore
export const TRANSITIONS = [
  { source: 'requested',   action: 'accept',    actors: ['provider'], target: 'accepted',    guard: checkUnexpired, needsApproval: true },
  { source: 'requested',   action: 'decline',   actors: ['provider'], target: 'declined',    paymentOperation: 'release', reason: 'provider_declined' },
  { source: 'requested',   action: 'cancel',    actors: ANY_ACTOR,    target: 'cancelled',   paymentOperation: 'release' },
  { source: 'requested',   action: 'expire',    actors: ['system'],   target: 'declined',    guard: checkExpired, paymentOperation: 'release', reason: 'request_expired' },
  { source: 'accepted',    action: 'startWalk', actors: ['provider'], target: 'in_progress', guard: checkStartWindow, needsApproval: true, kinds: WALK },
  { source: 'accepted',    action: 'checkIn',   actors: ['provider'], target: 'in_progress', guard: checkStartWindow, needsApproval: true, kinds: STAY_KINDS },
  { source: 'accepted',    action: 'cancel',    actors: ANY_ACTOR,    target: 'cancelled',   paymentOperation: 'release' },
  { source: 'accepted',    action: 'expire',    actors: ['system'],   target: 'cancelled',   guard: checkExpired, paymentOperation: 'release', reason: 'never_started' },
  { source: 'in_progress', action: 'endWalk',   actors: ['provider'], target: 'completed',   paymentOperation: 'capture', kinds: WALK },
  { source: 'in_progress', action: 'checkOut',  actors: ['provider'], target: 'completed',   paymentOperation: 'capture', kinds: STAY_KINDS },
];

/** Returns 'owner' or 'provider', or null if `userId` is not a party of `booking`. */
export function getPartyRole(booking, userId) {
  if (userId === booking.ownerId) return 'owner';
  return userId === booking.providerId ? 'provider' : null;
}

const listActorRows = ({ kind }, actor) =>
  TRANSITIONS.filter(({ actors, kinds = SERVICE_KINDS }) => actors.includes(actor) && kinds.includes(kind));

/** Returns the transitions open to `actor`, each with the `errorCode` of its guard at `now`, or null. */
export function listTransitions(booking, actor, now) {
  return listActorRows(booking, actor)
    .filter(({ source }) => source === booking.status)
    .map((transition) => ({ ...transition, errorCode: transition.guard?.(booking, now) ?? null }));
}

/** Returns whether `booking` already has the status to which `action` by `actor` leads. */
export const isActionApplied = (booking, actor, action) =>
  listActorRows(booking, actor).some((row) => row.action === action && row.target === booking.status);
