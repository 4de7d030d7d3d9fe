import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { calculatePrice } from '../../functions/domain/pricing.js';
import { seedPet, seedProvider, seedUser } from './seedAccounts.js';

const PAYMENT_STATES = { completed: 'captured', declined: 'refunded', cancelled: 'refunded' };
const DEFAULT_PICKUP_DETAILS = { address: '12 Alder Street', entryNotes: null, phone: null };

/**
 * Creates a booking in any status: by default an accepted 30-minute walk that starts in 5 minutes.
 * Parties and pets that are not given are created. Returns `{ booking, owner, provider, pets }`.
 */
export async function seedBooking(context, options = {}) {
  const now = context.getNow();
  const {
    id = randomUUID(),
    kind = 'walk',
    status = 'accepted',
    owner = await seedUser(context),
    provider = await seedProvider(context, { prices: { [kind]: 2000 } }),
    pets = [await seedPet(context, { owner })],
    start = addMinutes(now, 5),
    end = addMinutes(start, kind === 'walk' ? 30 : 24 * 60),
    ...fields
  } = options;
  const { timeZone, services, displayName, photoUrl, verifiedAt } = provider.profile;
  const unitPriceMinor = services.find((service) => service.kind === kind).priceMinor;
  const { unitCount, priceMinor, feeMinor } = calculatePrice({ kind, unitPriceMinor, start, end, timeZone });
  const hasStarted = status === 'in_progress' || status === 'completed';
  const createdAt = min([now, start]);
  const booking = {
    ownerId: owner.id,
    providerId: provider.id,
    ownerName: owner.displayName,
    providerName: displayName,
    providerPhotoUrl: photoUrl,
    providerVerifiedAt: verifiedAt,
    petIds: pets.map((pet) => pet.id),
    pets: pets.map(({ ownerId, ...pet }) => pet),
    kind,
    start,
    end,
    timeZone,
    note: null,
    unitPriceMinor,
    unitCount,
    priceMinor,
    feeMinor,
    currency: context.config.currency,
    status,
    statusReason: null,
    cancelledBy: null,
    paymentId: null,
    paymentState: PAYMENT_STATES[status] ?? 'authorized',
    createdAt,
    acceptedAt: hasStarted || status === 'accepted' ? createdAt : null,
    startedAt: hasStarted ? createdAt : null,
    completedAt: status === 'completed' ? min([now, end]) : null,
    ...fields,
  };
  const reference = context.db.doc(`bookings/${id}`);
  const [hostId, contactDetails] =
    kind === 'walk'
      ? [owner.id, owner.pickupDetails ?? DEFAULT_PICKUP_DETAILS]
      : [provider.id, provider.homeDetails];
  await context.db
    .batch()
    .set(reference, booking)
    .set(reference.collection('contactDetails').doc(hostId), contactDetails)
    .commit();
  return { booking: { ...booking, id }, owner, provider, pets };
}
