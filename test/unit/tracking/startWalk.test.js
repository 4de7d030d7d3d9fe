import {
  advanceTime,
  createFakePhone,
  createWalkingPhone,
  setUpFakePhoneEnvironment,
  TRACKING_STOPPED,
} from '../../support/tracking/fakePhone.js';
import { createWalkBooking } from '../../support/tracking/fakeWalkServer.js';

setUpFakePhoneEnvironment();

async function createOpenPhone(fields) {
  const phone = Object.assign(createFakePhone(), fields);
  await phone.openApp();
  return phone;
}

test('launching the app requests no permission', async () => {
  const callNames = [];
  await createOpenPhone({ beforeCall: (name) => callNames.push(name) });
  expect(callNames).toContain('location.stop');
  expect(callNames.filter((name) => name.includes('request'))).toEqual([]);
});

test.each([
  ['denied', { access: 'denied' }],
  ['blocked', { access: 'blocked' }],
  ['background_denied', { access: 'background_denied' }],
  ['approximate', { access: 'approximate' }],
  ['services_off', { access: 'services_off' }],
  ['notifications_off', { notificationPermission: 'denied' }],
])('nothing starts with problem=%s', async (problem, fields) => {
  const phone = await createOpenPhone(fields);
  expect(await phone.tracking.requestPermissions()).toBe(problem);
  await expect(phone.tracking.startWalk(createWalkBooking())).rejects.toMatchObject({ details: { problem } });
  expect(phone).toMatchObject(TRACKING_STOPPED);
  expect(phone.server.getSession()).toBeUndefined();
});

test.each(['storage.setItem', 'foregroundService.start', 'location.start', 'api.startWalk'])(
  'a failure of %s leaves nothing running, and a retry starts the walk',
  async (failingCallName) => {
    const phone = await createOpenPhone();
    phone.beforeCall = (name) => name === failingCallName && Promise.reject(new Error('Injected failure'));
    await expect(phone.tracking.startWalk(createWalkBooking())).rejects.toThrow();
    expect(phone).toMatchObject(TRACKING_STOPPED);
    expect(phone.server.getSession()).toBeUndefined();
    expect(await phone.tracking.getSignOutBlocker()).toBeNull();

    phone.beforeCall = () => {};
    await phone.tracking.startWalk(createWalkBooking());
    await phone.walk(30);
    expect(phone.server.getSession().points).toHaveLength(6);
  },
);

test('a start whose response is lost is adopted once the session is seen', async () => {
  const phone = await createOpenPhone();
  phone.server.fault = 'lose-response';
  await expect(phone.tracking.startWalk(createWalkBooking())).rejects.toThrow();
  expect(phone).toMatchObject(TRACKING_STOPPED);
  phone.server.fault = null;
  phone.killProcess();
  await phone.openApp();
  await phone.walk(30);
  expect(phone.server.getSession().points).toHaveLength(6);
});

test('a start that never reached the server is removed at a later launch', async () => {
  const phone = await createOpenPhone();
  phone.server.fault = 'fail';
  await expect(phone.tracking.startWalk(createWalkBooking())).rejects.toThrow();
  phone.server.fault = null;
  phone.killProcess();
  await advanceTime(600_000);
  await phone.openApp();
  expect([...phone.storage.entries.keys()]).toEqual([]);
});

test('a double tap starts one walk, and a second booking is refused without disturbing it', async () => {
  const phone = await createOpenPhone();
  const bookings = [createWalkBooking(), createWalkBooking(), createWalkBooking({ id: 'booking-2' })];
  const results = await Promise.allSettled(bookings.map(phone.tracking.startWalk));
  expect(results.map(({ reason }) => reason?.code)).toEqual([undefined, undefined, 'walk-already-active']);
  expect([...phone.server.sessions.keys()]).toEqual(['booking-1']);
  expect(phone.serviceContent.link).toBe('/bookings/booking-1/active');
});

test('the next walk first completes one that is waiting for its retry', async () => {
  const phone = await createWalkingPhone();
  phone.server.fault = 'fail';
  await phone.walk(60);
  await phone.endWalk();
  phone.server.fault = null;
  await phone.tracking.startWalk(createWalkBooking({ id: 'booking-2' }));
  expect([...phone.server.sessions.values()].map(({ state }) => state)).toEqual(['ended', 'active']);
});
