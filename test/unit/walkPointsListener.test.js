import { onSnapshot } from 'firebase/firestore';
import { subscribeToWalkPoints } from '../../src/api/walks.js';

// A query is reduced to the seq after which it starts.
jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  orderBy: jest.fn(),
  where: (field, operator, value) => ({ [`${field} ${operator}`]: value }),
  query: (reference, constraint) => constraint['seq >'],
  onSnapshot: jest.fn(),
}));
jest.mock('firebase/functions', () => ({}));

const createDocument = (seq) => ({ id: String(seq), data: () => ({ seq }) });

function startListening() {
  const listeners = new Set();
  const deliveredSeqs = [];
  onSnapshot.mockImplementation((afterSeq, options, onNext, onError) => {
    const listener = { afterSeq, onNext, onError, seqs: [] };
    listeners.add(listener);
    return () => listeners.delete(listener);
  });
  const observer = {
    onData: (points) => deliveredSeqs.push(...points.map(({ seq }) => seq)),
    onError: jest.fn(),
  };
  return {
    deliveredSeqs,
    unsubscribe: subscribeToWalkPoints({}, { bookingId: 'walk' }, observer),
    listStartSeqs: () => [...listeners].map(({ afterSeq }) => afterSeq + 1),
    emitPoints(addedSeqs, { fromCache = false } = {}) {
      const [listener] = listeners;
      listener.seqs = [...listener.seqs, ...addedSeqs].sort((left, right) => left - right);
      listener.onNext({
        metadata: { fromCache },
        size: listener.seqs.length,
        docs: listener.seqs.map(createDocument),
        docChanges: () => addedSeqs.map((seq) => ({ type: 'added', doc: createDocument(seq) })),
      });
    },
    // As in the SDK, an error ends the listener.
    emitError() {
      const [listener] = listeners;
      listeners.delete(listener);
      listener.onError({ code: 'resource-exhausted' });
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a dropped listener resumes after the last seq, with a growing delay', () => {
  const { emitPoints, emitError, listStartSeqs, deliveredSeqs } = startListening();
  emitPoints([0, 1, 2]);
  emitError();
  expect(listStartSeqs()).toEqual([]);
  jest.advanceTimersByTime(500);
  expect(listStartSeqs()).toEqual([3]);

  emitError();
  jest.advanceTimersByTime(500);
  expect(listStartSeqs()).toEqual([]);
  jest.advanceTimersByTime(500);
  emitPoints([3, 4]);
  expect(deliveredSeqs).toEqual([0, 1, 2, 3, 4]);
});

test('a large result is replaced by one listener after the last seq', () => {
  const { emitPoints, listStartSeqs, unsubscribe } = startListening();
  emitPoints([...Array(500).keys()]);
  expect(listStartSeqs()).toEqual([500]);
  unsubscribe();
  expect(listStartSeqs()).toEqual([]);
});

test('cached points are withheld until the server has sent the earlier ones', () => {
  const { emitPoints, deliveredSeqs } = startListening();
  emitPoints([2, 3], { fromCache: true });
  expect(deliveredSeqs).toEqual([]);
  emitPoints([0, 1]);
  expect(deliveredSeqs).toEqual([0, 1, 2, 3]);
});

test('unsubscribing during the backoff cancels the retry', () => {
  const { emitError, listStartSeqs, unsubscribe } = startListening();
  emitError();
  unsubscribe();
  jest.runAllTimers();
  expect(listStartSeqs()).toEqual([]);
});
