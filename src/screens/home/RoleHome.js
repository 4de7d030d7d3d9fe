import { useNavigation } from '@react-navigation/native';
import BookingTile from '../../components/booking/BookingTile.js';
import Button from '../../components/common/Button.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import Greeting from '../../components/home/Greeting.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useHomeBookings } from '../../hooks/useHomeBookings.js';
import LiveWalkTile from '../walk/LiveWalkTile.js';
import { EMPTY_LIST_STATES, NO_BOOKINGS_MESSAGES, SEGMENT_LABELS, summarizeLists } from './homeText.js';
import OwnerSetupTiles from './OwnerSetupTiles.js';
import ProviderSetupTiles from './ProviderSetupTiles.js';

/** Home for `role`, which is 'owner' or 'provider'. */
function RoleHome({ role }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { lists, listName, selectList, hasBookings, shownList } = useHomeBookings(role);
  const isOwner = role === 'owner';
  const openFindCare = () => navigation.navigate('FindCare');

  function renderBooking(booking) {
    if (isOwner && booking.kind === 'walk' && booking.status === 'in_progress') {
      return <LiveWalkTile booking={booking} />;
    }
    const openBooking = () => navigation.navigate('BookingDetail', { bookingId: booking.id });
    return <BookingTile key={booking.id} booking={booking} role={role} onPress={openBooking} />;
  }

  const segments = Object.entries(SEGMENT_LABELS[role]).map(([value, label]) => ({
    value,
    label,
    count: value === 'requests' && listName !== value ? lists.requests.data?.length : 0,
  }));
  const header = (
    <>
      <Greeting displayName={user.displayName} summary={summarizeLists(lists, role)}>
        {isOwner && hasBookings && (
          <Button label="Find care" icon="magnify" variant="outlined" onPress={openFindCare} />
        )}
      </Greeting>
      {isOwner ? <OwnerSetupTiles /> : <ProviderSetupTiles />}
      {!isOwner && lists.active.data?.map(renderBooking)}
      {!isOwner && lists.active.hasMore && (
        <Button label="Show more in progress" variant="text" onPress={lists.active.loadMore} />
      )}
      {hasBookings && (
        <SegmentedControl label="Bookings" options={segments} value={listName} onChange={selectList} />
      )}
    </>
  );
  const emptyState = hasBookings ? (
    <EmptyState {...EMPTY_LIST_STATES[listName]} />
  ) : (
    <EmptyState
      icon="calendar-heart"
      title="No bookings yet"
      message={NO_BOOKINGS_MESSAGES[role]}
      actionLabel="Find care"
      onAction={isOwner ? openFindCare : undefined}
    />
  );

  return <PagedList result={shownList} header={header} renderItem={renderBooking} emptyState={emptyState} />;
}

export default RoleHome;
