import { getPaymentStatus, showsNetAmount } from '../../utils/bookingNotices.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Pill from '../common/Pill.js';
import PriceBreakdown from './PriceBreakdown.js';

/** The price and payment state of `booking`, as the party with `role` sees them. */
function PaymentSummary({ booking, role }) {
  const { description, ...pillProps } = getPaymentStatus(booking, role);
  return (
    <Card title="Payment">
      <PriceBreakdown price={booking} currency={booking.currency} hasNet={showsNetAmount(booking, role)} />
      <Pill icon="credit-card-outline" {...pillProps} />
      <AppText variant="detail" color="textSecondary">
        {description}
      </AppText>
    </Card>
  );
}

export default PaymentSummary;
