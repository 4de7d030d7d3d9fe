import { millisecondsInMinute } from 'date-fns/constants';
import { checkReviewEligibility } from '../../functions/domain/reviews.js';
import { subscribeToReview } from '../api/reviews.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useServerNow } from './useServerNow.js';
import { useSubscription } from './useSubscription.js';

/** Returns the `review` of `booking`, which may be missing, and whether the user `canReview` it now. */
export function useBookingReview(booking) {
  const user = useCurrentUser();
  const now = useServerNow(millisecondsInMinute);
  const { data: review } = useSubscription(
    subscribeToReview,
    booking?.status === 'completed' ? { bookingId: booking.id } : null,
  );
  return { review, canReview: review === null && !checkReviewEligibility(booking, user.id, now) };
}
