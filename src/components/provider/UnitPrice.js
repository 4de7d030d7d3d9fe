import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../functions/domain/money.js';
import { SERVICE_LABELS } from '../../utils/labels.js';
import AppText from '../common/AppText.js';

/** The price of `service` above its unit. */
function UnitPrice({ service, currency }) {
  return (
    <View style={styles.price}>
      <AppText variant="subheading" color="primary">
        {formatMoney(service.priceMinor, currency)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        per {SERVICE_LABELS[service.kind].unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
});

export default UnitPrice;
