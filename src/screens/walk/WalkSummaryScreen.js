import AsyncContent from '../../components/common/AsyncContent.js';
import EmptyState from '../../components/common/EmptyState.js';
import { useEndedWalk } from '../../hooks/useEndedWalk.js';
import { useWalkBooking } from '../../hooks/useWalkBooking.js';
import WalkSummaryView from './WalkSummaryView.js';

function WalkSummaryScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const bookingResult = useWalkBooking(bookingId);
  const { sessionResult, walk } = useEndedWalk(bookingId);
  const booking = bookingResult.data;

  // A walker who ended the walk offline sees it even if the booking cannot load.
  if (walk && (booking || walk.isUnsent)) return <WalkSummaryView booking={booking} walk={walk} />;
  if (!booking) return <AsyncContent result={bookingResult} />;
  if (sessionResult.data === undefined) return <AsyncContent result={sessionResult} />;
  return (
    <EmptyState
      icon="map-marker-path"
      title="No summary yet"
      message="The route, distance and duration appear here once a walk has ended."
      actionLabel="View booking"
      onAction={() => navigation.popTo('BookingDetail', { bookingId })}
    />
  );
}

export default WalkSummaryScreen;
