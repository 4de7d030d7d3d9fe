import { subscribeToBooking } from '../api/bookings.js';
import { useSubscription } from './useSubscription.js';

/** The live booking of a walk screen. A link to a stay gives the not-found result. */
export function useWalkBooking(bookingId) {
  const result = useSubscription(subscribeToBooking, { bookingId });
  return result.data && result.data.kind !== 'walk' ? { ...result, data: null } : result;
}
