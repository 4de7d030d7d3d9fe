import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * Replaces Firestore's connections, which skips the SDK's own backoff of up to a minute.
 * Both calls are queued at once, so that no read runs between them and fails as offline.
 */
export async function resetNetwork({ firestore }) {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
