import { millisecondsInMinute } from 'date-fns/constants';
import { checkReviewEligibility } from '../../../functions/domain/reviews.js';
import { subscribeToBooking } from '../../api/bookings.js';
import { subscribeToReview } from '../../api/reviews.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import ReviewRow from '../../components/reviews/ReviewRow.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import ReviewForm from './ReviewForm.js';

function ReviewFormScreen({ navigation, route }) {
  const params = { bookingId: route.params.bookingId };
  const user = useCurrentUser();
  const now = useServerNow(millisecondsInMinute);
  const bookingResult = useSubscription(subscribeToBooking, params);
  const reviewResult = useSubscription(subscribeToReview, params);
  const review = reviewResult.data;
  const showBooking = () => navigation.isFocused() && navigation.popTo('BookingDetail', params);

  function renderForm(booking) {
    const errorCode = checkReviewEligibility(booking, user.id, now);
    if (!errorCode) return <ReviewForm booking={booking} onSubmitted={showBooking} />;
    return (
      <EmptyState
        icon="star-off-outline"
        title="You can’t review this booking"
        message={getErrorMessage({ code: errorCode })}
        actionLabel="View booking"
        onAction={showBooking}
      />
    );
  }

  if (review === undefined) return <AsyncContent result={reviewResult} />;
  if (review === null) return <AsyncContent result={bookingResult}>{renderForm}</AsyncContent>;
  return (
    <ScrollScreen>
      <Notice tone="success" title="Review published" message="Each booking can be reviewed only once." />
      <Card>
        <ReviewRow review={review} />
      </Card>
    </ScrollScreen>
  );
}

export default ReviewFormScreen;
