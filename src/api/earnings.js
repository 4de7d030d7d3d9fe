import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { subscribeToDocument, subscribeToQuery } from './listeners.js';
import { callFunction } from './requests.js';

const INITIAL_EARNINGS = { paidMinor: 0, unpaidMinor: 0, accountStatus: 'none' };

/** Emits the provider's totals and payout account status, which are one document at any number of payouts. */
export const subscribeToEarnings = ({ firestore }, { providerId }, { onData, onError }) =>
  subscribeToDocument(doc(firestore, 'earnings', providerId), {
    onError,
    onData: (earnings, metadata) => onData({ ...INITIAL_EARNINGS, ...earnings }, metadata),
  });

export const subscribeToPayouts = ({ firestore }, { providerId, itemLimit }, observer) =>
  subscribeToQuery(
    query(
      collection(firestore, 'payouts'),
      where('providerId', '==', providerId),
      orderBy('completedAt', 'desc'),
      limit(itemLimit),
    ),
    observer,
  );

export const createPayoutLink = (backend) => callFunction(backend, 'createPayoutLink');

export const refreshPayoutAccount = (backend) => callFunction(backend, 'refreshPayoutAccount');
