import { Linking } from 'react-native';
import { isChatOpen } from '../../../functions/domain/timeWindows.js';
import { ACTIVE_STATUSES } from '../../../functions/domain/transitions.js';
import { subscribeToContactDetails } from '../../api/bookings.js';
import ContactLines from '../../components/booking/ContactLines.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import IconText from '../../components/common/IconText.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { showToast } from '../../utils/toasts.js';

const openDialer = (phone) =>
  Linking.openURL(`tel:${encodeURI(phone.replace(/\s/g, ''))}`).catch(() =>
    showToast('This device can’t make calls.', { type: 'error' }),
  );

/** Where the care starts: the owner's address for a walk, the provider's for a stay. */
function BookingAddressSection({ booking, role, now }) {
  const isWalk = booking.kind === 'walk';
  const isOwnAddress = isWalk === (role === 'owner');
  const isReadable = isOwnAddress || isChatOpen(booking, now);
  const params = { bookingId: booking.id, userId: isWalk ? booking.ownerId : booking.providerId };
  const result = useSubscription(subscribeToContactDetails, isReadable ? params : null);
  const title = isWalk ? 'Pickup address' : 'Drop-off address';

  if (!isReadable || result.data === null) {
    if (isOwnAddress || !ACTIVE_STATUSES.includes(booking.status)) return null;
    const hiddenText = `You’ll see it once ${role === 'owner' ? 'they' : 'you'} accept.`;
    return (
      <Card title={title}>
        <IconText icon="map-marker-outline">{isReadable ? 'Ask for it in the chat.' : hiddenText}</IconText>
      </Card>
    );
  }
  return (
    <Card title={title}>
      <AsyncContent result={result}>{(details) => <ContactLines details={details} />}</AsyncContent>
      {!isOwnAddress && result.data?.phone && (
        <Button label="Call" icon="phone" variant="outlined" onPress={() => openDialer(result.data.phone)} />
      )}
    </Card>
  );
}

export default BookingAddressSection;
