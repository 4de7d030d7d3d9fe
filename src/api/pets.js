import { collection, doc, query, setDoc, where } from 'firebase/firestore';
import { subscribeToQuery } from './listeners.js';
import { applyTimeout, callFunction } from './requests.js';

const compareNames = (left, right) => left.name.localeCompare(right.name);

/** Emits the owner's pets sorted by name, in the device's collation. */
export function subscribeToPets({ firestore }, { ownerId }, { onData, onError }) {
  return subscribeToQuery(query(collection(firestore, 'pets'), where('ownerId', '==', ownerId)), {
    onError,
    onData: (pets, metadata) => onData(pets.sort(compareNames), metadata),
  });
}

export const savePet = ({ firestore }, petId, pet) =>
  applyTimeout(setDoc(doc(firestore, 'pets', petId), pet));

export const requestPetDeletion = (backend, petId) => callFunction(backend, 'deletePet', { petId });
