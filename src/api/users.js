import { doc, updateDoc } from 'firebase/firestore';
import { subscribeToDocument } from './listeners.js';
import { applyTimeout, callFunction } from './requests.js';

export const subscribeToUser = ({ firestore }, { userId }, observer) =>
  subscribeToDocument(doc(firestore, 'users', userId), observer);

export const createAccount = (backend, profile) => callFunction(backend, 'createAccount', profile);

export const updateUser = ({ firestore }, userId, changes) =>
  applyTimeout(updateDoc(doc(firestore, 'users', userId), changes));
