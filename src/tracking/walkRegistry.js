import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import { createErrorLogger } from '../utils/createErrorLogger.js';
import { listStoredWalkIds, openStoredWalk } from './storedWalk.js';
import { createTrackedWalk } from './trackedWalk.js';
import { connectWalk } from './walkConnection.js';

/**
 * Holds the walks on this device and their server connections. Only the signed-in user's walks are connected
 * and published to `store`; the others keep their queues until their provider signs in again.
 */
export function createWalkRegistry({ applyChange, ...services }) {
  const { api, storage, serverClock } = services;
  /** @type {import('zustand').StoreApi<{ walks?: import('./trackedWalk.js').WalkSnapshot[] }>} */
  const store = createStore(() => ({ walks: undefined }));
  const walksById = new Map();
  const connections = new Map();
  let isLoaded = false;
  // Undefined until Auth has restored the user, which can take a network timeout.
  let userId;

  const listWalks = () =>
    [...walksById.values()].filter((walk) => userId === undefined || walk.userId === userId);
  const publishSnapshots = () => store.setState({ walks: listWalks().map((walk) => walk.getSnapshot()) });

  async function openWalk(ids, initialState) {
    const walk = createTrackedWalk(await openStoredWalk(storage, ids, initialState), services);
    walksById.set(walk.bookingId, walk);
    return walk;
  }

  async function openStoredWalks() {
    await serverClock.waitUntilRestored();
    const unopenedIds = (await listStoredWalkIds(storage)).filter(
      ({ bookingId }) => !walksById.has(bookingId),
    );
    const results = await Promise.allSettled(unopenedIds.map((ids) => openWalk(ids)));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    isLoaded = true;
  }

  function disconnectWalk(walk) {
    connections.get(walk)?.close();
    connections.delete(walk);
  }

  async function removeWalk(walk) {
    if (walksById.get(walk.bookingId) !== walk) return;
    disconnectWalk(walk);
    walksById.delete(walk.bookingId);
    await walk.remove().catch(createErrorLogger('Removing the walk'));
  }

  function updateConnection(walk) {
    if (walk.userId !== userId) return disconnectWalk(walk);
    if (!connections.has(walk)) {
      const handlers = { applyChange, removeWalk: () => removeWalk(walk), onProgress: publishSnapshots };
      connections.set(walk, connectWalk({ api, serverClock, walk, ...handlers }));
    }
    return connections.get(walk).requestUpload();
  }

  function waitUntilDelivered(timeoutMs) {
    let unsubscribe;
    const delivery = new Promise((resolve) => {
      const checkDelivery = ({ walks }) =>
        walks.every(({ pendingSinceMs }) => pendingSinceMs === null) && resolve();
      unsubscribe = store.subscribe(checkDelivery);
      checkDelivery(store.getState());
    });
    return pTimeout(delivery, { milliseconds: timeoutMs, message: false }).finally(unsubscribe);
  }

  return {
    store,
    waitUntilDelivered,
    removeWalk,
    /** Opens the stored walks. One that cannot be read is left in storage and tried again on the next call. */
    async loadWalks() {
      if (!isLoaded) await openStoredWalks().catch(createErrorLogger('Reading the stored walks'));
    },
    isLoaded: () => isLoaded,
    openWalk,
    getWalk: (bookingId) => listWalks().find((walk) => walk.bookingId === bookingId),
    findWalk: (phase) => listWalks().find((walk) => walk.hasPhase(phase)),
    setUserId(nextUserId) {
      userId = nextUserId;
      for (const walk of walksById.values()) if (walk.userId !== userId) walk.pause();
    },
    persistWalks: () => Promise.all([...walksById.values()].map((walk) => walk.persist())),
    /** Starts the uploads, without awaiting them, and updates `store`. */
    publishWalks() {
      walksById.forEach(updateConnection);
      publishSnapshots();
    },
    retryUploads: () => Promise.all([...connections.values()].map((connection) => connection.retryNow())),
  };
}
