// Drives the provider's page: Start Walk, and the simulated walker of dev/app/tracking.
import { WALKING_SPEED_MPS } from '../../dev/app/tracking/walkingSpeed.js';

const skippedMsByPage = new WeakMap();

const getNowMs = (page) => Date.now() + skippedMsByPage.get(page);
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

// Unlike page.clock, it leaves the timers of the running app and of the Firebase SDK alone.
function installSkippingClock() {
  const getRealNowMs = Date.now;
  Date.now = () => getRealNowMs() + Number(sessionStorage.getItem('skippedMs'));
}

/**
 * Starts the first walk of a `page` that shows Start Walk, and resolves on Active walk after the first point.
 * The walker then stands still, except during `advanceWalk`.
 */
export async function startWalk(page) {
  await page.evaluate(() => window.simulatorStore.setState({ maxWalkedM: 0 }));
  for (const name of ['Start Walk', 'Share and start', 'Allow', 'Skip']) await clickButton(page, name);
  await page.getByText('Strong GPS').waitFor();
  skippedMsByPage.set(page, 0);
  await page.evaluate(installSkippingClock);
  await page.addInitScript(installSkippingClock);
  await page.route('**/api-getServerTime', (route) =>
    route.fulfill({ json: { result: { nowMs: getNowMs(page) } } }),
  );
}

/**
 * Moves the provider's clock forward, so that the walker walks for `durationMs` in one batch. The page is told
 * that the server's clock has moved as well. Other pages, and the server's own timestamps, stay in real time.
 */
export async function advanceWalk(page, durationMs) {
  skippedMsByPage.set(page, skippedMsByPage.get(page) + durationMs);
  await page.evaluate(
    ({ distanceM, skippedMs }) => {
      window.simulatorStore.setState(({ maxWalkedM }) => ({ maxWalkedM: maxWalkedM + distanceM }));
      sessionStorage.setItem('skippedMs', skippedMs);
    },
    { distanceM: (WALKING_SPEED_MPS * durationMs) / 1000, skippedMs: skippedMsByPage.get(page) },
  );
}

export const walkDistance = (page, distanceM) =>
  advanceWalk(page, Math.round((distanceM / WALKING_SPEED_MPS) * 1000));

/** `name` is 'Stand still', 'Lose GPS', 'Go offline' or 'Deny permission'. */
export const toggleSimulator = (page, name) => page.getByRole('switch', { name }).click();

export function setScreenLocked(page, isLocked) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isLocked);
}

export const getNotification = (page, name) =>
  page.getByRole('log', { name: 'Notifications' }).getByRole('button', { name });
