import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { seedPet } from '../../dev/seed/seedAccounts.js';
import { answerBankChallenge, createPaymentMethodId } from '../../dev/testCards.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { getDateKey } from '../../functions/domain/zonedTime.js';
import { deletePaymentProfile } from '../../functions/payments/deletePaymentProfile.js';
import { listNotificationTypes, runSchedulerAt, seedBookingRequest } from '../support/bookingRequests.js';
import {
  injectStripeTimeout,
  interceptStripe,
  listIntentStatuses,
  listStripeIntents,
} from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();

async function seedScenario(options) {
  const scenario = await seedBookingRequest(context, options);
  return {
    ...scenario,
    sendRequest: (changes, caller = context) =>
      caller.callAs(scenario.owner, 'requestBooking', { ...scenario.input, ...changes }),
    readBooking: () => context.readDocument(`bookings/${scenario.bookingId}`),
    readStatuses: () => listIntentStatuses(context, scenario.bookingId),
  };
}

test('a request stores the booking, its hold and the pickup details, and notifies the provider', async () => {
  const { owner, provider, pet, input, bookingId, sendRequest, readBooking } = await seedScenario();
  expect(await sendRequest()).toEqual({ bookingId });
  const intents = await listStripeIntents(context, bookingId);
  expect(intents).toMatchObject([{ status: 'requires_capture', amount: 4000, currency: 'usd' }]);
  expect(await readBooking()).toMatchObject({
    status: 'requested',
    priceMinor: 4000,
    feeMinor: 600,
    paymentState: 'authorized',
    paymentId: intents[0].id,
    ownerName: owner.displayName,
    providerVerifiedAt: provider.profile.verifiedAt,
    pets: [{ id: pet.id, name: pet.name }],
  });
  expect(await context.readCollection(`bookings/${bookingId}/contactDetails`)).toEqual([
    { ...input.pickupDetails, id: owner.id },
  ]);
  expect((await context.readDocument(`users/${owner.id}`)).pickupDetails).toEqual(input.pickupDetails);
  expect(await listNotificationTypes(context, provider)).toEqual(['booking_requested']);
});

test('every refusal happens before any payment is stored or sent', async () => {
  context.setNow(new Date('2027-03-01T09:00Z'));
  const { owner, provider, input, bookingId, sendRequest, readStatuses } = await seedScenario({
    prices: { walk: 2000, boarding: 5000 },
    profile: { availability: [{ weekday: 1, start: '08:00', end: '20:00' }] },
  });
  const shiftPeriod = (offsetMs) => ({ startMs: input.startMs + offsetMs, endMs: input.endMs + offsetMs });
  const refusals = [
    ['self-booking', { providerId: owner.id }],
    ['provider-not-verified', { providerId: 'unknown' }],
    ['pet-not-found', { petIds: [(await seedPet(context, { owner: provider })).id] }],
    ['pet-not-found', { petIds: ['unknown'] }],
    ['service-not-offered', { kind: 'daycare' }],
    ['start-in-past', shiftPeriod(-2 * millisecondsInHour)],
    ['start-too-far', shiftPeriod(371 * millisecondsInDay)],
    ['outside-availability', shiftPeriod(millisecondsInDay)],
    ['end-before-start', { endMs: input.startMs }],
    ['walk-too-long', { endMs: input.startMs + 9 * millisecondsInHour }],
    ['stay-too-long', { kind: 'boarding', endMs: input.startMs + 91 * millisecondsInDay }],
    ['boarding-without-night', { kind: 'boarding' }],
    ['price-changed', { expectedPriceMinor: 2000 }],
    ['invalid-input', { pickupDetails: null }],
    ['invalid-input', { paymentMethodId: '4242424242424242' }],
    ['invalid-input', { priceMinor: 1 }],
  ];
  for (const [code, changes] of refusals) await expect(sendRequest(changes)).rejects.toMatchObject({ code });
  expect(await context.readDocument(`payments/${bookingId}`)).toBeNull();
  expect(await readStatuses()).toEqual([]);
});

test('a declined card leaves no booking, and the bookingId then works with another card and note', async () => {
  const { sendRequest, readBooking, readStatuses } = await seedScenario({ cardName: 'declined' });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'card-declined' });
  expect(await readBooking()).toBeNull();
  await sendRequest({ paymentMethodId: createPaymentMethodId('succeeds'), note: 'Edited' });
  expect(await readBooking()).toMatchObject({ note: 'Edited' });
  expect(await readStatuses()).toEqual(['requires_payment_method', 'requires_capture']);
});

test('a declined card counts toward the daily limit', async () => {
  context.setNow(new Date());
  const { owner, sendRequest } = await seedScenario({ cardName: 'declined' });
  await context.db
    .doc(`users/${owner.id}/quotas/bookingRequestsPerDay`)
    .set({ dateKey: getDateKey(context.getNow(), 'UTC'), useCount: LIMITS.bookingRequestsPerDay - 1 });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'card-declined' });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'daily-limit-exceeded' });
});

