import { useLayoutEffect } from 'react';
import AsyncContent from '../../components/common/AsyncContent.js';
import Button from '../../components/common/Button.js';
import { useWalkBooking } from '../../hooks/useWalkBooking.js';
import LiveWalkView from './LiveWalkView.js';

function LiveWalkScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const result = useWalkBooking(bookingId);

  useLayoutEffect(() => {
    const openBooking = () => navigation.navigate('BookingDetail', { bookingId }, { pop: true });
    navigation.setOptions({
      headerRight: () => <Button label="Details" variant="text" onPress={openBooking} />,
    });
  }, [bookingId, navigation]);

  return <AsyncContent result={result}>{(booking) => <LiveWalkView booking={booking} />}</AsyncContent>;
}

export default LiveWalkScreen;
