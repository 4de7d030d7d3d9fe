import { getPartyRole } from '../../../functions/domain/transitions.js';
import BookingOverview from '../../components/booking/BookingOverview.js';
import PaymentSummary from '../../components/booking/PaymentSummary.js';
import PetRow from '../../components/booking/PetRow.js';
import TransitionButton from '../../components/booking/TransitionButton.js';
import TransitionDialog from '../../components/booking/TransitionDialog.js';
import AppText from '../../components/common/AppText.js';
import Card from '../../components/common/Card.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import VerifiedBadge from '../../components/provider/VerifiedBadge.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useBookingTransitions } from '../../hooks/useBookingTransitions.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import { useUnsentWalk } from '../../hooks/useUnsentWalk.js';
import { getStatusNotice, isDeclinedOrCancelled, needsPaymentUpdate } from '../../utils/bookingNotices.js';
import NotificationPrompt from '../account/NotificationPrompt.js';
import ChatButton from '../chat/ChatButton.js';
import BookingReviewSection from '../reviews/BookingReviewSection.js';
import BookingAddressSection from './BookingAddressSection.js';
import MainActions, { hasMainActions } from './MainActions.js';
import PaymentFailureNotice from './PaymentFailureNotice.js';

const CLOCK_INTERVAL_MS = 5000;
const UNSENT_WALK_NOTICE = {
  tone: 'info',
  title: 'You ended this walk',
  message: 'Location sharing has stopped. The booking completes once the walk has uploaded.',
};

function BookingDetail({ booking }) {
  const role = getPartyRole(booking, useCurrentUser().id);
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const transitions = useBookingTransitions(booking, role, now);
  const isWalkUnsent = useUnsentWalk(booking.id) && booking.status === 'in_progress';
  const statusNotice = isWalkUnsent ? UNSENT_WALK_NOTICE : getStatusNotice(booking, role, now);
  const actionProps = { booking, role, transitions };

  // The key scrolls back to the status notice after a decline or a cancellation.
  return (
    <ScrollScreen
      key={String(isDeclinedOrCancelled(booking))}
      footer={hasMainActions(actionProps) && <MainActions {...actionProps} />}
    >
      {needsPaymentUpdate(booking) && <PaymentFailureNotice booking={booking} role={role} />}
      {statusNotice && <Notice {...statusNotice} />}
      <Card>
        <BookingOverview booking={booking} role={role} />
        {role === 'owner' && <VerifiedBadge verifiedAt={booking.providerVerifiedAt} hasDisclaimer />}
        <ChatButton booking={booking} />
      </Card>
      {role === 'owner' && booking.status === 'requested' && (
        <NotificationPrompt message={`Hear as soon as ${booking.providerName} answers.`} />
      )}
      <BookingReviewSection booking={booking} />
      <BookingAddressSection booking={booking} role={role} now={now} />
      {booking.note && (
        <Card title={role === 'owner' ? 'Your note' : 'Note from the owner'}>
          <AppText>{booking.note}</AppText>
        </Card>
      )}
      {booking.pets.length > 0 && (
        <Card title="Pets">
          {booking.pets.map((pet) => (
            <PetRow key={pet.id} pet={pet} />
          ))}
        </Card>
      )}
      <PaymentSummary booking={booking} role={role} />
      {/* A provider turns a request down with Decline. */}
      {!transitions.byAction.decline && <TransitionButton action="cancel" transitions={transitions} />}
      {transitions.confirmation && (
        <TransitionDialog booking={booking} role={role} {...transitions.confirmation} />
      )}
    </ScrollScreen>
  );
}

export default BookingDetail;
