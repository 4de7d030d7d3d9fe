import { useNavigation } from '@react-navigation/native';
import Button from '../../components/common/Button.js';
import IconText from '../../components/common/IconText.js';
import MarkCounts from '../../components/walk/MarkCounts.js';
import TimeZoneNote from '../../components/walk/TimeZoneNote.js';
import WalkFigures from '../../components/walk/WalkFigures.js';
import WalkLayout from '../../components/walk/WalkLayout.js';
import WalkProgress from '../../components/walk/WalkProgress.js';
import WalkStatusChip from '../../components/walk/WalkStatusChip.js';
import { useLiveWalk } from '../../hooks/useLiveWalk.js';
import { useStoredRoute } from '../../hooks/useStoredRoute.js';
import { describeLiveWalkStatus, isPositionCurrent } from '../../utils/liveWalkStatus.js';
import { listLiveFigures } from '../../utils/walkFigures.js';
import WalkPartyRow from './WalkPartyRow.js';

function LiveWalkView({ booking }) {
  const navigation = useNavigation();
  const { session, status, now, distanceM, elapsedMs, ...liveRoute } = useLiveWalk(booking);
  const { route, events } = useStoredRoute(session) ?? liveRoute;
  const isEnded = status.state === 'ended';
  const openSummary = () => navigation.popTo('WalkSummary', { bookingId: booking.id });

  return (
    <WalkLayout
      mapProps={{ route, events, isEnded, pet: booking.pets[0], isStale: !isPositionCurrent(status) }}
      status={<WalkStatusChip {...describeLiveWalkStatus(status, booking)} />}
      footer={isEnded && <Button label="View summary" onPress={openSummary} />}
    >
      <WalkPartyRow booking={booking} />
      {status.state !== 'cancelled' && (
        <WalkFigures figures={listLiveFigures({ booking, session, now, distanceM, elapsedMs })} />
      )}
      {session?.state === 'active' && <WalkProgress fraction={elapsedMs / (booking.end - booking.start)} />}
      {session && <MarkCounts events={events} />}
      {status.state === 'not_started' && (
        <IconText icon="access-point">The route appears here once the walk starts.</IconText>
      )}
      <TimeZoneNote booking={booking} />
    </WalkLayout>
  );
}

export default LiveWalkView;