test('a repeat after success places no second hold and reports ignored edits', async () => {
  const { bookingId, input, sendRequest, readBooking, readStatuses } = await seedScenario();
  await sendRequest();
  expect(await sendRequest({ paymentMethodId: createPaymentMethodId('succeeds') })).toEqual({ bookingId });
  expect(await sendRequest({ note: 'Edited' })).toEqual({ bookingId, hasIgnoredEdits: true });
  expect(await readBooking()).toMatchObject({ note: input.note });
  expect(await readStatuses()).toEqual(['requires_capture']);
});

test('the bookingId of another owner is refused and its hold is kept', async () => {
  const [first, second] = await Promise.all([seedScenario(), seedScenario()]);
  await first.sendRequest();
  await expect(second.sendRequest({ bookingId: first.bookingId })).rejects.toMatchObject({
    code: 'not-found',
  });
  expect(await first.readStatuses()).toEqual(['requires_capture']);
});

describe('after the response to an authorization is lost', () => {
  async function seedLostResponse() {
    const scenario = await seedScenario();
    const request = scenario.sendRequest({}, injectStripeTimeout(context, /payment_intents$/, 'after'));
    await expect(request).rejects.toMatchObject({ code: 'payment-unavailable' });
    return scenario;
  }

  test('a retry reuses the hold', async () => {
    const { sendRequest, readStatuses } = await seedLostResponse();
    await sendRequest();
    expect(await readStatuses()).toEqual(['requires_capture']);
  });

  test('a retry at another price replaces the hold', async () => {
    const { bookingId, input, sendRequest } = await seedLostResponse();
    await sendRequest({ endMs: addMinutes(input.startMs, 30).getTime(), expectedPriceMinor: 2000 });
    expect(await listStripeIntents(context, bookingId)).toMatchObject([
      { status: 'canceled', amount: 4000 },
      { status: 'requires_capture', amount: 2000 },
    ]);
  });

  test('the scheduler releases the hold after an hour', async () => {
    const { readStatuses } = await seedLostResponse();
    for (const [minuteCount, expectedStatus] of [
      [50, 'requires_capture'],
      [61, 'canceled'],
    ]) {
      await runSchedulerAt(context, addMinutes(new Date(), minuteCount));
      expect(await readStatuses()).toEqual([expectedStatus]);
    }
  });

  test('deletePaymentProfile releases the hold and can be repeated', async () => {
    const { owner, readStatuses } = await seedLostResponse();
    await deletePaymentProfile(context, owner.id);
    await deletePaymentProfile(context, owner.id);
    expect(await readStatuses()).toEqual(['canceled']);
  });
});

test.each([
  ['pet-not-found', ({ pet }) => context.db.doc(`pets/${pet.id}`).delete()],
  [
    'provider-not-verified',
    ({ provider }) => context.db.doc(`providerProfiles/${provider.id}`).update({ verification: 'rejected' }),
  ],
  [
    'provider-not-verified',
    ({ provider }) => context.db.doc(`users/${provider.id}`).update({ deletionStartedAt: new Date() }),
  ],
  ['account-missing', ({ owner }) => context.db.doc(`users/${owner.id}`).delete()],
])('a change during the Stripe call gives %s and releases the hold', async (code, applyChange) => {
  const scenario = await seedScenario();
  const caller = interceptStripe(context, async (url, init) => {
    await applyChange(scenario);
    return fetch(url, init);
  });
  await expect(scenario.sendRequest({}, caller)).rejects.toMatchObject({ code });
  expect(await scenario.readBooking()).toBeNull();
  expect(await scenario.readStatuses()).toEqual(['canceled']);
});

describe('3-D Secure', () => {
  test('the booking exists only after Stripe confirms the challenge', async () => {
    const { bookingId, sendRequest, readBooking, readStatuses } = await seedScenario({
      cardName: 'threeDSecure',
    });
    const { clientSecret } = await sendRequest();
    expect(await sendRequest()).toEqual({ clientSecret });
    expect(await readBooking()).toBeNull();
    await answerBankChallenge(clientSecret, 'approve');
    expect(await sendRequest()).toEqual({ bookingId });
    expect(await readStatuses()).toEqual(['requires_capture']);
  });

  test('a failed challenge leaves no booking', async () => {
    const { sendRequest, readBooking } = await seedScenario({ cardName: 'threeDSecure' });
    await answerBankChallenge((await sendRequest()).clientSecret, 'fail');
    await expect(sendRequest()).rejects.toMatchObject({ code: 'card-authentication-failed' });
    expect(await readBooking()).toBeNull();
  });

  test('another card cancels an abandoned challenge', async () => {
    const { sendRequest, readStatuses } = await seedScenario({ cardName: 'threeDSecure' });
    await sendRequest();
    await sendRequest({ paymentMethodId: createPaymentMethodId('succeeds') });
    expect(await readStatuses()).toEqual(['canceled', 'requires_capture']);
  });
});
