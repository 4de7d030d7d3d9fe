import { doc, updateDoc } from 'firebase/firestore';
import { subscribeToDocument } from './listeners.js';
import { applyTimeout, callFunction } from './requests.js';

export const subscribeToProviderProfile = ({ firestore }, { providerId }, observer) =>
  subscribeToDocument(doc(firestore, 'providerProfiles', providerId), observer);

export const createProviderProfile = (backend, { timeZone }) =>
  callFunction(backend, 'createProviderProfile', { timeZone });

/** `changes` holds the fields of one section; see firestore.rules. */
export const updateProviderProfile = ({ firestore }, providerId, changes) =>
  applyTimeout(updateDoc(doc(firestore, 'providerProfiles', providerId), changes));
