import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../functions/domain/money.js';
import { radii, spacing, tones } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

function EarningsTotals({ earnings: { paidMinor, unpaidMinor }, currency }) {
  const totals = [
    { label: 'Total earned', amountMinor: paidMinor + unpaidMinor, variant: 'title', style: styles.sum },
    { label: 'Paid out', amountMinor: paidMinor, style: [styles.part, styles.paid] },
    { label: 'Not paid yet', amountMinor: unpaidMinor, style: [styles.part, styles.unpaid] },
  ];
  return (
    <Card role="list" aria-label="Totals" style={styles.totals}>
      {totals.map(({ label, amountMinor, variant = 'subheading', style }) => (
        <View key={label} accessible role="listitem" style={style}>
          <AppText variant="detail" color="textSecondary">
            {label}
          </AppText>
          <AppText variant={variant}>{formatMoney(amountMinor, currency)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap' },
  sum: { width: '100%' },
  part: { flexGrow: 1, minWidth: '45%', padding: spacing.compact, borderRadius: radii.button },
  paid: { backgroundColor: tones.success.background },
  unpaid: { backgroundColor: tones.completed.background },
});

export default EarningsTotals;
