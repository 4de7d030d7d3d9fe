import { doc } from 'firebase/firestore';
import { subscribeToDocument } from './listeners.js';

export const subscribeToBooking = ({ firestore }, { bookingId }, observer) =>
  subscribeToDocument(doc(firestore, 'bookings', bookingId), observer);
