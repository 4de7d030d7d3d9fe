import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { createBookingFields, writeContactDetails } from '../../functions/bookings/bookingDocuments.js';
import { savePayment } from '../../functions/payments/paymentRecord.js';
import { createPayout } from '../../functions/payments/payouts.js';
import { seedPet, seedProvider, seedUser } from './seedAccounts.js';
import { seedPayment } from './seedPayment.js';

const PAYMENT_STATES = { completed: 'captured', declined: 'refunded', cancelled: 'refunded' };
const DEFAULT_PICKUP_DETAILS = { address: '12 Alder Street', entryNotes: null, phone: null };

/**
 * Creates a booking in any status, with its payment and, once completed, its payout: by default an accepted
 * 30-minute walk that starts in 5 minutes. Parties and pets that are not given are created. `cardName` is
 * one of dev/testCards.js; other options are booking fields. Returns `{ booking, owner, provider, pets }`.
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
    cardName = 'succeeds',
    payoutState = 'pending',
    ...overrides
  } = options;
  const hasStarted = status === 'in_progress' || status === 'completed';
  const createdAt = min([now, start]);
  const acceptedAt = hasStarted || status === 'accepted' ? createdAt : null;
  const fields = {
    ...createBookingFields(context, { owner, profile: provider.profile, pets, kind, start, end, note: null }),
    status,
    paymentState: PAYMENT_STATES[status] ?? 'authorized',
    createdAt,
    acceptedAt,
    chatUpdatedAt: acceptedAt,
    startedAt: hasStarted ? createdAt : null,
    completedAt: status === 'completed' ? min([now, end]) : null,
    ...overrides,
  };
  const payment = await seedPayment(context, { booking: { ...fields, id }, provider, cardName, payoutState });
  fields.paymentId = payment.hold?.intentId ?? null;
  const booking = { ...fields, id };

  const batch = context.db.batch().set(context.db.doc(`bookings/${id}`), fields);
  const contactDetails =
    kind === 'walk' ? (owner.pickupDetails ?? DEFAULT_PICKUP_DETAILS) : provider.homeDetails;
  writeContactDetails(context, batch, booking, contactDetails);
  savePayment(context, batch, payment, {});
  if (status === 'completed') createPayout(context, batch, booking, payoutState);
  await batch.commit();
  return { booking, owner, provider, pets };
}
