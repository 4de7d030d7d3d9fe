import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { seedProvider } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { cancelOpenBookings } from '../../functions/bookings/cancelOpenBookings.js';
import { transitionBooking } from '../../functions/bookings/transitionBooking.js';
import { listNotificationTypes, readBooking } from '../support/bookingRequests.js';
import { listIntentStatuses } from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();
const callAction = (user, functionName, { id }) => context.callAs(user, functionName, { bookingId: id });

test.each([
  ['provider', 'acceptBooking', 'requested', { status: 'accepted', paymentState: 'authorized' }],
  [
    'provider',
    'declineBooking',
    'requested',
    { status: 'declined', paymentState: 'refunded', statusReason: 'provider_declined' },
  ],
  [
    'owner',
    'cancelBooking',
    'requested',
    { status: 'cancelled', paymentState: 'refunded', cancelledBy: 'owner' },
  ],
  [
    'provider',
    'cancelBooking',
    'accepted',
    { status: 'cancelled', paymentState: 'refunded', cancelledBy: 'provider' },
  ],
])(
  'the %s can repeat %s from %s, and the other party is notified once',
  async (role, functionName, status, expected) => {
    const { booking, owner, provider } = await seedBooking(context, { status });
    const [actor, otherParty] = role === 'owner' ? [owner, provider] : [provider, owner];
    await callAction(actor, functionName, booking);
    await callAction(actor, functionName, booking);
    expect(await readBooking(context, booking)).toMatchObject(expected);
    expect(await listIntentStatuses(context, booking.id)).toEqual([
      expected.status === 'accepted' ? 'requires_capture' : 'canceled',
    ]);
    expect(await listNotificationTypes(context, otherParty)).toEqual([`booking_${expected.status}`]);
    expect(await listNotificationTypes(context, actor)).toEqual([]);
  },
);

test('acceptBooking refuses a stranger, the owner, an unapproved provider and an expired request', async () => {
  const { booking, owner, provider } = await seedBooking(context, {
    status: 'requested',
    owner: await seedProvider(context),
    start: addDays(new Date(), 3),
  });
  const expectRefusal = (user, code) =>
    expect(callAction(user, 'acceptBooking', booking)).rejects.toMatchObject({ code });
  await expectRefusal(await seedProvider(context), 'not-found');
  await expectRefusal(owner, 'invalid-transition');
  await context.db.doc(`providerProfiles/${provider.id}`).update({ verification: 'rejected' });
  await expectRefusal(provider, 'provider-not-verified');
  context.setNow(addHours(booking.createdAt, 24));
  await expectRefusal(provider, 'booking-expired');
});

describe('overlapping walks', () => {
  async function seedRequests(minuteRanges) {
    const provider = await seedProvider(context);
    const baseTime = addDays(new Date(), 1);
    const seeds = await Promise.all(
      minuteRanges.map((minuteRange) => {
        const [start, end] = minuteRange.map((minuteCount) => addMinutes(baseTime, minuteCount));
        return seedBooking(context, { provider, status: 'requested', start, end });
      }),
    );
    return seeds.map(
      ({ booking }) =>
        () =>
          callAction(provider, 'acceptBooking', booking).then(
            () => 'accepted',
            ({ code }) => code,
          ),
    );
  }

  // Delays the commit of the next two transactions until both have finished reading.
  function synchronizeCommits() {
    const runTransaction = context.db.runTransaction.bind(context.db);
    const resolvers = [];
    const waitAtBarrier = (result) =>
      new Promise((resolve) => {
        resolvers.push(() => resolve(result));
        if (resolvers.length >= 2) resolvers.forEach((release) => release());
      });
    const runWithBarrier = (update) =>
      runTransaction((transaction) => update(transaction).then(waitAtBarrier));
    jest
      .spyOn(context.db, 'runTransaction')
      .mockImplementationOnce(runWithBarrier)
      .mockImplementationOnce(runWithBarrier);
  }

  test('are refused, while adjacent walks are accepted', async () => {
    const outcomes = [];
    for (const acceptRequest of await seedRequests([
      [0, 480],
      [479, 510],
      [-30, 1],
      [480, 510],
      [-30, 0],
    ])) {
      outcomes.push(await acceptRequest());
    }
    expect(outcomes).toEqual(['accepted', 'walk-overlap', 'walk-overlap', 'accepted', 'accepted']);
  });

  test('cannot both be accepted concurrently', async () => {
    const acceptCallbacks = await seedRequests([
      [0, 60],
      [30, 90],
    ]);
    synchronizeCommits();
    const outcomes = await Promise.all(acceptCallbacks.map((acceptRequest) => acceptRequest()));
    expect(outcomes.sort()).toEqual(['accepted', 'walk-overlap']);
  });
});

