import assert from 'node:assert/strict';
import fc from 'fast-check';
import { advanceTime, createFakePhone, setUpFakePhoneEnvironment } from '../../support/tracking/fakePhone.js';
import { createWalkBooking } from '../../support/tracking/fakeWalkServer.js';

setUpFakePhoneEnvironment();

const SCHEDULE_COUNT = 1000;

const describeRecord = ({ seq, lat, lng, recordedAtMs }) => `${seq} ${lat} ${lng} ${recordedAtMs}`;

/** Observes what the phone persists and what the server receives, independently of the tracking code. */
function createObserver(phone) {
  const observer = {
    persisted: { points: new Map(), walkEvents: new Map() },
    sampleTimesWithNotification: new Set(),
    confirmedEndAtMs: Infinity,
    violations: [],
  };
  const { setItem } = phone.storage;
  phone.storage.setItem = async (key, value) => {
    await setItem(key, value);
    const persisted = observer.persisted[key.split(':').at(-2)];
    for (const record of persisted ? JSON.parse(value).records : []) {
      const previous = persisted.get(record.seq) ?? record;
      if (describeRecord(previous) !== describeRecord(record))
        observer.violations.push(`seq=${record.seq} was reused`);
      persisted.set(record.seq, record);
    }
  };
  phone.server.onRequest = () => {
    if (phone.server.getSession()?.points.includes(undefined))
      observer.violations.push('A point arrived out of order');
  };
  return observer;
}

// A call can be cut off by a crash and never settle, so no step awaits one.
const STEPS = {
  async walk({ phone, observer }, sampleCount) {
    for (let index = 0; index < sampleCount; index++) {
      const sample = await phone.takeSample();
      if (phone.serviceContent) observer.sampleTimesWithNotification.add(sample.timestampMs);
      await phone.deliverBatches([sample], [sample]);
    }
  },
  async start({ phone }) {
    await phone.openApp();
    phone.tracking.startWalk(createWalkBooking()).catch(() => {});
  },
  async end({ phone, observer }) {
    await phone.openApp();
    if (phone.getWalk()?.phase !== 'active') return;
    const tappedAtMs = Date.now();
    phone.tracking
      .endWalk('booking-1')
      .then(() => (observer.confirmedEndAtMs = Math.min(observer.confirmedEndAtMs, tappedAtMs)));
  },
  mark({ phone }) {
    phone.tracking?.addMark('pee').catch(() => {});
  },
  endFromAnotherDevice: ({ phone }) => phone.server.getSession() && phone.server.endFromAnotherDevice(),
  crash: ({ phone }) => phone.killProcess(),
  crashAfterCalls({ phone }, callCount) {
    let remainingCount = callCount;
    phone.beforeCall = () => remainingCount-- === 0 && phone.killProcess();
  },
  openApp: ({ phone }) => phone.openApp(),
  setOnline: ({ phone }, isOnline) => phone.setOnline(isOnline),
  setFault: ({ phone }, fault) => (phone.server.fault = fault),
};

const createStepArbitrary = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const FAULT_STEPS = [
  createStepArbitrary(3, 'crash'),
  createStepArbitrary(6, 'crashAfterCalls', fc.nat(25)),
  createStepArbitrary(6, 'setOnline', fc.boolean()),
  createStepArbitrary(
    8,
    'setFault',
    fc.constantFrom(null, null, 'lose-response', 'lose-response', 'fail', 'stall'),
  ),
];
const faultsArbitrary = fc.array(fc.oneof(...FAULT_STEPS), { maxLength: 1 });
const stepArbitrary = fc.oneof(
  ...FAULT_STEPS,
  createStepArbitrary(30, 'walk', fc.integer({ min: 1, max: 6 })),
  createStepArbitrary(10, 'openApp'),
  createStepArbitrary(4, 'start'),
  createStepArbitrary(3, 'mark'),
);
const scheduleArbitrary = fc
  .tuple(
    faultsArbitrary,
    fc.constant([['start']]),
    fc.array(stepArbitrary, { minLength: 6, maxLength: 18 }),
    faultsArbitrary,
    fc.constantFrom([['end']], [['end']], [['endFromAnotherDevice']]),
    fc.array(stepArbitrary, { maxLength: 5 }),
  )
  .map((parts) => parts.flat());

async function recoverAndEnd(testContext) {
  const { phone } = testContext;
  phone.beforeCall = () => {};
  phone.server.fault = null;
  await phone.setOnline(false);
  await phone.setOnline(true);
  await STEPS.end(testContext);
  await advanceTime(300_000);
  // A start that never reached the server is removed at the next launch.
  if (phone.server.getSession()) return;
  phone.killProcess();
  await phone.openApp();
}

function assertInvariants({ phone, observer }) {
  const session = phone.server.getSession() ?? { state: 'ended', points: [], walkEvents: [] };
  assert.equal(observer.violations.join(), '');
  assert.equal(session.state, 'ended');
  for (const [streamName, persisted] of Object.entries(observer.persisted)) {
    const expected = [...persisted.values()].filter(({ recordedAtMs }) => !(recordedAtMs > session.endedAt));
    assert.equal(session[streamName].map(describeRecord).join('\n'), expected.map(describeRecord).join('\n'));
  }
  for (const { seq, recordedAtMs } of observer.persisted.points.values()) {
    assert.ok(
      recordedAtMs >= session.startedAt && recordedAtMs <= observer.confirmedEndAtMs,
      `seq=${seq} is outside the walk`,
    );
    assert.ok(
      observer.sampleTimesWithNotification.has(recordedAtMs),
      `seq=${seq} was taken without the notification`,
    );
    assert.ok(
      seq === 0 || recordedAtMs > observer.persisted.points.get(seq - 1).recordedAtMs,
      `seq=${seq} repeats a sample`,
    );
  }
  const remainingResources = [
    phone.isTaskRegistered,
    phone.serviceContent,
    ...phone.storage.entries.keys(),
    ...phone.notifications.keys(),
  ];
  assert.equal(JSON.stringify(remainingResources.filter(Boolean)), '[]');
}

test('1,000 schedules of crash, restart, offline and lost acknowledgement keep every invariant', async () => {
  let storedPointCount = 0;
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    jest.clearAllTimers();
    const phone = createFakePhone();
    const testContext = { phone, observer: createObserver(phone) };
    for (const [name, argument] of schedule) {
      await STEPS[name](testContext, argument);
      await advanceTime();
    }
    await recoverAndEnd(testContext);
    assertInvariants(testContext);
    storedPointCount += phone.server.getSession()?.points.length ?? 0;
  });
  await fc.assert(property, { seed: 20270301, numRuns: SCHEDULE_COUNT, includeErrorInReport: true });
  expect(storedPointCount).toBeGreaterThan(4 * SCHEDULE_COUNT);
});
