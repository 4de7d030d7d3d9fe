import { getBookingPath } from '../domain/links.js';
import { sendNotification } from '../notifications/sendNotification.js';

const SERVICE_NOUNS = { walk: 'walk', boarding: 'boarding stay', daycare: 'daycare booking' };

/** "walk on Thu, Jan 7, 3:05 PM", in the booking's time zone. */
export function describeBooking({ kind, start, timeZone }) {
  const fields = { weekday: 'short', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' };
  return `${SERVICE_NOUNS[kind]} on ${start.toLocaleString('en-US', { ...fields, timeZone })}`;
}

/**
 * Sends `owner` and `provider`, each an optional `{ title, body, link }`, to that party of `booking`.
 * A booking notifies once per `type` and `eventIndex`. A text may name only the other party.
 */
export async function notifyParties(context, booking, { type, eventIndex = 0, owner, provider }) {
  const { id: bookingId, ownerId, providerId } = booking;
  const defaults = {
    id: `${bookingId}-${type}-${eventIndex}`,
    type,
    bookingId,
    link: getBookingPath(bookingId),
  };
  await Promise.all([
    owner && sendNotification(context, ownerId, { ...defaults, ...owner }),
    provider && sendNotification(context, providerId, { ...defaults, ...provider }),
  ]);
}
