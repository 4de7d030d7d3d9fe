const ANDROID_CAPACITY_BYTES = 6 * 2 ** 20;

/** AsyncStorage in memory, with Android's capacity. While `isFull` is set, only removals succeed. */
export function createMemoryStorage() {
  const entries = new Map();
  const getEntrySize = (key) => (entries.has(key) ? key.length + entries.get(key).length : 0);
  const storage = {
    entries,
    isFull: false,
    usedBytes: 0,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()].sort(),
    async setItem(key, value) {
      const usedBytes = storage.usedBytes - getEntrySize(key) + key.length + value.length;
      if (storage.isFull || usedBytes > ANDROID_CAPACITY_BYTES) throw new Error('database or disk is full');
      storage.usedBytes = usedBytes;
      entries.set(key, value);
    },
    async removeItem(key) {
      storage.usedBytes -= getEntrySize(key);
      entries.delete(key);
    },
  };
  return storage;
}
