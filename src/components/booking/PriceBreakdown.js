import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../functions/domain/money.js';
import { FEE_PERCENT } from '../../../functions/domain/pricing.js';
import { colors, spacing } from '../../styles/theme.js';
import { formatUnits } from '../../utils/bookingLabels.js';
import AppText from '../common/AppText.js';

/** Itemizes `price`, which is a booking or a quote. `hasNet` adds the fee and the provider's net amount. */
function PriceBreakdown({ price, currency, hasNet }) {
  const { priceMinor, feeMinor } = price;
  const lines = [{ label: formatUnits(price, currency), amountMinor: priceMinor }];
  if (hasNet) lines.push({ label: `Amblepaw fee (${FEE_PERCENT}%)`, amountMinor: -feeMinor });
  const sumMinor = hasNet ? priceMinor - feeMinor : priceMinor;
  lines.push({ label: hasNet ? 'You earn' : 'Total', amountMinor: sumMinor, isSum: true });

  return (
    <View role="list" aria-label="Price" style={styles.lines}>
      {lines.map(({ label, amountMinor, isSum }) => {
        const variant = isSum ? 'subheading' : 'detail';
        return (
          <View key={label} accessible role="listitem" style={[styles.line, isSum && styles.sum]}>
            <AppText variant={variant} style={styles.label}>
              {label}
            </AppText>
            <AppText variant={variant}>{formatMoney(amountMinor, currency)}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.small },
  line: { flexDirection: 'row', gap: spacing.small },
  label: { flex: 1 },
  sum: { paddingTop: spacing.small, borderTopWidth: 1, borderTopColor: colors.divider },
});

export default PriceBreakdown;
