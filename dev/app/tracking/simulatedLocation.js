import { METERS_PER_DEGREE } from '../../../functions/domain/geo.js';
import { getLoopPosition } from '../../seed/sampleRoute.js';
import { showPrompt } from '../PromptHost.js';
import LocationPrompt from './LocationPrompt.js';
import { openSimulatedSettings } from './simulatedAppState.js';
import { simulatorStore } from './simulatorStore.js';
import { WALKING_SPEED_MPS } from './walkingSpeed.js';

const SAMPLE_INTERVAL_MS = 2500;
const TICK_INTERVAL_MS = 250;
const DRIFT_AMPLITUDE_M = 1.2;

const getDriftDegrees = (timestampMs, periodMs) =>
  (DRIFT_AMPLITUDE_M * Math.sin((2 * Math.PI * timestampMs) / periodMs)) / METERS_PER_DEGREE;

/** Moves the walker by one sample interval. Without GPS, a phone still reports coarse network positions. */
function takeSample(timestampMs) {
  const { isStandingStill, isGpsLost, walkedM, maxWalkedM } = simulatorStore.getState();
  const speedMps = isStandingStill || walkedM >= (maxWalkedM ?? Infinity) ? 0 : WALKING_SPEED_MPS;
  simulatorStore.setState({ walkedM: walkedM + (speedMps * SAMPLE_INTERVAL_MS) / 1000 });
  const { lat, lng } = getLoopPosition(simulatorStore.getState().walkedM);
  return {
    timestampMs,
    lat: lat + getDriftDegrees(timestampMs, 47_000),
    lng: lng + getDriftDegrees(timestampMs, 61_000),
    accuracyM: isGpsLost ? 400 : 5,
    speedMps: isGpsLost ? null : speedMps,
  };
}

// A hidden tab's own timers are slowed to one a minute, which would look like a lost signal to the owner.
function startTicker(onTick) {
  const worker = new Worker(`data:text/javascript,setInterval(() => postMessage(0), ${TICK_INTERVAL_MS})`);
  worker.onmessage = onTick;
  return worker;
}

const checkAccess = async () => simulatorStore.getState().locationAccess;

/** @returns {import('../../../src/platform/location.js').LocationService} */
export function createSimulatedLocation() {
  let handleBatch;
  let ticker = null;
  let nextSampleAtMs;

  // Every sample that has come due is delivered, so a test moves the walker by advancing the page's clock.
  function deliverDueSamples() {
    const samples = [];
    nextSampleAtMs = Math.min(nextSampleAtMs, Date.now() + SAMPLE_INTERVAL_MS);
    for (; nextSampleAtMs <= Date.now(); nextSampleAtMs += SAMPLE_INTERVAL_MS)
      samples.push(takeSample(nextSampleAtMs));
    if (samples.length > 0 && simulatorStore.getState().locationAccess === 'granted') {
      handleBatch({ samples, error: null });
    }
  }

  return {
    checkAccess,
    async requestAccess() {
      const access = await checkAccess();
      if (access === 'undetermined' || access === 'denied') {
        const answer = await showPrompt(LocationPrompt);
        // As on Android, the second refusal is final.
        simulatorStore.setState({ locationAccess: answer === access ? 'blocked' : answer });
      }
      return checkAccess();
    },
    async start() {
      nextSampleAtMs = Date.now();
      ticker ??= startTicker(deliverDueSamples);
      simulatorStore.setState({ isTaskRegistered: true });
    },
    async stop() {
      ticker?.terminate();
      ticker = null;
      simulatorStore.setState({ isTaskRegistered: false });
    },
    setBatchHandler(handler) {
      handleBatch = handler;
    },
    openSettings: openSimulatedSettings,
  };
}
