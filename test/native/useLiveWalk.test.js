import { useIsFocused } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { checkWalkConnection, subscribeToWalkPoints, subscribeToWalkSession } from '../../src/api/walks.js';
import { ServicesContext } from '../../src/context/ServicesContext.js';
import { useLiveWalk } from '../../src/hooks/useLiveWalk.js';
import { createPoints, getDate, listSamples, STARTED_AT } from '../support/routePoints.js';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('../../src/api/walks.js', () => ({
  checkWalkConnection: jest.fn(),
  subscribeToWalkEvents: jest.fn(),
  subscribeToWalkPoints: jest.fn(),
  subscribeToWalkSession: jest.fn(),
}));

const BOOKING = { id: 'walk', status: 'in_progress' };
const FROM_SERVER = { isFromCache: false };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the hook 100 s into a walk whose last point, seq 20, has just arrived. */
async function renderLiveWalk() {
  const pointListeners = new Set();
  subscribeToWalkPoints.mockImplementation((backend, params, { onData }) => {
    pointListeners.add(params);
    onData(createPoints(listSamples(0, 100)).slice((params.afterSeq ?? -1) + 1), FROM_SERVER);
    return () => pointListeners.delete(params);
  });
  subscribeToWalkSession.mockImplementation((backend, params, { onData }) =>
    onData({ state: 'active', startedAt: STARTED_AT }, FROM_SERVER),
  );
  const services = {
    connectivity: createStore(() => ({ isOnline: true })),
    serverClock: { getNowMs: () => Date.now(), synchronize: async () => {} },
  };
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </QueryClientProvider>
  );
  const hook = renderHook(() => useLiveWalk(BOOKING), { wrapper });
  await advanceTime(0);
  return { ...hook, pointListeners, getState: () => hook.result.current.status.state };
}

beforeEach(() => {
  jest.useFakeTimers({ now: getDate(100) });
  useIsFocused.mockReturnValue(true);
});

test('leaving the screen detaches the listener, and returning resumes after the last seq', async () => {
  const { pointListeners, rerender, unmount, result } = await renderLiveWalk();
  useIsFocused.mockReturnValue(false);
  rerender();
  expect([...pointListeners]).toEqual([]);
  expect(result.current.route.lastPoint.seq).toBe(20);

  useIsFocused.mockReturnValue(true);
  rerender();
  expect([...pointListeners]).toEqual([{ bookingId: 'walk', afterSeq: 20 }]);
  unmount();
  expect([...pointListeners]).toEqual([]);
});

test('a connection that dies without any event is not blamed on the walker', async () => {
  checkWalkConnection.mockRejectedValue({ code: 'timeout' });
  const { getState } = await renderLiveWalk();
  expect(getState()).toBe('live');
  await advanceTime(61_000);
  await advanceTime(1000);
  expect(getState()).toBe('reconnecting');

  checkWalkConnection.mockResolvedValue();
  await advanceTime(31_000);
  expect(getState()).toBe('signal_lost');
});
