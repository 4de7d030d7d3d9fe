import { formatMoney } from '../../../functions/domain/money.js';
import { getOtherParty } from '../../utils/bookingLabels.js';
import { isDeclinedOrCancelled, showsNetAmount } from '../../utils/bookingNotices.js';
import IconText from '../common/IconText.js';
import PartyHeader from './PartyHeader.js';
import PeriodLines from './PeriodLines.js';

/** Who, when, what and how much, as the party with `role` sees it. */
function BookingOverview({ booking, role, isCompact }) {
  const { priceMinor, feeMinor, currency } = booking;
  const amount = showsNetAmount(booking, role)
    ? `You earn ${formatMoney(priceMinor - feeMinor, currency)}`
    : formatMoney(priceMinor, currency);
  return (
    <>
      <PartyHeader {...getOtherParty(booking, role)} pets={booking.pets} status={booking.status} />
      <PeriodLines period={booking} isCompact={isCompact}>
        {!isDeclinedOrCancelled(booking) && (
          <IconText icon="cash" color="textPrimary" isBold>
            {amount}
          </IconText>
        )}
      </PeriodLines>
    </>
  );
}

export default BookingOverview;
