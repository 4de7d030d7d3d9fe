import { collection, orderBy, query, where } from 'firebase/firestore';
import { fetchPage } from './requests.js';

/** Returns a page of the approved providers of `kind` in the city, best rated first. */
export const fetchProviders = ({ firestore }, { cityKey, kind }, cursor) =>
  fetchPage(
    query(
      collection(firestore, 'providerProfiles'),
      where('verification', '==', 'approved'),
      where('cityKey', '==', cityKey),
      where('serviceKinds', 'array-contains', kind),
      orderBy('ratingAvg', 'desc'),
      orderBy('ratingCount', 'desc'),
    ),
    cursor,
  );
