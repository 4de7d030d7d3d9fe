import { doc, updateDoc } from 'firebase/firestore';
import { DELETION_TIMEOUT_SECONDS } from '../../functions/domain/accounts.js';
import { subscribeToDocument } from './listeners.js';
import { applyTimeout, callFunction } from './requests.js';

export const subscribeToUser = ({ firestore }, { userId }, observer) =>
  subscribeToDocument(doc(firestore, 'users', userId), observer);

export const createAccount = (backend, profile) => callFunction(backend, 'createAccount', profile);

export const updateUser = ({ firestore }, userId, changes) =>
  applyTimeout(updateDoc(doc(firestore, 'users', userId), changes));

/** Returns `{ hasBookingInProgress, openBookingCount, unpaidEarningsMinor }`. */
export const previewAccountDeletion = (backend) => callFunction(backend, 'previewAccountDeletion');

export const deleteAccount = (backend, { acknowledgedEarningsMinor }) =>
  callFunction(backend, 'deleteAccount', { acknowledgedEarningsMinor }, DELETION_TIMEOUT_SECONDS * 1000);
