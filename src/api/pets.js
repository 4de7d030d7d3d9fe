import { collection, query, where } from 'firebase/firestore';
import { subscribeToQuery } from './listeners.js';

/** Emits the owner's pets sorted by name, in the device's collation. */
export function subscribeToPets({ firestore }, { ownerId }, { onData, onError }) {
  return subscribeToQuery(query(collection(firestore, 'pets'), where('ownerId', '==', ownerId)), {
    onError,
    onData: (pets, metadata) =>
      onData(
        pets.sort((left, right) => left.name.localeCompare(right.name)),
        metadata,
      ),
  });
}
