import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../functions/domain/money.js';
import { spacing } from '../../styles/theme.js';
import { formatPeriodDays } from '../../utils/bookingLabels.js';
import { SERVICE_LABELS } from '../../utils/labels.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Card from '../common/Card.js';
import IconText from '../common/IconText.js';
import ListRow from '../common/ListRow.js';
import Pill from '../common/Pill.js';

const STATE_PILLS = {
  pending: { label: 'Pending', tone: 'pending', icon: 'clock-outline' },
  paid: { label: 'Paid', tone: 'success', icon: 'check-circle-outline' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle-outline' },
  reversed: { label: 'Refunded', tone: 'completed', icon: 'undo' },
};

function getExplanation({ state, hasFailedPayment }) {
  if (hasFailedPayment) return 'Waiting for the owner to update their card.';
  return state === 'failed' ? 'We couldn’t send this payout. We’ll keep trying.' : null;
}

function PayoutRow({ payout, onPress }) {
  const { kind, state, amountMinor, currency } = payout;
  const explanation = getExplanation(payout);
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<Avatar icon={SERVICE_LABELS[kind].icon} size={40} />}
        title={SERVICE_LABELS[kind].name}
        description={formatPeriodDays(payout)}
        trailing={
          <View style={styles.amount}>
            <AppText variant="subheading" style={state === 'reversed' && styles.reversed}>
              {formatMoney(amountMinor, currency)}
            </AppText>
            <Pill {...STATE_PILLS[state]} style={styles.pill} />
          </View>
        }
      />
      {explanation && <IconText icon="information-outline">{explanation}</IconText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.tiny },
  pill: { alignSelf: 'flex-end' },
  reversed: { textDecorationLine: 'line-through' },
});

export default PayoutRow;
