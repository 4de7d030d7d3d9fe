const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter; `attemptIndex` starts at 0. */
export function getBackoffDelayMs(attemptIndex) {
  return Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex) * (0.75 + Math.random() / 4);
}
