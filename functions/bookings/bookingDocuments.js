import { calculatePrice } from '../domain/pricing.js';

/** Returns the fields of a new, requested booking. `profile` must offer `kind`. */
export function createBookingFields(context, { owner, profile, pets, kind, start, end, note }) {
  const { timeZone } = profile;
  const unitPriceMinor = profile.services.find((service) => service.kind === kind).priceMinor;
  const { unitCount, priceMinor, feeMinor } = calculatePrice({ kind, unitPriceMinor, start, end, timeZone });
  return {
    ownerId: owner.id,
    providerId: profile.userId,
    ownerName: owner.displayName,
    providerName: profile.displayName,
    providerPhotoUrl: profile.photoUrl,
    providerVerifiedAt: profile.verifiedAt,
    petIds: pets.map((pet) => pet.id),
    pets: pets.map(({ ownerId, ...pet }) => pet),
    kind,
    start,
    end,
    timeZone,
    note,
    unitPriceMinor,
    unitCount,
    priceMinor,
    feeMinor,
    currency: context.config.currency,
    status: 'requested',
    statusReason: null,
    cancelledBy: null,
    paymentId: null,
    paymentState: 'authorized',
    createdAt: context.getNow(),
    acceptedAt: null,
    startedAt: null,
    completedAt: null,
    chatUpdatedAt: null,
    lastMessage: null,
  };
}

/** Stores the booking's address, if any, under its host: the owner of a walk or the provider of a stay. */
export function writeContactDetails({ db }, transaction, { id, kind, ownerId, providerId }, contactDetails) {
  const hostId = kind === 'walk' ? ownerId : providerId;
  if (contactDetails) transaction.set(db.doc(`bookings/${id}/contactDetails/${hostId}`), contactDetails);
}
