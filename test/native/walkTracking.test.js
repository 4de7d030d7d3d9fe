import { buildRoute, SIGNAL_TIMEOUT_MS } from '../../functions/domain/route/routeModel.js';
import { convertRecordTime } from '../../functions/domain/walkRecords.js';
import { createHeadlessApp } from '../support/native/headlessApp.js';
import { isAndroid } from '../support/native/phone.js';

const SHARING_TITLE = 'Your location is being shared';

let app, phone, server;

/** The route that the owner's map draws. */
const getOwnerRoute = () => buildRoute(server.getSession().points.map(convertRecordTime));
const listTitles = () => phone.notifications.listVisible().map(({ title }) => title);
const listOutageCauses = () => server.getSession().walkEvents.map(({ type }) => type);

function expectOwnerDistance(expectedM) {
  expect(Math.abs(getOwnerRoute().distanceM - expectedM)).toBeLessThan(10);
  const { points } = server.getSession();
  expect(points.map(({ seq }) => seq)).toStrictEqual([...points.keys()]);
}

function expectTrackingStopped(expectedTitles = []) {
  expect(phone.location.state.task).toBeNull();
  expect(phone.service.state.status).toBe('stopped');
  expect(listTitles()).toEqual(expectedTitles);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  app = createHeadlessApp();
  ({ phone, server } = app);
  await app.launch('active');
});

afterEach(() => phone.killProcess());

test('launching asks for no permission and tracks nothing', () => {
  expect(phone.location.state.prompts).toEqual([]);
  expect(phone.notifications.state.permission).toBe('undetermined');
  expectTrackingStopped();
});

test.each([
  [
    'approximate location',
    'tracking-blocked',
    () => (phone.location.state.answers.foreground = 'approximate'),
  ],
  ['location switched off', 'tracking-blocked', () => (phone.location.state.isEnabled = false)],
  ['denied notifications', 'tracking-blocked', () => (phone.notifications.state.answer = 'denied')],
  ['a failing server', 'functions/internal', () => (server.fault = 'fail')],
  ...(isAndroid
    ? [['a refused service', 'tracking-failed', () => (phone.service.state.refusesStart = true)]]
    : []),
])('a start with %s fails with %s and leaves nothing behind', async (_, code, injectFault) => {
  injectFault();
  expect(await app.startWalk()).toMatchObject({ code });
  expectTrackingStopped();
  expect(server.sessions.size).toBe(0);
});

describe('50 m into a walk with the screen locked', () => {
  beforeEach(async () => {
    expect(await app.startWalk()).toBeUndefined();
    phone.setAppState('background');
    await app.walkDistance(50);
  });

  test('acceptance 7: the route grows to 200 m under one persistent notification', async () => {
    for (const expectedM of [100, 150, 200]) {
      await app.walkDistance(50);
      expectOwnerDistance(expectedM);
    }
    expect(phone.notifications.listVisible()).toEqual([
      {
        title: SHARING_TITLE,
        body: expect.stringMatching(/^Walking Biscuit · [\d.]+\s\w+ · [23] min$/),
        link: expect.stringMatching(/\/bookings\/booking-1\/active$/),
        hasBanner: false,
      },
    ]);
    expect(console.warn).not.toHaveBeenCalled();
  });

  test.each(['wifi', 'none'])(
    'acceptance 8: End Walk stops sharing at once with network %s',
    async (type) => {
      phone.setNetwork(type);
      const tappedAt = new Date();
      await app.endWalk();
      expectTrackingStopped();

      await app.walkDistance(100);
      phone.killProcess();
      phone.setNetwork('wifi');
      await app.launch('active');
      expect(server.getSession()).toMatchObject({ state: 'ended', endedAt: tappedAt });
      expectOwnerDistance(50);
      expectTrackingStopped();
    },
  );

  test('acceptance 9: after 2 minutes in airplane mode the owner gets the route with no gap', async () => {
    phone.setNetwork('none');
    await app.walkDistance(150);
    expect(Date.now() - getOwnerRoute().lastPoint.recordedAt).toBeGreaterThan(SIGNAL_TIMEOUT_MS);

    phone.setNetwork('cellular');
    await jest.advanceTimersByTimeAsync(0);
    expectOwnerDistance(200);
    expect(getOwnerRoute().gaps).toEqual([]);
  });

  test('after process death and a background launch, the same walk continues with the next seq', async () => {
    phone.killProcess();
    await app.launch('background');
    if (isAndroid) {
      expectTrackingStopped(['Your walk isn’t being recorded']);
      expect(phone.notifications.listVisible()).toMatchObject([
        { body: 'Tracking was interrupted. Tap to resume' },
      ]);
      phone.setAppState('active');
    }
    await app.walkDistance(100);
    expectOwnerDistance(150);
    expect(listTitles()).toEqual([SHARING_TITLE]);
    expect(listOutageCauses()).toEqual(isAndroid ? ['tracking_interrupted'] : []);
  });

  test('after process death with no launch, the system warns the walker', async () => {
    phone.killProcess();
    await app.walkDistance(150);
    expect(listTitles()).toContain('Location updates have stopped');

    await app.launch('active');
    await app.walkDistance(50);
    expectOwnerDistance(250);
    expect(getOwnerRoute().gaps).toHaveLength(1);
    expect(listTitles()).toEqual([SHARING_TITLE]);
  });

  test('a task that is restored with no walk is stopped', async () => {
    phone.killProcess();
    app.storage.entries.clear();
    await app.launch('background');
    await app.walkDistance(100);
    expectTrackingStopped();
    expectOwnerDistance(50);
  });

  test('a revoked permission stops tracking, tells both parties, and resumes once granted', async () => {
    phone.location.state.foreground = 'blocked';
    if (isAndroid) {
      // Android kills the process when a permission is revoked.
      phone.killProcess();
      await app.launch('active');
    }
    await app.walkDistance(50);
    expectTrackingStopped(['Location permission is off']);
    expect(listOutageCauses()).toEqual(['permission_revoked']);
    expectOwnerDistance(50);

    phone.location.state.foreground = 'precise';
    phone.setAppState('active');
    await app.walkDistance(50);
    expectOwnerDistance(150);
    expect(listTitles()).toEqual([SHARING_TITLE]);
  });

  test('switching location off and on again resumes with the screen still locked', async () => {
    phone.location.state.isEnabled = false;
    await app.walkDistance(50);
    expect(listTitles()).toContain('Location is turned off');
    expect(listOutageCauses()).toEqual(['location_off']);

    phone.location.state.isEnabled = true;
    await app.walkDistance(50);
    expectOwnerDistance(150);
    expect(listTitles()).toEqual([SHARING_TITLE]);
  });
});
