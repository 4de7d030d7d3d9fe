import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { createMessageOutbox } from '../../src/context/messageOutbox.js';
import { mergeMessages } from '../../src/utils/mergeMessages.js';

function createDevice() {
  const items = new Map();
  const device = {
    items,
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
    },
    connectivity: createStore(() => ({ isOnline: true })),
    sendMessage: jest.fn(async () => {}),
    listAttemptedIds: () => device.sendMessage.mock.calls.map(([{ id }]) => id),
  };
  return device;
}

function startOutbox(device, userId = 'owner') {
  const outbox = createMessageOutbox({ ...device, userId });
  return {
    ...outbox,
    stop: outbox.start(),
    async addMessages(...ids) {
      for (const id of ids) await outbox.addEntry({ id, bookingId: 'booking', text: `Text ${id}` });
      await flushPromises();
    },
    listStatuses: () => outbox.store.getState().entries.map(({ id, status }) => `${id}:${status}`),
  };
}

describe('createMessageOutbox', () => {
  test('holds messages while offline and sends them in order on reconnect', async () => {
    const device = createDevice();
    device.connectivity.setState({ isOnline: false });
    const outbox = startOutbox(device);
    await outbox.addMessages('a', 'b');
    expect(outbox.listStatuses()).toEqual(['a:failed', 'b:failed']);
    device.connectivity.setState({ isOnline: true });
    await flushPromises();
    expect(device.listAttemptedIds()).toEqual(['a', 'b']);
    expect(outbox.listStatuses()).toEqual([]);
  });

  test('retries a timed-out message under the same id before a later one', async () => {
    const device = createDevice();
    device.sendMessage.mockRejectedValueOnce({ code: 'timeout' });
    const outbox = startOutbox(device);
    await outbox.addMessages('a');
    expect(outbox.listStatuses()).toEqual(['a:failed']);
    await outbox.addMessages('b');
    expect(device.listAttemptedIds()).toEqual(['a', 'a', 'b']);
  });

  test('sends after a restart what was in flight, ahead of a message added during the restore', async () => {
    const device = createDevice();
    device.sendMessage.mockReturnValueOnce(new Promise(() => {}));
    await startOutbox(device).addMessages('a', 'b');
    await startOutbox(device).addMessages('c');
    expect(device.listAttemptedIds()).toEqual(['a', 'a', 'b', 'c']);
    expect(device.sendMessage).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({ text: 'Text a', senderId: 'owner' }),
    );
  });

  test('keeps a refused message, without retrying it or blocking later ones, until it is removed', async () => {
    const device = createDevice();
    device.sendMessage.mockRejectedValueOnce({ code: 'permission-denied' });
    const outbox = startOutbox(device);
    await outbox.addMessages('a', 'b');
    await outbox.retryFailedEntries();
    expect(device.listAttemptedIds()).toEqual(['a', 'b']);
    expect(outbox.listStatuses()).toEqual(['a:refused']);
    await outbox.removeEntry('a');
    expect(outbox.listStatuses()).toEqual([]);
  });

  test('neither sends nor stores anything after it is stopped', async () => {
    const device = createDevice();
    let rejectSend;
    device.sendMessage.mockReturnValueOnce(new Promise((_, reject) => (rejectSend = reject)));
    const outbox = startOutbox(device);
    await outbox.addMessages('a', 'b');
    outbox.stop();
    device.items.clear();
    rejectSend({ code: 'timeout' });
    await flushPromises();
    expect(device.items.size).toBe(0);
    expect(device.listAttemptedIds()).toEqual(['a']);
  });

  test('does not restore the messages of another user', async () => {
    const device = createDevice();
    device.connectivity.setState({ isOnline: false });
    await startOutbox(device).addMessages('a');
    const outbox = startOutbox(device, 'provider');
    await outbox.addMessages('b');
    expect(outbox.listStatuses()).toEqual(['b:failed']);
  });

  test('sends when storage is full', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = createDevice();
    device.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
    await startOutbox(device).addMessages('a');
    expect(device.listAttemptedIds()).toEqual(['a']);
    warn.mockRestore();
  });
});

test('mergeMessages shows each message once, and a stored one as sent whatever its outbox status', () => {
  const listenerMessages = [
    { id: 'timedOut', sentAt: null },
    { id: 'acknowledged', sentAt: null },
    { id: 'stored', sentAt: new Date(1) },
  ];
  const outboxEntries = ['stored', 'timedOut', 'queued'].map((id) => ({ id, status: 'failed' }));
  expect(mergeMessages(listenerMessages, outboxEntries).map(({ id, status }) => `${id}:${status}`)).toEqual([
    'stored:sent',
    'acknowledged:sending',
    'timedOut:failed',
    'queued:failed',
  ]);
});
