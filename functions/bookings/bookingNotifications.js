import { getLiveWalkPath, getWalkSummaryPath } from '../domain/links.js';
import { formatPetNames } from '../domain/petNames.js';
import { describeBooking, notifyParties } from './notifyParties.js';

const NO_CHARGE = 'You won’t be charged.';

function createRequestedMessages(booking) {
  const body = `${booking.ownerName} asked for a ${describeBooking(booking)} for ${formatPetNames(booking.pets)}.`;
  return { type: 'booking_requested', provider: { title: 'New booking request', body } };
}

function createAcceptedMessages(booking) {
  const body = `${booking.providerName} accepted your ${describeBooking(booking)}.`;
  return { type: 'booking_accepted', owner: { title: 'Booking accepted', body } };
}

function createDeclinedMessages(booking) {
  const body = `${booking.providerName} can’t take your ${describeBooking(booking)}. ${NO_CHARGE}`;
  return { type: 'booking_declined', owner: { title: 'Request declined', body } };
}

function createExpiredMessages(booking) {
  const isRequest = booking.statusReason === 'request_expired';
  const title = isRequest ? 'Request expired' : 'Booking expired';
  const body = isRequest
    ? `The request for a ${describeBooking(booking)} wasn’t answered in time.`
    : `The ${describeBooking(booking)} never started.`;
  return {
    type: 'booking_expired',
    owner: { title, body: `${body} ${NO_CHARGE}` },
    provider: { title, body },
  };
}

function createCancelledMessages(booking) {
  const { cancelledBy, ownerName, providerName } = booking;
  const title = 'Booking canceled';
  const actorName = { owner: ownerName, provider: providerName, system: 'Amblepaw' }[cancelledBy];
  const body = `${actorName} canceled the ${describeBooking(booking)}.`;
  return {
    type: 'booking_cancelled',
    owner: cancelledBy !== 'owner' && { title, body: `${body} ${NO_CHARGE}` },
    provider: cancelledBy !== 'provider' && { title, body },
  };
}

function createStartedMessages({ id, kind, providerName, pets }) {
  const petNames = formatPetNames(pets);
  const owner =
    kind === 'walk'
      ? {
          title: 'Walk started',
          body: `${providerName} is out with ${petNames}. Follow along live.`,
          link: getLiveWalkPath(id),
        }
      : { title: 'Checked in', body: `${providerName} checked in ${petNames}.` };
  return { type: 'booking_started', owner };
}

function createCompletedMessages({ id, kind, providerName, pets }) {
  const petNames = formatPetNames(pets);
  const owner =
    kind === 'walk'
      ? {
          title: 'Walk finished',
          body: `${providerName} finished walking ${petNames}. See the route.`,
          link: getWalkSummaryPath(id),
        }
      : { title: 'Checked out', body: `${providerName} checked out ${petNames}. How did it go?` };
  return { type: 'booking_completed', owner };
}

// By `statusReason` where it has an entry, otherwise by `status`.
const MESSAGE_BUILDERS = {
  request_expired: createExpiredMessages,
  never_started: createExpiredMessages,
  requested: createRequestedMessages,
  accepted: createAcceptedMessages,
  declined: createDeclinedMessages,
  cancelled: createCancelledMessages,
  in_progress: createStartedMessages,
  completed: createCompletedMessages,
};

/** Announces the booking's current status, once, to the parties who did not cause it. */
export function notifyBookingStatus(context, booking) {
  const createMessages = MESSAGE_BUILDERS[booking.statusReason] ?? MESSAGE_BUILDERS[booking.status];
  return notifyParties(context, booking, createMessages(booking));
}

export function sendCheckInReminder(context, booking) {
  const body = `Check in ${formatPetNames(booking.pets)} once they arrive. A stay that’s never checked in isn’t paid.`;
  return notifyParties(context, booking, {
    type: 'check_in_reminder',
    provider: { title: 'Time to check in', body },
  });
}

export function sendCheckOutReminder(context, booking) {
  const body = `Check out ${formatPetNames(booking.pets)} once they’ve gone home, so you get paid.`;
  return notifyParties(context, booking, {
    type: 'check_out_reminder',
    provider: { title: 'Time to check out', body },
  });
}
