import { subYears } from 'date-fns/subYears';
import { buildRoute } from '../../../functions/domain/route/routeModel.js';
import { convertRecordTime } from '../../../functions/domain/walkRecords.js';
import {
  advanceTime,
  createFakePhone,
  createWalkingPhone,
  getNorthingM,
  moveNorth,
  setUpFakePhoneEnvironment,
  takeSamples,
} from '../../support/tracking/fakePhone.js';
import { createWalkBooking } from '../../support/tracking/fakeWalkServer.js';

setUpFakePhoneEnvironment();

const TOLERANCE_M = 12;

const shiftTimestamp = (offsetMs) => (sample) => ({ ...sample, timestampMs: sample.timestampMs + offsetMs });

/** Ends the walk and expects the stored route to be the walker's straight line, in server time. */
async function expectTrueRoute(phone, { gapCount = 0 } = {}) {
  await phone.endWalk();
  const { state, points, startedAt, endedAt } = phone.server.getSession();
  const route = buildRoute(points.map(convertRecordTime));
  const timesMs = [startedAt.getTime(), ...points.map(({ recordedAtMs }) => recordedAtMs), endedAt.getTime()];
  expect(state).toBe('ended');
  expect(Math.abs(route.distanceM - phone.walkedM)).toBeLessThan(TOLERANCE_M);
  expect(Math.abs(getNorthingM(points[0]))).toBeLessThan(TOLERANCE_M);
  expect(Math.abs(getNorthingM(points.at(-1)) - phone.walkedM)).toBeLessThan(TOLERANCE_M);
  expect(route.gaps).toHaveLength(gapCount);
  expect(timesMs).toEqual(timesMs.toSorted((left, right) => left - right));
  expect(phone.server.getNowMs() - points.at(-1).recordedAtMs).toBeLessThanOrEqual(5000);
}

describe('wrong positions', () => {
  test('a first sample 800 m away with accuracy 20', async () => {
    const phone = await createWalkingPhone();
    await phone.deliverBatches([{ ...moveNorth(await phone.takeSample(), 800), accuracyM: 20 }]);
    await phone.walk(120);
    await expectTrueRoute(phone);
  });

  test('(0, 0) during a stop', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(60);
    await phone.walk(30, { speedMps: 0 });
    await phone.deliverBatches([{ ...(await phone.takeSample(0)), lat: 0, lng: 0 }]);
    await phone.walk(30, { speedMps: 0 });
    await phone.walk(60);
    await expectTrueRoute(phone);
  });

  test('one sample 200 km away after a sample gap', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(60);
    await takeSamples(phone, 48);
    await phone.deliverBatches([moveNorth(await phone.takeSample(), 200_000)]);
    await phone.walk(60);
    await expectTrueRoute(phone, { gapCount: 1 });
  });

  test('a cached position from before the start', async () => {
    const phone = await createWalkingPhone();
    await phone.deliverBatches([shiftTimestamp(-600_000)(moveNorth(await phone.takeSample(0), -40))]);
    await phone.walk(60);
    await expectTrueRoute(phone);
  });

  test('a 15-minute stationary period keeps the signal alive and adds no distance', async () => {
    const phone = await createWalkingPhone();
    const addDrift = (sample) => moveNorth(sample, 3 * Math.sin(sample.timestampMs / 9000));
    await phone.walk(60);
    await phone.walk(900, { speedMps: 0, alterSample: addDrift });
    expect(phone.listShownNotifications()).toEqual([]);
    await phone.walk(60);
    await expectTrueRoute(phone);
    expect(phone.server.getSession().walkEvents).toEqual([]);
  });
});

