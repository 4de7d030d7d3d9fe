import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../functions/domain/money.js';
import { spacing } from '../../styles/theme.js';
import { formatUnits } from '../../utils/bookingLabels.js';
import AppText from '../common/AppText.js';

/** The total of `quote`, which is undefined while the period is invalid, beside the buttons in `children`. */
function TotalBar({ quote, currency, children }) {
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.cell}>
        <AppText variant="subheading">Total {quote ? formatMoney(quote.priceMinor, currency) : '—'}</AppText>
        {quote && (
          <AppText variant="caption" color="textSecondary">
            {formatUnits(quote, currency)}
          </AppText>
        )}
      </View>
      <View style={styles.cell}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  cell: { flex: 1 },
});

export default TotalBar;
