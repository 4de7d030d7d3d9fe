import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Pill from '../common/Pill.js';
import Touchable from '../common/Touchable.js';
import RatingText from './RatingText.js';
import UnitPrice from './UnitPrice.js';
import VerifiedBadge from './VerifiedBadge.js';

/** A search result with the provider's price for `kind`. The first and last rows round the list's corners. */
function ProviderRow({ provider, kind, currency, unavailableLabel, isFirst, isLast, onPress }) {
  return (
    <Touchable
      style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}
      onPress={onPress}
    >
      <View style={styles.summary}>
        <Avatar name={provider.displayName} photoUrl={provider.photoUrl} size={60} />
        <View style={styles.offer}>
          <View style={styles.details}>
            <AppText isBold numberOfLines={2}>
              {provider.displayName}
            </AppText>
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {provider.bio || provider.city}
            </AppText>
          </View>
          <UnitPrice
            service={provider.services.find((service) => service.kind === kind)}
            currency={currency}
          />
        </View>
      </View>
      <View style={styles.labels}>
        <RatingText provider={provider} />
        <VerifiedBadge verifiedAt={provider.verifiedAt} />
        {unavailableLabel && <Pill tone="pending" icon="calendar-remove" label={unavailableLabel} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.compact, padding: spacing.medium, backgroundColor: colors.surface },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  summary: { flexDirection: 'row', gap: spacing.compact },
  // The price moves below the name when large system text needs the width.
  offer: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.compact },
  details: { flexGrow: 1, flexBasis: 96 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
});

export default ProviderRow;
