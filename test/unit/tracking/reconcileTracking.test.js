import { formatDistance } from '../../../src/utils/distanceFormat.js';
import {
  advanceTime,
  createFakePhone,
  createWalkingPhone,
  setUpFakePhoneEnvironment,
  TRACKING_STOPPED,
} from '../../support/tracking/fakePhone.js';
import { PROVIDER_ID } from '../../support/tracking/fakeWalkServer.js';

setUpFakePhoneEnvironment();

const getPointCount = (phone) => phone.server.getSession().points.length;
const listEventTypes = (phone) => phone.server.getSession().walkEvents.map(({ type }) => type);
const listShownTitles = (phone) => phone.listShownNotifications().map(({ title }) => title);

describe('after process death', () => {
  test('a task that is restored with no walk is stopped, and records nothing', async () => {
    const phone = Object.assign(createFakePhone(), { isTaskRegistered: true });
    await phone.walk(10);
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expect(phone.storage.entries.size).toBe(0);
    expect(phone.server.requests).toEqual([]);
  });

  test('in the background it stops location and notifies; opening the app resumes with the next seq', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    await phone.tracking.addMark('poo');
    phone.killProcess();
    await phone.walk(60);
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expect(phone.listShownNotifications()).toMatchObject([
      { body: 'Tracking was interrupted. Tap to resume', link: '/bookings/booking-1/active' },
    ]);
    expect(getPointCount(phone)).toBe(6);
    expect(listEventTypes(phone)).toEqual(['poo', 'tracking_interrupted']);

    await phone.openApp();
    await phone.walk(60);
    expect(getPointCount(phone)).toBeGreaterThanOrEqual(17);
    expect(listShownTitles(phone)).toEqual([]);
    expect(phone.getWalk().isHistoryComplete).toBe(false);
    await phone.tracking.restoreHistory('booking-1');
    const { route, distanceM, isHistoryComplete } = phone.getWalk();
    expect([route.distanceM, isHistoryComplete]).toEqual([distanceM, true]);
    expect(Math.abs(distanceM - phone.walkedM)).toBeLessThan(12);
  });

  test('it records before Auth has restored the user, and only while that user is signed in', async () => {
    const phone = await createWalkingPhone();
    phone.killProcess();
    let setUser;
    await phone.openApp({ subscribeToAuthUser: (onChange) => (setUser = onChange) });
    await phone.walk(30);
    expect(phone.getWalk().pendingPointCount).toBe(6);
    await setUser({ id: 'another-user' });
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expect([phone.getWalk(), getPointCount(phone)]).toEqual([undefined, 0]);
    await setUser({ id: PROVIDER_ID });
    await advanceTime();
    expect(getPointCount(phone)).toBeGreaterThanOrEqual(6);
  });

  test('a walk in another format version is neither recorded nor overwritten', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    phone.killProcess();
    const { entries } = phone.storage;
    for (const [key, value] of entries) entries.set(key, value.replace('"version":1', '"version":2'));
    const expectedEntries = new Map(entries);
    await phone.openApp();
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expect(entries).toEqual(expectedEntries);
  });
});

describe('an outage tells the walker and the owner, and recording resumes after it', () => {
  test.each([
    ['permission_revoked', { access: 'blocked' }, 'Location permission is off', false],
    ['permission_revoked', { access: 'approximate' }, 'Precise location is off', false],
    ['tracking_interrupted', { notificationPermission: 'denied' }, 'Notifications are off', false],
    ['location_off', { access: 'services_off' }, 'Location is turned off', true],
  ])('%s for %o', async (cause, fields, title, isTaskRegistered) => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    const outageStartMs = Date.now();
    Object.assign(phone, fields);
    await phone.walk(60);
    expect(phone.isTaskRegistered).toBe(isTaskRegistered);
    expect(listShownTitles(phone)).toEqual([title]);
    expect(listEventTypes(phone)).toEqual([cause]);
    expect(phone.server.getSession().points.at(-1).recordedAtMs).toBeLessThanOrEqual(outageStartMs);

    Object.assign(phone, { access: 'granted', notificationPermission: 'granted' });
    await phone.walk(30);
    expect(phone.getWalk().problem).toBeNull();
    expect(Date.now() - phone.server.getSession().points.at(-1).recordedAtMs).toBeLessThanOrEqual(5000);
    expect(listShownTitles(phone)).toEqual([]);
  });

  test('weak_gps when every sample is too inaccurate', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(30);
    await phone.walk(130, { alterSample: (sample) => ({ ...sample, accuracyM: 51 }) });
    expect(listEventTypes(phone)).toEqual(['weak_gps']);
    expect(listShownTitles(phone)).toEqual(['Location updates have stopped']);
    await phone.walk(15);
    expect([phone.getWalk().problem, listShownTitles(phone)]).toEqual([null, []]);
  });
});

describe('notifications', () => {
  test('the persistent one names the pet, the distance and the time', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(180);
    expect(phone.serviceContent).toEqual({
      title: 'Your location is being shared',
      body: `Walking Biscuit · ${formatDistance(phone.getWalk().distanceM)} · 3 min`,
      link: '/bookings/booking-1/active',
    });
  });

  test('the scheduled warning appears when the process dies and no batch arrives', async () => {
    const phone = await createWalkingPhone();
    await phone.walk(300);
    expect(listShownTitles(phone)).toEqual([]);
    phone.killProcess();
    await advanceTime(90_000);
    expect(listShownTitles(phone)).toEqual(['Location updates have stopped']);
  });

  test('reminders come at the booked end and 4 h after it, and the walk stays active', async () => {
    const phone = await createWalkingPhone();
    await advanceTime(30 * 60_000 - 1);
    expect(listShownTitles(phone)).not.toContain('It’s the booked end time');
    await advanceTime(1);
    expect(listShownTitles(phone)).toContain('It’s the booked end time');
    await advanceTime(4 * 3_600_000 - 1);
    expect(listShownTitles(phone)).not.toContain('This walk was due to end 4 hours ago');
    await advanceTime(1);
    expect(listShownTitles(phone)).toContain('This walk was due to end 4 hours ago');
    expect([phone.server.getSession().state, phone.isTaskRegistered]).toEqual(['active', true]);
  });
});
