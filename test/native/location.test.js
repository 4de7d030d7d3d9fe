import { createPhone, isAndroid } from '../support/native/phone.js';

const SAMPLE = { timestampMs: 1000, lat: 45.5, lng: -122.6, accuracyM: 4, speedMps: 1.2 };

let phone, system, location, handleBatch;

function launchApp() {
  phone.startProcess();
  location = require('../../src/platform/location.js').createLocation();
  handleBatch = jest.fn();
  location.setBatchHandler(handleBatch);
}

async function startUpdates() {
  await location.requestAccess();
  await location.start();
}

beforeEach(() => {
  phone = createPhone();
  system = phone.location.state;
  launchApp();
});

test('checking access shows no prompt', async () => {
  expect(await location.checkAccess()).toBe('undetermined');
  expect(system.prompts).toEqual([]);
});

test.each([
  ['precise', 'granted', 'granted', ['foreground', 'background']],
  ['precise', 'denied', isAndroid ? 'background_denied' : 'granted', ['foreground', 'background']],
  ['approximate', 'granted', 'approximate', ['foreground']],
  ['denied', 'granted', isAndroid ? 'denied' : 'blocked', ['foreground']],
  ['blocked', 'granted', 'blocked', ['foreground']],
])(
  'the answers %s and %s give access %s',
  async (foreground, background, expectedAccess, expectedPrompts) => {
    system.answers = { foreground, background };
    expect(await location.requestAccess()).toBe(expectedAccess);
    expect(system.prompts).toEqual(expectedPrompts);
  },
);

test.each([
  ['services_off', { isEnabled: false }],
  ['approximate', { foreground: 'approximate' }],
])('start rejects with access %s and registers no task', async (access, change) => {
  await location.requestAccess();
  Object.assign(system, change);
  await expect(location.start()).rejects.toThrow(`access=${access}`);
  expect(system.task).toBeNull();
});

test('the task asks for continuous updates that never pause, without a second service', async () => {
  await startUpdates();
  expect(system.task.options).toEqual({
    accuracy: 5,
    timeInterval: 2500,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: 3,
    showsBackgroundLocationIndicator: true,
  });
});

test('a batch is converted to samples, without invalid positions or speeds', async () => {
  await startUpdates();
  await phone.location.deliverSamples([
    SAMPLE,
    { ...SAMPLE, timestampMs: 2000, accuracyM: -1 },
    { ...SAMPLE, timestampMs: 3000.4, speedMps: null },
  ]);
  const expectedSamples = [SAMPLE, { ...SAMPLE, timestampMs: 3000, speedMps: isAndroid ? 0 : null }];
  expect(handleBatch.mock.calls).toEqual([[{ samples: expectedSamples, error: null }]]);
});

test('switching location off gives an error batch on iOS and no batch on Android', async () => {
  await startUpdates();
  system.isEnabled = false;
  await phone.location.deliverSamples([SAMPLE]);
  const errorBatch = { samples: [], error: expect.objectContaining({ code: 1 }) };
  expect(handleBatch.mock.calls).toEqual(isAndroid ? [] : [[errorBatch]]);
});

test('a task that was restored while location was off delivers after another start', async () => {
  await startUpdates();
  system.isEnabled = false;
  launchApp();
  system.isEnabled = true;
  await location.start();
  await phone.location.deliverSamples([SAMPLE]);
  expect(handleBatch).toHaveBeenCalledTimes(1);
});

test('stop tolerates an unregistered task, but not a task that stays registered', async () => {
  await startUpdates();
  jest
    .spyOn(require('expo-location'), 'stopLocationUpdatesAsync')
    .mockRejectedValueOnce(new Error('Native failure'));
  // The adapter sees the spy only once it is imported again.
  launchApp();
  await expect(location.stop()).rejects.toThrow('Native failure');
  await Promise.all([location.stop(), location.stop()]);
  expect(system.task).toBeNull();
});

test('openSettings opens the location switch where the platform allows it', async () => {
  const { Linking } = require('react-native');
  await location.openSettings('services_off');
  await location.openSettings('blocked');
  expect(Linking.sendIntent.mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 1 : 2);
});
