import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatPetNames } from '../../../functions/domain/petNames.js';
import AppText from '../../components/common/AppText.js';
import Card from '../../components/common/Card.js';
import Icon from '../../components/common/Icon.js';
import Pill from '../../components/common/Pill.js';
import RouteThumbnail from '../../components/walk/RouteThumbnail.js';
import { useLiveWalk } from '../../hooks/useLiveWalk.js';
import { colors, spacing } from '../../styles/theme.js';
import { formatDuration } from '../../utils/dateFormat.js';
import { formatDistance } from '../../utils/distanceFormat.js';
import { describeLiveWalkStatus, isPositionCurrent } from '../../utils/liveWalkStatus.js';

/** A running walk on the owner's Home. */
function LiveWalkTile({ booking }) {
  const navigation = useNavigation();
  const { route, status, distanceM, elapsedMs } = useLiveWalk(booking);
  const { tone, icon, title } = describeLiveWalkStatus(status, booking);
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('LiveWalk', { bookingId: booking.id })}>
      <View style={styles.body}>
        <RouteThumbnail route={route} pet={booking.pets[0]} isStale={!isPositionCurrent(status)} />
        <View style={styles.details}>
          <Pill tone={tone} icon={icon} label={title} />
          <AppText variant="subheading" numberOfLines={2}>
            {formatPetNames(booking.pets)} {booking.pets.length > 1 ? 'are' : 'is'} on a walk
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            with {booking.providerName}
          </AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <AppText variant="detail" color="onPrimary" style={styles.figures}>
          {distanceM !== null && `${formatDistance(distanceM)} · ${formatDuration(elapsedMs)}`}
        </AppText>
        <AppText color="onPrimary" isBold>
          Watch live
        </AppText>
        <Icon name="chevron-right" color={colors.onPrimary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact, padding: spacing.compact },
  details: { flex: 1, gap: spacing.tiny },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    padding: spacing.compact,
    paddingLeft: spacing.medium,
    backgroundColor: colors.secondary,
  },
  figures: { flex: 1, fontVariant: ['tabular-nums'] },
});

export default LiveWalkTile;
