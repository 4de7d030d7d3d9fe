import { isDeepStrictEqual } from 'node:util';
import { isActiveUser } from '../domain/accounts.js';
import { checkBookingPeriod } from '../domain/bookingPeriod.js';
import { DomainError } from '../domain/errors.js';
import { bookingRequestSchema } from '../domain/schemas/booking.js';
import { paymentMethodIdSchema } from '../domain/schemas/payment.js';
import { defineCallable } from '../middleware/definitions.js';
import { getDocument, getDocuments } from '../middleware/documents.js';
import { authorizeOnSession } from '../payments/authorizeOnSession.js';
import { assertApproved } from './assertApproved.js';
import { createBookingFields, writeContactDetails } from './bookingDocuments.js';
import { notifyBookingStatus } from './bookingNotifications.js';

const getBookingReference = ({ db }, bookingId) => db.doc(`bookings/${bookingId}`);

async function getParticipants(context, transaction, { ownerId, providerId, petIds }) {
  if (ownerId === providerId)
    throw new DomainError('self-booking', 'providerId equals the uid of the caller');
  const paths = [
    `users/${ownerId}`,
    `users/${providerId}`,
    `providerProfiles/${providerId}`,
    ...petIds.map((petId) => `pets/${petId}`),
  ];
  const [owner, provider, profile, ...pets] = await getDocuments(context.db, paths, transaction);
  if (!isActiveUser(owner))
    throw new DomainError('account-missing', 'The account of the caller is being deleted');
  if (!isActiveUser(provider)) {
    throw new DomainError('provider-not-verified', `providerId=${providerId} has no active account`);
  }
  if (pets.some((pet) => pet?.ownerId !== ownerId)) {
    throw new DomainError('pet-not-found', 'petIds contains a pet that the caller does not own');
  }
  assertApproved(profile);
  return { owner, provider, pets, profile };
}

function createCheckedBooking(
  context,
  { owner, profile, pets },
  { kind, startMs, endMs, note, expectedPriceMinor },
) {
  if (!profile.services.some((service) => service.kind === kind)) {
    throw new DomainError('service-not-offered', `The provider does not offer kind=${kind}`);
  }
  const period = { kind, start: new Date(startMs), end: new Date(endMs) };
  const { timeZone, availability } = profile;
  const errorCode = checkBookingPeriod({ ...period, timeZone, availability }, context.getNow());
  if (errorCode) throw new DomainError(errorCode, `startMs=${startMs}, endMs=${endMs} cannot be booked`);
  const booking = createBookingFields(context, { owner, profile, pets, note, ...period });
  const { priceMinor } = booking;
  if (priceMinor !== expectedPriceMinor) {
    const message = `expectedPriceMinor=${expectedPriceMinor} differs from priceMinor=${priceMinor}`;
    throw new DomainError('price-changed', message, { priceMinor });
  }
  return booking;
}

async function prepareBooking(context, transaction, request) {
  const { bookingId, ownerId, kind, pickupDetails } = request;
  const participants = await getParticipants(context, transaction, request);
  const booking = createCheckedBooking(context, participants, request);

  function write(paymentId) {
    transaction.create(getBookingReference(context, bookingId), { ...booking, paymentId });
    const contactDetails = kind === 'walk' ? pickupDetails : participants.provider.homeDetails;
    writeContactDetails(context, transaction, { ...booking, id: bookingId }, contactDetails);
    if (kind === 'walk') transaction.update(context.db.doc(`users/${ownerId}`), { pickupDetails });
  }

  return { booking, write };
}

async function matchesRequest(context, booking, request) {
  const { id: bookingId, ownerId, providerId, kind, start, end, petIds, note, priceMinor } = booking;
  const pickupDetails =
    kind === 'walk'
      ? (await context.db.doc(`bookings/${bookingId}/contactDetails/${ownerId}`).get()).data()
      : request.pickupDetails;
  const storedRequest = {
    bookingId,
    ownerId,
    providerId,
    kind,
    petIds,
    note,
    pickupDetails,
    startMs: start.getTime(),
    endMs: end.getTime(),
    expectedPriceMinor: priceMinor,
  };
  return isDeepStrictEqual(storedRequest, request);
}

/**
 * Authorizes the card and creates the booking. Returns `{ clientSecret }` if the card needs 3-D Secure, after
 * which the app repeats the call. Otherwise returns `{ bookingId }`, with `hasIgnoredEdits` if an earlier
 * call had already created the booking with other details.
 */
export const requestBooking = defineCallable({
  role: 'user',
  schema: bookingRequestSchema.extend({ paymentMethodId: paymentMethodIdSchema }),
  async handler(context, { userId: ownerId, input: { paymentMethodId, ...details } }) {
    const request = { ...details, ownerId };
    const { bookingId } = request;
    const clientSecret = await authorizeOnSession(context, {
      bookingId,
      ownerId,
      paymentMethodId,
      prepareHold: (transaction, { state }) => (state ? null : prepareBooking(context, transaction, request)),
    });
    if (clientSecret) return { clientSecret };
    const booking = await getDocument(getBookingReference(context, bookingId));
    const [isMatch] = await Promise.all([
      matchesRequest(context, booking, request),
      notifyBookingStatus(context, booking),
    ]);
    return isMatch ? { bookingId } : { bookingId, hasIgnoredEdits: true };
  },
});
