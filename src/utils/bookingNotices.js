import { getExpiry } from '../../functions/domain/timeWindows.js';
import { formatDayAndTime, getOtherParty } from './bookingLabels.js';

export const isDeclinedOrCancelled = ({ status }) => status === 'declined' || status === 'cancelled';

export const needsPaymentUpdate = (booking) =>
  booking.paymentState === 'failed' && !isDeclinedOrCancelled(booking);

/** Returns whether `role` sees the provider's net amount instead of the total. */
export const showsNetAmount = (booking, role) =>
  role === 'provider' && !isDeclinedOrCancelled(booking) && booking.paymentState !== 'refunded';

function getRequestNotice(booking, role, now) {
  const expiry = getExpiry(booking);
  if (now >= expiry) return { tone: 'info', title: 'This request expired without an answer' };
  const deadline = formatDayAndTime(expiry, booking.timeZone);
  return role === 'owner'
    ? {
        tone: 'warning',
        title: `Waiting for ${booking.providerName}`,
        message: `They have until ${deadline} to answer.`,
      }
    : { tone: 'warning', title: 'New request', message: `Answer by ${deadline}, or it expires.` };
}

function getAcceptanceNotice({ kind }, role) {
  const messages =
    kind === 'walk'
      ? {
          owner: 'You can follow the walk live as soon as it starts.',
          provider: 'Start the walk here when you pick up.',
        }
      : {
          owner: 'Bring their food and anything they need at drop-off.',
          provider: 'Check the pets in here when they arrive.',
        };
  return { tone: 'success', title: 'You’re all set', message: messages[role] };
}

function getProgressNotice({ kind, startedAt, timeZone }) {
  const title = kind === 'walk' ? 'Out on the walk' : 'Checked in';
  return { tone: 'success', title, message: `Since ${formatDayAndTime(startedAt, timeZone)}` };
}

function describeStatusReason(booking, role) {
  const { name } = getOtherParty(booking, role);
  const getSubject = (actor) => (actor === role ? 'You' : name);
  const reasons = {
    provider_declined: `${getSubject('provider')} declined this request`,
    request_expired: 'This request expired without an answer',
    never_started: 'This booking never started, so we canceled it',
    provider_revoked: `We canceled this because ${role === 'owner' ? `${name}’s` : 'your'} ID check was withdrawn`,
    account_deleted: 'We canceled this because the other account was deleted',
  };
  if (booking.statusReason) return reasons[booking.statusReason];
  if (booking.status === 'declined') return reasons.provider_declined;
  const isByParty = booking.cancelledBy === 'owner' || booking.cancelledBy === 'provider';
  return isByParty ? `${getSubject(booking.cancelledBy)} canceled this booking` : 'This booking was canceled';
}

/** Returns the Notice props that explain the status of `booking` to `role`, or null if it needs none. */
export function getStatusNotice(booking, role, now) {
  if (booking.status === 'requested') return getRequestNotice(booking, role, now);
  if (booking.status === 'in_progress') return getProgressNotice(booking);
  if (booking.status === 'accepted') {
    return needsPaymentUpdate(booking) ? null : getAcceptanceNotice(booking, role);
  }
  if (!isDeclinedOrCancelled(booking)) return null;
  const message = role === 'owner' ? 'You weren’t charged.' : 'The owner wasn’t charged.';
  return { tone: 'info', title: describeStatusReason(booking, role), message };
}

/** Returns the Pill props of the payment state of `booking`, with a `description` for `role`. */
export function getPaymentStatus(booking, role) {
  const card = role === 'owner' ? 'your card' : 'the owner’s card';
  if (isDeclinedOrCancelled(booking)) {
    const labels = { authorized: 'Releasing hold', refunded: 'Hold released' };
    const label = labels[booking.paymentState] ?? 'Not charged';
    return { label, tone: 'completed', description: `Nothing was charged to ${card}.` };
  }
  return {
    authorized: {
      label: 'On hold',
      tone: 'accepted',
      description: `We charge ${card} when the care is done.`,
    },
    captured: {
      label: 'Charged',
      tone: 'success',
      description: `We charged ${card} when the care was done.`,
    },
    refunded: { label: 'Refunded', tone: 'completed', description: `We returned the total to ${card}.` },
    failed: { label: 'Payment failed', tone: 'error', description: `We couldn’t use ${card}.` },
  }[booking.paymentState];
}
