import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import IconText from '../common/IconText.js';
import RatingText from './RatingText.js';
import VerifiedBadge from './VerifiedBadge.js';

const AVATAR_SIZE = 100;

function ProviderHeader({ provider }) {
  return (
    <View style={styles.header}>
      <View style={styles.ring}>
        <Avatar name={provider.displayName} photoUrl={provider.photoUrl} size={AVATAR_SIZE} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" isCentered style={styles.name}>
        {provider.displayName}
      </AppText>
      <IconText icon="map-marker-outline">{provider.city}</IconText>
      <View style={styles.rating}>
        <RatingText provider={provider} />
      </View>
      <VerifiedBadge verifiedAt={provider.verifiedAt} hasDisclaimer isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.small },
  ring: { padding: 3, borderWidth: 3, borderColor: colors.primary, borderRadius: AVATAR_SIZE },
  name: { maxWidth: '100%' },
  rating: {
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});

export default ProviderHeader;
