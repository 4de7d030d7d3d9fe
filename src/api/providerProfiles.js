import { doc } from 'firebase/firestore';
import { subscribeToDocument } from './listeners.js';
import { callFunction } from './requests.js';

export const subscribeToProviderProfile = ({ firestore }, { providerId }, observer) =>
  subscribeToDocument(doc(firestore, 'providerProfiles', providerId), observer);

export const createProviderProfile = (backend, { timeZone }) =>
  callFunction(backend, 'createProviderProfile', { timeZone });
