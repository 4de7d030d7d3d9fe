import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { isRetryableError } from '../utils/errorMessages.js';
import { getUserStorageKey } from '../utils/storageKeys.js';

const FORMAT_VERSION = 1;

// A storage failure leaves the outbox working in memory.
const logStorageError = createErrorLogger('Outbox storage');

/**
 * Keeps a user's messages on the device until the server has them, and sends them in the order written.
 * `store` holds `entries` of `{ id, bookingId, senderId, text, status }`. `status` is 'sending', 'failed'
 * (sent again on retry, reconnect and restart) or 'refused' (kept until it is discarded).
 * @param {{ sendMessage: (entry: object) => Promise<void> }} options `sendMessage` is idempotent per `id`.
 */
export function createMessageOutbox({ userId, storage, connectivity, sendMessage }) {
  const storageKey = getUserStorageKey(userId, 'messageOutbox');
  const store = createStore(() => ({ entries: [] }));
  const sendMutex = new Mutex();
  const getEntries = () => store.getState().entries;
  let restoration;
  let isStarted = false;

  async function restoreEntries() {
    const stored = JSON.parse(await storage.getItem(storageKey));
    if (stored?.version === FORMAT_VERSION) store.setState({ entries: stored.entries });
  }

  async function updateEntries(update) {
    await restoration;
    // A send that settles after sign-out must not write the user's text back to the device.
    if (!isStarted) return;
    const entries = update(getEntries());
    store.setState({ entries });
    await storage
      .setItem(storageKey, JSON.stringify({ version: FORMAT_VERSION, entries }))
      .catch(logStorageError);
  }

  const setStatus = (status, isMatch) =>
    updateEntries((entries) => entries.map((entry) => (isMatch(entry) ? { ...entry, status } : entry)));
  const removeEntry = (id) => updateEntries((entries) => entries.filter((entry) => entry.id !== id));
  const isSending = ({ status }) => status === 'sending';

  // A failure also fails the later entries, so that none overtakes an earlier one.
  async function sendEntry(entry) {
    try {
      await sendMessage(entry);
      await removeEntry(entry.id);
    } catch (error) {
      if (isRetryableError(error)) await setStatus('failed', isSending);
      else await setStatus('refused', ({ id }) => id === entry.id);
    }
  }

  const sendEntries = () =>
    sendMutex.runExclusive(async () => {
      while (isStarted && getEntries().some(isSending)) {
        if (connectivity.getState().isOnline) await sendEntry(getEntries().find(isSending));
        else await setStatus('failed', isSending);
      }
    });

  async function retryFailedEntries() {
    await setStatus('sending', ({ status }) => status === 'failed');
    await sendEntries();
  }

  return {
    store,
    retryFailedEntries,
    removeEntry,
    /** Resolves once the message is saved; `store` reports its delivery. */
    async addEntry(message) {
      await updateEntries((entries) => [...entries, { ...message, senderId: userId, status: 'sending' }]);
      retryFailedEntries();
    },
    /** Restores and sends what an earlier run left. Returns the function that stops the outbox. */
    start() {
      isStarted = true;
      restoration = restoreEntries().catch(logStorageError);
      retryFailedEntries();
      const unsubscribe = connectivity.subscribe(({ isOnline }) => isOnline && retryFailedEntries());
      return () => {
        isStarted = false;
        unsubscribe();
      };
    },
  };
}