describe('irregular delivery', () => {
  test('t1, t2, t3 delivered twice, at the normal pace', async () => {
    const phone = await createWalkingPhone();
    const samples = await takeSamples(phone, 3);
    for (const sample of [...samples, ...samples]) {
      await phone.deliverBatches([sample]);
      await phone.takeSample();
    }
    await phone.walk(60);
    await expectTrueRoute(phone);
    const northingsM = phone.server.getSession().points.map(getNorthingM);
    expect(northingsM).toEqual([...new Set(northingsM)].sort((left, right) => left - right));
  });

  test('three minutes of samples in one batch', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    await phone.deliverBatches(await takeSamples(phone, 72));
    await expectTrueRoute(phone);
  });

  test('150 batches released concurrently, newest first', async () => {
    const phone = await createWalkingPhone();
    const samples = await takeSamples(phone, 150);
    await phone.deliverBatches(...samples.reverse().map((sample) => [sample]));
    await expectTrueRoute(phone);
  });

  test('a backlog released one batch at a time keeps its timestamps', async () => {
    const phone = await createWalkingPhone();
    const samples = await takeSamples(phone, 150);
    for (const sample of samples) await phone.deliverBatches([sample]);
    await expectTrueRoute(phone);
    expect(phone.server.getSession().points[0].recordedAtMs).toBe(samples[0].timestampMs);
  });

  test('a backlog that drains only a little faster than it grows keeps its timestamps', async () => {
    const phone = await createWalkingPhone();
    const backlog = await takeSamples(phone, 24);
    for (let index = 0; backlog.length > 0; index++) {
      backlog.push(await phone.takeSample());
      await phone.deliverBatches(backlog.splice(0, index % 5 === 0 ? 2 : 1));
    }
    await expectTrueRoute(phone);
  });
});

describe('wrong clocks', () => {
  test('every sample dated 40 s early, after a first position that took longer than that', async () => {
    const phone = await createWalkingPhone();
    await advanceTime(45_000);
    await phone.walk(90, { alterSample: shiftTimestamp(-40_000) });
    expect(phone.getWalk().problem).toBeNull();
    await expectTrueRoute(phone, { gapCount: 1 });
  });

  test.each([
    ['follow it', 0],
    ['keep GPS time', 60_000],
  ])('the clock moves back 60 s offline, and the samples %s', async (_, sampleOffsetMs) => {
    const phone = await createWalkingPhone();
    await phone.walk(90);
    await phone.setOnline(false);
    jest.setSystemTime(Date.now() - 60_000);
    await phone.walk(90, { alterSample: shiftTimestamp(sampleOffsetMs) });
    await phone.setOnline(true);
    await expectTrueRoute(phone);
  });

  test('the clock moves forward 1 h, and recording continues once the server corrects it', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(60);
    jest.setSystemTime(Date.now() + 3_600_000);
    await phone.walk(90);
    await expectTrueRoute(phone);
  });

  test('the clock moves forward 1 h offline: the distance stays right, and the times recover online', async () => {
    const phone = await createWalkingPhone();
    await phone.setOnline(false);
    await phone.walk(30);
    jest.setSystemTime(Date.now() + 3_600_000);
    await phone.walk(60);
    await phone.setOnline(true);
    await phone.walk(60);
    const { route, distanceM } = phone.getWalk();
    expect(Math.abs(distanceM - phone.walkedM)).toBeLessThan(TOLERANCE_M);
    expect(Math.abs(phone.server.getNowMs() - route.lastPoint.recordedAt)).toBeLessThanOrEqual(5000);
  });

  test('one sample dated in the future', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(60);
    await phone.deliverBatches([shiftTimestamp(86_400_000)(await phone.takeSample())]);
    await phone.walk(60);
    await expectTrueRoute(phone);
  });

  test('every sample dated 19 years early', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(120, { alterSample: shiftTimestamp(subYears(new Date(), 19) - new Date()) });
    await expectTrueRoute(phone);
  });

  test.each([-10, 10])('the phone’s clock is %i minutes off', async (minuteCount) => {
    const phone = createFakePhone();
    jest.setSystemTime(Date.now() + minuteCount * 60_000);
    await phone.openApp();
    await phone.tracking.startWalk(createWalkBooking());
    await phone.walk(30);
    await phone.setOnline(false);
    phone.killProcess();
    await phone.openApp();
    await phone.walk(60);
    await phone.setOnline(true);
    await expectTrueRoute(phone);
  });
});
