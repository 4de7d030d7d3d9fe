import fc from 'fast-check';
import { openRecordQueue } from '../../../src/tracking/recordQueue.js';
import { createMemoryStorage } from '../../support/tracking/memoryStorage.js';

const POINT = {
  lat: 45.51523456789012,
  lng: -122.62841234567891,
  accuracyM: 4.748651504516602,
  recordedAtMs: 1_800_000_000_000,
  distanceM: 12345.678901234567,
};

const listSeqs = (queue) => queue.peekRecords(Infinity).map(({ seq }) => seq);

async function appendPoints(queue, pointCount) {
  for (let index = 0; index < pointCount; index++) queue.append(POINT);
  await queue.persist();
}

test('holds a 12 h offline walk in a quarter of Android’s capacity, and an append writes one small chunk', async () => {
  const storage = createMemoryStorage();
  await appendPoints(await openRecordQueue(storage, 'queue:'), 8639);
  const queue = await openRecordQueue(storage, 'queue:');
  const setItem = jest.spyOn(storage, 'setItem');
  await appendPoints(queue, 1);
  expect(listSeqs(queue)).toEqual([...Array(8640).keys()]);
  expect(storage.usedBytes).toBeLessThan(1.5 * 2 ** 20);
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.calls[0][1].length).toBeLessThan(10_000);
});

test('deletes acknowledged records but the last, in the documented format', async () => {
  const storage = createMemoryStorage();
  const queue = await openRecordQueue(storage, 'queue:');
  await appendPoints(queue, 120);
  await queue.acknowledge(120);
  expect([...storage.entries].map(([key, value]) => [key, JSON.parse(value)])).toEqual([
    ['queue:1', { version: 1, headSeq: 120, records: [{ seq: 119, ...POINT }] }],
  ]);
  expect((await openRecordQueue(storage, 'queue:')).append(POINT).seq).toBe(120);
});

test('after any storage operation, a reopened queue holds every saved, unacknowledged record in order', async () => {
  const operationArbitrary = fc.record({
    isAppend: fc.boolean(),
    count: fc.constantFrom(1, 2, 59, 60, 61, 130),
  });
  const property = fc.asyncProperty(fc.array(operationArbitrary), async (operations) => {
    const storage = createMemoryStorage();
    let expectedSeqs = [];
    const addCheck =
      (write) =>
      async (...args) => {
        await write(...args);
        const seqs = listSeqs(await openRecordQueue(storage, 'queue:'));
        expect(seqs.every((seq, index) => seq === seqs[0] + index)).toBe(true);
        expect(expectedSeqs.filter((seq) => !seqs.includes(seq))).toEqual([]);
      };
    const checkedStorage = {
      ...storage,
      setItem: addCheck(storage.setItem),
      removeItem: addCheck(storage.removeItem),
    };
    const queue = await openRecordQueue(checkedStorage, 'queue:');
    for (const { isAppend, count } of operations) {
      expectedSeqs = listSeqs(queue).slice(isAppend ? 0 : count);
      if (isAppend) await appendPoints(queue, count);
      else if (queue.getPendingCount() > 0) await queue.acknowledge(Math.min(count, queue.getPendingCount()));
    }
    expect(listSeqs(await openRecordQueue(storage, 'queue:'))).toEqual(listSeqs(queue));
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
