import { endWalk } from '../../api/walkRecording.js';
import AppText from '../../components/common/AppText.js';
import ActiveWalkFigures from '../../components/walk/ActiveWalkFigures.js';
import EndWalkButton from '../../components/walk/EndWalkButton.js';
import WalkLayout from '../../components/walk/WalkLayout.js';
import WalkStatusChip from '../../components/walk/WalkStatusChip.js';
import { useServices } from '../../context/ServicesContext.js';
import { useLiveRoute } from '../../hooks/useLiveRoute.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import { useWrite } from '../../hooks/useWrite.js';
import { formatTime } from '../../utils/dateFormat.js';

function describeLastUpdate({ lastReceivedAt }, connection) {
  if (connection === 'disconnected') return 'You’re offline. Reconnect to end it here.';
  return lastReceivedAt && `Its last update came at ${formatTime(lastReceivedAt)}`;
}

/** Active walk on a device of the provider that does not record it, and can only end it. */
function RemoteWalkView({ booking }) {
  const { backend } = useServices();
  const now = useServerNow();
  const { route, connection } = useLiveRoute(booking.id);
  const end = useWrite(() => endWalk(backend, { bookingId: booking.id }));

  return (
    <WalkLayout
      mapProps={{ route, events: [], pet: booking.pets[0] }}
      status={
        <WalkStatusChip
          tone="info"
          icon="cellphone-link"
          title="Started on another phone"
          detail={describeLastUpdate(route, connection)}
        />
      }
      footer={<EndWalkButton isLoading={end.isPending} onPress={end.run} />}
    >
      <ActiveWalkFigures
        period={booking}
        startedAt={booking.startedAt}
        distanceM={route.distanceM}
        now={now}
      />
      <AppText variant="detail" color="textSecondary">
        Only the phone that started this walk records it. If you can’t use that phone, end the walk here. Any
        route it still holds is added when it’s next online.
      </AppText>
    </WalkLayout>
  );
}

export default RemoteWalkView;
