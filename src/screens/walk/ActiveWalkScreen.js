import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeToBooking } from '../../api/bookings.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useDeviceWalk } from '../../hooks/useDeviceWalk.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import RecordingWalkView from './RecordingWalkView.js';
import RemoteWalkView from './RemoteWalkView.js';

const LOADING_RESULT = { data: undefined };

/** Returns the name of the route that replaces this screen when the user is not on this walk, or null. */
function getRedirect({ walk, booking, userId }) {
  if (walk?.phase === 'ended' || booking?.status === 'completed') return 'WalkSummary';
  if (walk?.phase === 'active' || walk === undefined || !booking) return null;
  if (booking.kind !== 'walk' || booking.status !== 'in_progress') return 'BookingDetail';
  return booking.providerId === userId ? null : 'LiveWalk';
}

function ActiveWalkScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const isFocused = useIsFocused();
  const walk = useDeviceWalk(bookingId);
  const bookingResult = useSubscription(subscribeToBooking, { bookingId });
  const redirect = getRedirect({ walk, booking: bookingResult.data, userId: useCurrentUser().id });

  useEffect(() => {
    if (redirect && isFocused) navigation.popTo(redirect, { bookingId });
  }, [bookingId, isFocused, navigation, redirect]);

  // It needs no booking, so that a walk can be ended after a restart without a connection.
  if (walk?.phase === 'active') return <RecordingWalkView walk={walk} booking={bookingResult.data} />;
  return (
    <AsyncContent result={walk === null && !redirect ? bookingResult : LOADING_RESULT}>
      {(booking) => <RemoteWalkView booking={booking} />}
    </AsyncContent>
  );
}

export default ActiveWalkScreen;
