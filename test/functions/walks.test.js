import { addMinutes } from 'date-fns/addMinutes';
import { seedProvider } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { METERS_PER_DEGREE } from '../../functions/domain/geo.js';
import { convertRecordTime, getRecordId, MAX_LATE_RECORD_COUNT } from '../../functions/domain/walkRecords.js';
import { deleteWalkRoutes } from '../../functions/walks/deleteWalkRoutes.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();
const DEVICE = { deviceId: 'device-1' };

const expectRefusal = (request, code) => expect(request).rejects.toMatchObject({ code });

async function seedAcceptedWalk(options) {
  const { booking, owner, provider } = await seedBooking(context, options);
  const path = `walkSessions/${booking.id}`;
  return {
    booking,
    owner,
    provider,
    path,
    call: (name, input, user = provider) => context.callAs(user, name, { bookingId: booking.id, ...input }),
    readSession: () => context.readDocument(path),
    readBooking: () => context.readDocument(`bookings/${booking.id}`),
  };
}

/** Starts a walk, stores points 0 to 2 and lets 30 minutes pass. Points are 5 s and 10 m apart. */
async function seedStartedWalk() {
  const walk = await seedAcceptedWalk();
  const { startedAtMs } = await walk.call('startWalk', DEVICE);
  const createPoint = (seq) => ({
    seq,
    lat: (10 * seq) / METERS_PER_DEGREE,
    lng: 20,
    accuracyM: 5,
    recordedAtMs: startedAtMs + 5000 * seq,
  });
  for (const seq of [0, 1, 2]) {
    await context.db.doc(`${walk.path}/points/${getRecordId(seq)}`).set(convertRecordTime(createPoint(seq)));
  }
  context.setNow(addMinutes(startedAtMs, 30));
  return { ...walk, startedAtMs, createPoint };
}

test('getServerTime returns the server’s clock', async () => {
  context.setNow(new Date(1_800_000_000_000));
  expect(await context.callAs({ id: 'anyone' }, 'getServerTime')).toEqual({ nowMs: 1_800_000_000_000 });
});

describe('startWalk', () => {
  test('is allowed from exactly 15 min before the booked start', async () => {
    const walk = await seedAcceptedWalk({ start: addMinutes(new Date(), 60) });
    const earliestStart = addMinutes(walk.booking.start, -15);
    context.setNow(new Date(earliestStart - 1));
    await expectRefusal(walk.call('startWalk', DEVICE), 'walk-too-early');
    expect(await walk.readSession()).toBeNull();
    context.setNow(earliestStart);
    await walk.call('startWalk', DEVICE);
    expect(await walk.readSession()).toMatchObject({
      ...DEVICE,
      state: 'active',
      startedAt: earliestStart,
      ownerId: walk.owner.id,
    });
    expect(await walk.readBooking()).toMatchObject({ status: 'in_progress' });
  });

  test('a repeat succeeds only for the recording device, and only until the end', async () => {
    const walk = await seedStartedWalk();
    expect(await walk.call('startWalk', DEVICE)).toEqual({ startedAtMs: walk.startedAtMs });
    await expectRefusal(walk.call('startWalk', { deviceId: 'device-2' }), 'walk-already-active');
    await walk.call('endWalk');
    await expectRefusal(walk.call('startWalk', DEVICE), 'invalid-transition');
  });

  test.each([{ status: 'requested' }, { status: 'cancelled' }, { kind: 'daycare' }])(
    'refuses a booking with %o',
    async (options) => {
      await expectRefusal((await seedAcceptedWalk(options)).call('startWalk', DEVICE), 'invalid-transition');
    },
  );

  test('concurrent starts of one provider’s bookings create one session', async () => {
    const provider = await seedProvider(context);
    const walks = await Promise.all([1, 2, 3].map(() => seedAcceptedWalk({ provider })));
    const results = await Promise.allSettled(walks.map((walk) => walk.call('startWalk', DEVICE)));
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'walk-already-active',
      'walk-already-active',
    ]);
    const statuses = await Promise.all(walks.map(async (walk) => (await walk.readBooking()).status));
    expect(statuses.sort()).toEqual(['accepted', 'accepted', 'in_progress']);
  });
});

test('the owner and strangers cannot act as the walk’s provider', async () => {
  const [owner, stranger] = await Promise.all([seedProvider(context), seedProvider(context)]);
  const walk = await seedAcceptedWalk({ owner });
  for (const [name, input] of [
    ['startWalk', DEVICE],
    ['endWalk', {}],
  ]) {
    await expectRefusal(walk.call(name, input, owner), 'invalid-transition');
    await walk.call(name, input);
    await expectRefusal(walk.call(name, input, owner), 'invalid-transition');
    await expectRefusal(walk.call(name, input, stranger), 'not-found');
  }
  await expectRefusal(walk.call('uploadLatePoints', DEVICE, owner), 'not-found');
  await expectRefusal(walk.call('saveWalkNote', { note: 'Hello' }, owner), 'not-found');
});

