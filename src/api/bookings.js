import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { FINAL_STATUSES } from '../../functions/domain/transitions.js';
import { subscribeToDocument, subscribeToQuery } from './listeners.js';
import { callFunction } from './requests.js';

const ACTIVE_QUERIES = {
  owner: (firestore, userId, statuses) =>
    query(
      collection(firestore, 'bookings'),
      where('ownerId', '==', userId),
      where('status', 'in', statuses),
      orderBy('start', 'asc'),
    ),
  provider: (firestore, userId, statuses) =>
    query(
      collection(firestore, 'bookings'),
      where('providerId', '==', userId),
      where('status', 'in', statuses),
      orderBy('start', 'asc'),
    ),
};

const PAST_QUERIES = {
  owner: (firestore, userId) =>
    query(
      collection(firestore, 'bookings'),
      where('ownerId', '==', userId),
      where('status', 'in', FINAL_STATUSES),
      orderBy('start', 'desc'),
    ),
  provider: (firestore, userId) =>
    query(
      collection(firestore, 'bookings'),
      where('providerId', '==', userId),
      where('status', 'in', FINAL_STATUSES),
      orderBy('start', 'desc'),
    ),
};

const TRANSITION_FUNCTIONS = {
  accept: 'acceptBooking',
  decline: 'declineBooking',
  cancel: 'cancelBooking',
  checkIn: 'checkInBooking',
  checkOut: 'checkOutBooking',
};

export const subscribeToBooking = ({ firestore }, { bookingId }, observer) =>
  subscribeToDocument(doc(firestore, 'bookings', bookingId), observer);

/** Emits the bookings in `statuses` in which the user has `role`, earliest start first. */
export const subscribeToActiveBookings = ({ firestore }, { role, userId, statuses, itemLimit }, observer) =>
  subscribeToQuery(query(ACTIVE_QUERIES[role](firestore, userId, statuses), limit(itemLimit)), observer);

/** Emits the completed, declined and cancelled bookings in which the user has `role`, latest start first. */
export const subscribeToPastBookings = ({ firestore }, { role, userId, itemLimit }, observer) =>
  subscribeToQuery(query(PAST_QUERIES[role](firestore, userId), limit(itemLimit)), observer);

/** Emits the address, entry notes and phone that the party `userId` gave for a booking. */
export const subscribeToContactDetails = ({ firestore }, { bookingId, userId }, observer) =>
  subscribeToDocument(doc(firestore, 'bookings', bookingId, 'contactDetails', userId), observer);

/** `action` is 'accept', 'decline', 'cancel', 'checkIn' or 'checkOut'. */
export const requestTransition = (backend, { bookingId, action }) =>
  callFunction(backend, TRANSITION_FUNCTIONS[action], { bookingId });
