import AsyncContent from '../../components/common/AsyncContent.js';
import { useWalkBooking } from '../../hooks/useWalkBooking.js';
import LiveWalkView from './LiveWalkView.js';

function LiveWalkScreen({ route }) {
  const result = useWalkBooking(route.params.bookingId);
  return <AsyncContent result={result}>{(booking) => <LiveWalkView booking={booking} />}</AsyncContent>;
}

export default LiveWalkScreen;
