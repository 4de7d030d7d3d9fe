import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { checkReviewEligibility } from '../../../functions/domain/reviews.js';
import { subscribeToReview } from '../../api/reviews.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import ReviewRow from '../../components/reviews/ReviewRow.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import { useSubscription } from '../../hooks/useSubscription.js';

/** Shows the review of a completed booking, or the owner's way to write it. Otherwise renders nothing. */
function BookingReviewSection({ booking }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useServerNow(millisecondsInMinute);
  const params = { bookingId: booking.id };
  const { data: review } = useSubscription(subscribeToReview, booking.status === 'completed' ? params : null);

  if (review) {
    return (
      <Card title={user.id === booking.ownerId ? 'Your review' : 'Review'}>
        <ReviewRow review={review} />
      </Card>
    );
  }
  if (review === undefined || checkReviewEligibility(booking, user.id, now)) return null;
  return (
    <Card title="How did it go?">
      <AppText color="textSecondary">Your review helps other owners choose.</AppText>
      <Button label="Write a review" icon="star" onPress={() => navigation.navigate('ReviewForm', params)} />
    </Card>
  );
}

export default BookingReviewSection;
