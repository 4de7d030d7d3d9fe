import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import { subscribeToDocument } from './listeners.js';
import { callFunction, fetchPage } from './requests.js';

/** Returns a page of a provider's reviews, newest first. */
export const fetchReviews = ({ firestore }, { providerId }, cursor) =>
  fetchPage(
    query(
      collection(firestore, 'reviews'),
      where('providerId', '==', providerId),
      orderBy('createdAt', 'desc'),
    ),
    cursor,
  );

export const subscribeToReview = ({ firestore }, { bookingId }, observer) =>
  subscribeToDocument(doc(firestore, 'reviews', bookingId), observer);

export const submitReview = (backend, review) => callFunction(backend, 'submitReview', review);
