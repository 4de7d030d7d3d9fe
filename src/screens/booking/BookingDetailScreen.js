import { subscribeToBooking } from '../../api/bookings.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import BookingDetail from './BookingDetail.js';

function BookingDetailScreen({ route }) {
  const result = useSubscription(subscribeToBooking, { bookingId: route.params.bookingId });
  return <AsyncContent result={result}>{(booking) => <BookingDetail booking={booking} />}</AsyncContent>;
}

export default BookingDetailScreen;
