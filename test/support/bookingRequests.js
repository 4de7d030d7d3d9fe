import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { seedPet, seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { createPaymentMethodId } from '../../dev/testCards.js';
import { processDueBookings } from '../../functions/definitions.js';

/** Seeds both parties and returns them with a valid `requestBooking` input: a 45-minute walk in an hour. */
export async function seedBookingRequest(context, { cardName = 'succeeds', ...providerOptions } = {}) {
  const [owner, provider] = await Promise.all([seedUser(context), seedProvider(context, providerOptions)]);
  const pet = await seedPet(context, { owner });
  const start = addMinutes(context.getNow(), 60);
  const input = {
    bookingId: randomUUID(),
    providerId: provider.id,
    kind: 'walk',
    startMs: start.getTime(),
    endMs: addMinutes(start, 45).getTime(),
    petIds: [pet.id],
    note: 'Pulls toward squirrels',
    pickupDetails: { address: '7 Fern Court', entryNotes: 'Side gate', phone: null },
    expectedPriceMinor: 2 * provider.profile.services[0].priceMinor,
    paymentMethodId: createPaymentMethodId(cardName),
  };
  return { owner, provider, pet, input, bookingId: input.bookingId };
}

export const listNotificationTypes = async (context, user) =>
  (await context.readCollection(`users/${user.id}/notifications`)).map(({ type }) => type).sort();

export const readBooking = (context, { id }) => context.readDocument(`bookings/${id}`);

/** Sets the clock of a test context to `now` and runs the scheduled function. */
export function runSchedulerAt(context, now) {
  context.setNow(now);
  return processDueBookings.run(context);
}
