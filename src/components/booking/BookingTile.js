import { colors } from '../../styles/theme.js';
import { needsPaymentUpdate } from '../../utils/bookingNotices.js';
import Card from '../common/Card.js';
import IconText from '../common/IconText.js';
import BookingOverview from './BookingOverview.js';

/** A booking in a list, as the party with `role` sees it. */
function BookingTile({ booking, role, onPress }) {
  return (
    <Card onPress={onPress}>
      <BookingOverview booking={booking} role={role} isCompact />
      {needsPaymentUpdate(booking) && (
        <IconText icon="credit-card-remove-outline" iconColor={colors.error} color="error" isBold>
          The payment needs attention
        </IconText>
      )}
    </Card>
  );
}

export default BookingTile;
