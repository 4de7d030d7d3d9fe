import {
  advanceTime,
  createWalkingPhone,
  getNorthingM,
  setUpFakePhoneEnvironment,
  TRACKING_STOPPED,
} from '../../support/tracking/fakePhone.js';
import { createFirebaseError } from '../../support/tracking/fakeWalkServer.js';

setUpFakePhoneEnvironment();

const listWrittenSeqs = ({ server }) =>
  server.requests
    .filter(({ streamName }) => streamName === 'points')
    .flatMap(({ records }) => records.map(({ seq }) => seq));

function expectCompleteUpload(phone) {
  const { points } = phone.server.getSession();
  expect([...points].map((point) => point?.seq)).toEqual([...points.keys()]);
  expect(phone.walkedM - getNorthingM(points.at(-1))).toBeLessThan(10);
  expect(phone.getWalk()?.pendingPointCount ?? 0).toBe(0);
}

test('2 minutes offline: every point is written once, in order, as soon as the phone reconnects', async () => {
  const phone = await createWalkingPhone();
  await phone.walk(30);
  await phone.setOnline(false);
  await phone.walk(120);
  await phone.tracking.addMark('pee');
  expect(phone.getWalk().pendingPointCount).toBe(24);
  await phone.setOnline(true);
  expectCompleteUpload(phone);
  const { points, walkEvents } = phone.server.getSession();
  expect(listWrittenSeqs(phone)).toEqual([...points.keys()]);
  expect(walkEvents).toMatchObject([{ seq: 0, type: 'pee', lat: points.at(-1).lat }]);
});

test.each(['fail', 'stall', 'lose-response'])(
  'the device reports online while uploads have fault=%s',
  async (fault) => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    phone.server.fault = fault;
    await phone.walk(120);
    expect(phone.getWalk().pendingPointCount).toBe(24);
    phone.server.fault = null;
    await phone.walk(45);
    expectCompleteUpload(phone);
  },
);

test('a permission error keeps the queue, and End Walk still delivers it', async () => {
  const phone = await createWalkingPhone();
  phone.beforeCall = (name) =>
    name === 'api.writeRecords' && Promise.reject(createFirebaseError('permission-denied'));
  await phone.walk(60);
  expect(phone.getWalk()).toMatchObject({ phase: 'active', pendingPointCount: 12 });
  await phone.endWalk();
  expectCompleteUpload(phone);
});

describe('storage is full', () => {
  test('the walker is told, and no point is lost once there is space', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    phone.storage.isFull = true;
    await phone.walk(400);
    expect(phone.getWalk().problem).toBe('storage_full');
    expect(phone.listShownNotifications()).toMatchObject([{ title: 'Your phone’s storage is full' }]);
    phone.storage.isFull = false;
    await phone.walk(5);
    expectCompleteUpload(phone);
    expect(phone.listShownNotifications()).toEqual([]);
  });

  test('End Walk uploads the points from memory', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    phone.storage.isFull = true;
    await phone.walk(900);
    await phone.endWalk();
    expectCompleteUpload(phone);
    expect(phone.server.getSession().state).toBe('ended');
    expect([...phone.storage.entries.keys()]).toEqual([]);
  });

  test('a restart does not resume a walk whose end could not be saved', async () => {
    const phone = await createWalkingPhone();
    await phone.setOnline(false);
    await phone.walk(30);
    phone.storage.isFull = true;
    await phone.endWalk();
    phone.killProcess();
    await phone.openApp();
    expect(phone.isTaskRegistered).toBe(false);
    phone.server.endFromAnotherDevice();
    await phone.setOnline(true);
    expectCompleteUpload(phone);
    expect(phone.server.getSession().state).toBe('ended');
  });
});

describe('End Walk', () => {
  test('stops the task and the notification before any request', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    const statesAtRequests = [];
    phone.beforeCall = (name) =>
      name.startsWith('api.') && statesAtRequests.push([phone.isTaskRegistered, phone.serviceContent]);
    await phone.endWalk();
    expect(statesAtRequests[0]).toEqual([false, null]);
    expect(phone.notifications.size).toBe(0);
  });

  test('offline, it completes after a restart with the tap time, and blocks sign-out until then', async () => {
    const phone = await createWalkingPhone();
    await phone.setOnline(false);
    await phone.walk(60);
    expect(await phone.tracking.getSignOutBlocker()).toBe('walk-active');
    const tappedAt = new Date();
    await phone.endWalk();
    expect(phone).toMatchObject(TRACKING_STOPPED);
    phone.killProcess();
    await advanceTime(3_600_000);
    await phone.openApp();
    expect(await phone.tracking.getSignOutBlocker()).toBe('walk-unsent');
    await phone.setOnline(true);
    expectCompleteUpload(phone);
    expect(phone.server.getSession()).toMatchObject({ state: 'ended', endedAt: tappedAt });
    expect(await phone.tracking.getSignOutBlocker()).toBeNull();
  });
});

describe('an end from another device', () => {
  test('stops a connected phone at once', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    phone.server.endFromAnotherDevice();
    await advanceTime();
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expectCompleteUpload(phone);
  });

  test('takes an offline phone’s points from before the end, and is sent none from after it', async () => {
    const phone = await createWalkingPhone();
    await phone.setOnline(false);
    await phone.walk(120);
    phone.server.endFromAnotherDevice();
    const walkedAtEndM = phone.walkedM;
    await phone.walk(120);
    await phone.setOnline(true);
    const { points } = phone.server.getSession();
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expect(Math.abs(walkedAtEndM - getNorthingM(points.at(-1)))).toBeLessThan(10);
    expect(Math.max(...listWrittenSeqs(phone))).toBe(points.length - 1);
    expect(phone.getWalk()).toBeUndefined();
  });

  test('discards the queue of a route that was deleted', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    phone.server.sessions.clear();
    await phone.walk(10);
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expect([...phone.storage.entries.keys()]).toEqual([]);
  });
});
