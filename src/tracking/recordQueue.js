import { Mutex } from 'async-mutex';
import { parseValue, serializeValue } from './versionedJson.js';

// An append rewrites one chunk, which bounds its cost and stays far below Android's 2 MB per entry.
const CHUNK_RECORD_COUNT = 60;

const getChunkIndex = (seq) => Math.floor(seq / CHUNK_RECORD_COUNT);

async function readChunks(storage, keyPrefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const chunks = await Promise.all(keys.map(async (key) => parseValue(await storage.getItem(key))));
  return chunks.sort((left, right) => left.records[0].seq - right.records[0].seq);
}

/**
 * Opens a persistent FIFO queue that numbers its records by `seq`. Every step writes or removes one key, so
 * that a crash between any two leaves a valid queue. The last record is kept after its acknowledgement,
 * because it holds the next seq.
 */
export async function openRecordQueue(storage, keyPrefix) {
  const chunks = await readChunks(storage, keyPrefix);
  const storedRecords = chunks.flatMap((chunk) => chunk.records);
  const mutex = new Mutex();
  let lastRecord = storedRecords.at(-1) ?? null;
  let pendingRecords = storedRecords.filter(({ seq }) => seq >= chunks[0].headSeq);
  let firstChunkIndex = getChunkIndex(storedRecords[0]?.seq ?? 0);

  const getNextSeq = () => (lastRecord ? lastRecord.seq + 1 : 0);
  const getHeadSeq = () => getNextSeq() - pendingRecords.length;
  let firstUnsavedSeq = getNextSeq();

  function writeChunk(chunkIndex) {
    const headSeq = getHeadSeq();
    const startIndex = chunkIndex * CHUNK_RECORD_COUNT - headSeq;
    const records = pendingRecords.slice(Math.max(0, startIndex), startIndex + CHUNK_RECORD_COUNT);
    return storage.setItem(`${keyPrefix}${chunkIndex}`, serializeValue({ headSeq, records }));
  }

  async function removeChunksBefore(chunkIndex) {
    for (; firstChunkIndex < chunkIndex; firstChunkIndex++) {
      await storage.removeItem(`${keyPrefix}${firstChunkIndex}`);
    }
  }

  async function persist() {
    while (firstUnsavedSeq < getNextSeq()) {
      const chunkIndex = getChunkIndex(firstUnsavedSeq);
      const endSeq = Math.min(getNextSeq(), (chunkIndex + 1) * CHUNK_RECORD_COUNT);
      await writeChunk(chunkIndex);
      firstUnsavedSeq = endSeq;
    }
  }

  async function acknowledge(recordCount) {
    const acknowledgedRecord = pendingRecords[recordCount - 1];
    pendingRecords = pendingRecords.slice(recordCount);
    const headSeq = getHeadSeq();
    if (headSeq < firstUnsavedSeq) {
      await removeChunksBefore(getChunkIndex(headSeq));
      await writeChunk(firstChunkIndex);
      return;
    }
    firstUnsavedSeq = headSeq;
    await removeChunksBefore(getChunkIndex(acknowledgedRecord.seq));
    await storage.setItem(
      `${keyPrefix}${firstChunkIndex}`,
      serializeValue({ headSeq, records: [acknowledgedRecord] }),
    );
  }

  return {
    /** Adds a record in memory and returns it with its seq; `persist` stores it. */
    append(fields) {
      lastRecord = { seq: getNextSeq(), ...fields };
      pendingRecords.push(lastRecord);
      return lastRecord;
    },
    /** If it rejects, the records stay in memory for the next call. */
    persist: () => mutex.runExclusive(persist),
    /** Returns up to `maxCount` of the oldest unacknowledged records. */
    peekRecords: (maxCount) => pendingRecords.slice(0, maxCount),
    /** Deletes the `recordCount` oldest records. If it rejects, they can reappear after a restart. */
    acknowledge: (recordCount) => mutex.runExclusive(() => acknowledge(recordCount)),
    clear: () => mutex.runExclusive(() => removeChunksBefore(getChunkIndex(getNextSeq() - 1) + 1)),
    getLastRecord: () => lastRecord,
    getPendingCount: () => pendingRecords.length,
    /** Returns how many of the unacknowledged records are in storage. */
    getSavedCount: () => firstUnsavedSeq - getHeadSeq(),
  };
}
