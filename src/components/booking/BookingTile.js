import { colors } from '../../styles/theme.js';
import { getOtherParty } from '../../utils/bookingLabels.js';
import { needsPaymentUpdate } from '../../utils/bookingNotices.js';
import Card from '../common/Card.js';
import IconText from '../common/IconText.js';
import PartyHeader from './PartyHeader.js';
import PeriodLines from './PeriodLines.js';

/** A booking in a list, as the party with `role` sees it. */
function BookingTile({ booking, role, onPress }) {
  return (
    <Card onPress={onPress}>
      <PartyHeader {...getOtherParty(booking, role)} pets={booking.pets} status={booking.status} />
      <PeriodLines period={booking} isCompact />
      {needsPaymentUpdate(booking) && (
        <IconText icon="credit-card-remove-outline" iconColor={colors.error} color="error" isBold>
          The payment needs attention
        </IconText>
      )}
    </Card>
  );
}

export default BookingTile;