test('a stay checks in from its start date in the zone of the provider, and is charged at check-out', async () => {
  context.setNow(new Date('2027-03-13T23:59-08:00'));
  const provider = await seedProvider(context, {
    prices: { boarding: 5000 },
    profile: { timeZone: 'America/Los_Angeles' },
    homeDetails: null,
  });
  const start = new Date('2027-03-14T18:00-07:00');
  const { booking, owner } = await seedBooking(context, {
    provider,
    kind: 'boarding',
    status: 'requested',
    start,
  });
  const expectRefusal = (functionName, code) =>
    expect(callAction(provider, functionName, booking)).rejects.toMatchObject({ code });

  const homeDetails = { address: '3 Birch Road', entryNotes: null, phone: null };
  await context.db.doc(`users/${provider.id}`).update({ homeDetails });
  await callAction(provider, 'acceptBooking', booking);
  expect(await context.readCollection(`bookings/${booking.id}/contactDetails`)).toEqual([
    { ...homeDetails, id: provider.id },
  ]);
  await expectRefusal('checkInBooking', 'check-in-too-early');
  await expectRefusal('checkOutBooking', 'invalid-transition');

  context.setNow(new Date('2027-03-14T00:00-08:00'));
  await callAction(provider, 'checkInBooking', booking);
  await expectRefusal('cancelBooking', 'invalid-transition');
  await callAction(provider, 'checkOutBooking', booking);
  await callAction(provider, 'checkOutBooking', booking);
  expect(await readBooking(context, booking)).toMatchObject({
    status: 'completed',
    paymentState: 'captured',
  });
  expect(await context.readDocument(`earnings/${provider.id}`)).toMatchObject({ unpaidMinor: 4250 });
  expect(await listNotificationTypes(context, owner)).toEqual([
    'booking_accepted',
    'booking_completed',
    'booking_started',
  ]);
});

test('a walk cannot be checked in, and its pushes open Live walk and Walk summary', async () => {
  const { booking, owner, provider } = await seedBooking(context);
  await expect(callAction(provider, 'checkInBooking', booking)).rejects.toMatchObject({
    code: 'invalid-transition',
  });
  for (const action of ['startWalk', 'endWalk']) {
    await transitionBooking(context, { bookingId: booking.id, action, userId: provider.id });
  }
  expect(await context.readCollection(`users/${owner.id}/notifications`)).toMatchObject([
    { type: 'booking_completed', link: `/bookings/${booking.id}/summary` },
    { type: 'booking_started', link: `/bookings/${booking.id}/live` },
  ]);
});

test('cancelOpenBookings cancels only the open bookings of the given role', async () => {
  const provider = await seedProvider(context);
  const seeds = await Promise.all([
    ...['requested', 'accepted', 'in_progress'].map((status) => seedBooking(context, { provider, status })),
    seedBooking(context, { owner: provider }),
  ]);
  await cancelOpenBookings(context, { userId: provider.id, role: 'provider', reason: 'provider_revoked' });
  const cancelled = { status: 'cancelled', statusReason: 'provider_revoked', paymentState: 'refunded' };
  expect(await Promise.all(seeds.map(({ booking }) => readBooking(context, booking)))).toMatchObject([
    cancelled,
    cancelled,
    { status: 'in_progress' },
    { status: 'accepted' },
  ]);
  expect(await listNotificationTypes(context, seeds[0].owner)).toEqual(['booking_cancelled']);
});
