import { onSnapshot } from 'firebase/firestore';
import { subscribeToQuery } from '../../src/api/listeners.js';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(() => jest.fn()) }));
jest.useFakeTimers();

const emitEmptySnapshot = (fromCache) =>
  onSnapshot.mock.lastCall[2]({ empty: true, docs: [], metadata: { fromCache } });
const emitError = () => onSnapshot.mock.lastCall[3]({ code: 'internal' });

function measureRetryDelayMs() {
  const startMs = Date.now();
  emitError();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

let observer;
let unsubscribe;

beforeEach(() => {
  onSnapshot.mockClear();
  observer = { onData: jest.fn(), onError: jest.fn() };
  unsubscribe = subscribeToQuery({}, observer);
});

test('the retry delay grows to a cap and resets after a server snapshot', () => {
  const delaysMs = Array.from({ length: 10 }, measureRetryDelayMs);
  expect(onSnapshot).toHaveBeenCalledTimes(11);
  expect(delaysMs[3]).toBeGreaterThan(delaysMs[2]);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(30_000);
  emitEmptySnapshot(false);
  expect(measureRetryDelayMs()).toBeLessThanOrEqual(500);
});

test('unsubscribing cancels a pending retry', () => {
  emitError();
  unsubscribe();
  jest.runAllTimers();
  expect(onSnapshot).toHaveBeenCalledTimes(1);
});

test('an empty cached result is reported as offline until the server has answered', () => {
  emitEmptySnapshot(true);
  expect(observer.onError.mock.lastCall[0].code).toBe('offline');
  expect(observer.onData).not.toHaveBeenCalled();
  emitEmptySnapshot(false);
  emitEmptySnapshot(true);
  expect(observer.onData).toHaveBeenLastCalledWith([], { isFromCache: true });
});
