import { buildRoute } from '../../functions/domain/route/routeModel.js';
import { getSignalStatus } from '../../functions/domain/route/signalStatus.js';
import { describeLiveWalkStatus, getLiveWalkState } from '../../src/utils/liveWalkStatus.js';
import { createEvent, createPoints, getDate, listSamples, STARTED_AT } from '../support/routePoints.js';

const BOOKING = { status: 'in_progress', start: STARTED_AT, timeZone: 'America/Los_Angeles' };
const LATE_UPLOAD = [...listSamples(0, 100), ...listSamples(105, 220, { receivedSeconds: 220 })];

const getSignal = (samples, nowSeconds, events = []) =>
  getSignalStatus({
    session: { startedAt: STARTED_AT },
    route: buildRoute(createPoints(samples)),
    events,
    now: getDate(nowSeconds),
  });

test.each([
  ['no point after 60 s', [], 60, { state: 'awaiting_point' }],
  ['no point after 61 s', [], 61, { state: 'signal_lost', lastUpdateAt: STARTED_AT }],
  ['a point 60 s old', listSamples(0, 100), 160, { state: 'live', ageMs: 60_000 }],
  ['a point 61 s old', listSamples(0, 100), 161, { state: 'signal_lost', lastUpdateAt: getDate(100) }],
  [
    'a part of a backlog',
    listSamples(0, 100, { receivedSeconds: 300 }),
    301,
    { state: 'catching_up', ageMs: 201_000 },
  ],
  ['a late upload', LATE_UPLOAD, 225, { state: 'recovered', hasGap: false }],
  ['a late upload 20 s ago', LATE_UPLOAD, 240, { state: 'live' }],
  [
    'a point after a gap',
    [...listSamples(0, 100), { seconds: 220 }],
    225,
    { state: 'recovered', hasGap: true },
  ],
  ['a late first point', [{ seconds: 90 }], 91, { state: 'recovered', hasGap: true }],
  [
    'a new point dated 10 minutes ahead',
    [{ seconds: 610, receivedSeconds: 10 }],
    15,
    { state: 'live', ageMs: 5000 },
  ],
  [
    'an old point dated 10 minutes ahead',
    [{ seconds: 610, receivedSeconds: 10 }],
    71,
    { state: 'signal_lost' },
  ],
  [
    'a new point dated 10 minutes behind',
    [{ seconds: -590, receivedSeconds: 10 }],
    15,
    { state: 'catching_up' },
  ],
  [
    'an old point dated 10 minutes behind',
    [{ seconds: -590, receivedSeconds: 10 }],
    71,
    { state: 'signal_lost', lastUpdateAt: getDate(10) },
  ],
])('the signal with %s', (_, samples, nowSeconds, expected) => {
  expect(getSignal(samples, nowSeconds)).toMatchObject(expected);
});

test('a cause holds until a later point arrives', () => {
  const events = [createEvent('weak_gps', 115), createEvent('pee', 116)];
  expect(getSignal(listSamples(0, 100), 120, events)).toMatchObject({ state: 'impaired', cause: 'weak_gps' });
  expect(getSignal(listSamples(0, 100), 170, events)).toMatchObject({
    state: 'signal_lost',
    cause: 'weak_gps',
  });
  expect(getSignal([...listSamples(0, 100), { seconds: 120 }], 121, events)).toMatchObject({
    state: 'live',
    cause: null,
  });
});

test.each([
  [{}, /^Signal lost since 0?7:02/],
  [{ isOnline: false }, /^Your phone is offline$/],
  [{ connection: 'disconnected' }, /^Your phone is reconnecting/],
  [{ connection: 'connecting' }, /^Connecting/],
  [{ booking: { status: 'accepted' }, signal: null }, /^Waiting for walk to start$/],
  [{ booking: { status: 'cancelled' }, signal: null }, /won’t take place$/],
  [{ booking: { status: 'completed' }, isOnline: false }, /^Walk ended$/],
])('with no recent point and %j, the title matches %s', (overrides, expectedTitle) => {
  const signal = getSignal(listSamples(0, 120), 300);
  const state = getLiveWalkState({
    booking: BOOKING,
    signal,
    isOnline: true,
    connection: 'connected',
    ...overrides,
  });
  expect(describeLiveWalkStatus({ ...signal, state }, BOOKING).title).toMatch(expectedTitle);
});
