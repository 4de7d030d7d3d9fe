import { formatMoney } from '../../../functions/domain/money.js';
import { subscribeToBooking } from '../../api/bookings.js';
import PartyHeader from '../../components/booking/PartyHeader.js';
import PeriodLines from '../../components/booking/PeriodLines.js';
import PriceBreakdown from '../../components/booking/PriceBreakdown.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import CardSection from '../../components/payment/CardSection.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useCardPayment } from '../../hooks/useCardPayment.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { useWrite } from '../../hooks/useWrite.js';
import { getOtherParty } from '../../utils/bookingLabels.js';
import { needsPaymentUpdate } from '../../utils/bookingNotices.js';
import { showToast } from '../../utils/toasts.js';

function getWording({ status, priceMinor, currency }) {
  const total = formatMoney(priceMinor, currency);
  return status === 'completed'
    ? {
        message: `This booking is completed, so we’ll charge ${total} to the card you add now.`,
        actionLabel: `Pay ${total}`,
      }
    : {
        message: `We’ll hold ${total} on the card you add, and charge it when the care is done.`,
        actionLabel: 'Use this card',
      };
}

function UpdatePaymentScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const user = useCurrentUser();
  const result = useSubscription(subscribeToBooking, { bookingId });
  const payment = useCardPayment();
  const openBooking = () => navigation.popTo('BookingDetail', { bookingId });

  const submit = useWrite(async () => {
    if (!(await payment.updatePayment(bookingId))) return;
    showToast('Payment updated');
    if (navigation.isFocused()) openBooking();
  });

  function renderContent(booking) {
    // The listener reports the new state before the call returns, so the form stays while it is pending.
    if (!submit.isPending && !(booking.ownerId === user.id && needsPaymentUpdate(booking))) {
      return (
        <EmptyState
          icon="credit-card-check-outline"
          title="Nothing to update"
          message="This booking doesn’t need a card from you."
          actionLabel="View booking"
          onAction={openBooking}
        />
      );
    }
    const { message, actionLabel } = getWording(booking);
    return (
      <ScrollScreen
        footer={<Button label={actionLabel} isLoading={submit.isPending} onPress={() => submit.run()} />}
      >
        <Notice tone="warning" title="Your card didn’t go through" message={message} />
        <CardSection payment={payment} />
        <Card>
          <PartyHeader {...getOtherParty(booking, 'owner')} pets={booking.pets} />
          <PeriodLines period={booking} />
          <PriceBreakdown price={booking} currency={booking.currency} />
        </Card>
      </ScrollScreen>
    );
  }

  return <AsyncContent result={result}>{renderContent}</AsyncContent>;
}

export default UpdatePaymentScreen;