describe('endWalk', () => {
  test('stores the tap time and the distance, and captures the payment; a repeat changes nothing', async () => {
    const walk = await seedStartedWalk();
    const endedAtMs = walk.startedAtMs + 60_000;
    await walk.call('endWalk', { endedAtMs });
    await walk.call('endWalk');
    expect(await walk.readSession()).toMatchObject({
      state: 'ended',
      endedAt: new Date(endedAtMs),
      distanceM: expect.closeTo(20),
    });
    expect(await walk.readBooking()).toMatchObject({ status: 'completed', paymentState: 'captured' });
  });

  test.each([
    [-60, 0],
    [60, 30],
  ])('a tap time %i min after the start is limited to %i min', async (claimedMinutes, expectedMinutes) => {
    const walk = await seedStartedWalk();
    await walk.call('endWalk', { endedAtMs: addMinutes(walk.startedAtMs, claimedMinutes).getTime() });
    expect((await walk.readSession()).endedAt).toEqual(addMinutes(walk.startedAtMs, expectedMinutes));
  });
});

describe('uploadLatePoints', () => {
  test('adds what was recorded before the end, once, and replaces nothing', async () => {
    const walk = await seedStartedWalk();
    const endedAtMs = walk.startedAtMs + 25_000;
    await walk.call('endWalk', { endedAtMs });
    const input = {
      ...DEVICE,
      points: [{ ...walk.createPoint(2), lat: 50 }, ...[5, 3, 4, 4, 6].map(walk.createPoint)],
      walkEvents: [{ seq: 0, type: 'poo', lat: null, lng: null, recordedAtMs: endedAtMs }],
    };
    expect(await walk.call('uploadLatePoints', input)).toEqual({ endedAtMs });
    await walk.call('uploadLatePoints', input);
    expect((await context.readCollection(`${walk.path}/points`)).map(({ seq }) => seq)).toEqual([
      0, 1, 2, 3, 4, 5,
    ]);
    expect(await walk.readSession()).toMatchObject({
      distanceM: expect.closeTo(50),
      summary: { events: [{ type: 'poo' }] },
    });
  });

  test('refuses an active session, another device, an invalid point and too many points', async () => {
    const walk = await seedStartedWalk();
    const uploadPoints = (points, device = DEVICE) => walk.call('uploadLatePoints', { ...device, points });
    const point = walk.createPoint(3);
    await expectRefusal(uploadPoints([point]), 'invalid-transition');
    await walk.call('endWalk');
    await expectRefusal(uploadPoints([point], { deviceId: 'device-2' }), 'not-found');
    await expectRefusal(uploadPoints([{ ...point, accuracyM: 51 }]), 'invalid-input');
    await expectRefusal(uploadPoints(Array(MAX_LATE_RECORD_COUNT + 1).fill(point)), 'invalid-input');
    expect(await context.readCollection(`${walk.path}/points`)).toHaveLength(3);
  });
});

test('saveWalkNote sets and removes the note of an ended walk', async () => {
  const walk = await seedStartedWalk();
  await expectRefusal(walk.call('saveWalkNote', { note: 'Too early' }), 'invalid-transition');
  await walk.call('endWalk');
  await walk.call('saveWalkNote', { note: ' <b>Good dog</b> 🐕 ' });
  expect((await walk.readSession()).note).toBe('<b>Good dog</b> 🐕');
  await walk.call('saveWalkNote', { note: '' });
  expect((await walk.readSession()).note).toBeNull();
});

test.each(['owner', 'provider'])(
  'deleteWalkRoutes removes only the positions of the %s’s walks, for good',
  async (role) => {
    const [walk, otherWalk] = [await seedStartedWalk(), await seedStartedWalk()];
    await walk.call('endWalk');
    await walk.call('saveWalkNote', { note: 'Left the key under the mat' });
    await deleteWalkRoutes(context, walk[role].id);
    await expectRefusal(
      walk.call('uploadLatePoints', { ...DEVICE, points: [walk.createPoint(3)] }),
      'not-found',
    );
    expect(await walk.readSession()).toMatchObject({
      summary: null,
      note: null,
      distanceM: expect.closeTo(20),
    });
    expect(await context.readCollection(`${walk.path}/points`)).toEqual([]);
    expect(await context.readCollection(`${otherWalk.path}/points`)).toHaveLength(3);
  },
);
