import { getPaymentStatus, isDeclinedOrCancelled } from '../../utils/bookingNotices.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Pill from '../common/Pill.js';
import PriceBreakdown from './PriceBreakdown.js';

/** The price and payment state of `booking`. A provider who stands to earn from it also sees the net amount. */
function PaymentSummary({ booking, role }) {
  const { description, ...pillProps } = getPaymentStatus(booking, role);
  const hasNet =
    role === 'provider' && !isDeclinedOrCancelled(booking) && booking.paymentState !== 'refunded';
  return (
    <Card title="Payment">
      <PriceBreakdown price={booking} currency={booking.currency} hasNet={hasNet} />
      <Pill icon="credit-card-outline" {...pillProps} />
      <AppText variant="detail" color="textSecondary">
        {description}
      </AppText>
    </Card>
  );
}

export default PaymentSummary;
