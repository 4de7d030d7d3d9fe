import AppText from '../../components/common/AppText.js';
import Card from '../../components/common/Card.js';
import ReviewRow from '../../components/reviews/ReviewRow.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useBookingReview } from '../../hooks/useBookingReview.js';
import WriteReviewButton from './WriteReviewButton.js';

/** Shows the review of a completed booking, or the owner's way to write it. Otherwise renders nothing. */
function BookingReviewSection({ booking }) {
  const user = useCurrentUser();
  const { review, canReview } = useBookingReview(booking);

  if (review) {
    return (
      <Card title={user.id === booking.ownerId ? 'Your review' : 'Review'}>
        <ReviewRow review={review} />
      </Card>
    );
  }
  if (!canReview) return null;
  return (
    <Card title="How did it go?">
      <AppText color="textSecondary">Your review helps other owners choose.</AppText>
      <WriteReviewButton bookingId={booking.id} />
    </Card>
  );
}

export default BookingReviewSection;
