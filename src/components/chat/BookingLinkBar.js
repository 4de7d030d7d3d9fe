import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme.js';
import { formatBookingSubject } from '../../utils/bookingSubject.js';
import { SERVICE_LABELS } from '../../utils/labels.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** Names the booking that a chat belongs to. */
function BookingLinkBar({ booking, onPress }) {
  const subject = formatBookingSubject(booking);
  return (
    <Touchable aria-label={`View booking: ${subject}`} style={styles.bar} onPress={onPress}>
      <Icon name={SERVICE_LABELS[booking.kind].icon} color={colors.primary} />
      <AppText variant="detail" numberOfLines={1} style={styles.subject}>
        {subject}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    backgroundColor: colors.successContainer,
  },
  subject: { flex: 1 },
});

export default BookingLinkBar;
