import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/common/AppText.js';
import Icon from '../../components/common/Icon.js';
import Touchable from '../../components/common/Touchable.js';
import { useServices } from '../../context/ServicesContext.js';
import { colors, sizes, spacing } from '../../styles/theme.js';
import { TRACKING_PROBLEMS } from '../../tracking/trackingProblems.js';
import { formatDistance } from '../../utils/distanceFormat.js';

const selectStartedWalk = ({ walks }) => walks?.find(({ phase }) => phase !== 'starting');

function describeWalk({ phase, problem, petNames, distanceM }) {
  if (phase === 'ended') {
    return {
      routeName: 'WalkSummary',
      icon: 'cloud-upload-outline',
      backgroundColor: colors.gradientEnd,
      title: 'Your last walk is still uploading',
      detail: 'Keep Amblepaw open and online to finish.',
    };
  }
  return {
    routeName: 'ActiveWalk',
    icon: problem ? 'alert' : 'walk',
    backgroundColor: problem ? colors.warning : colors.secondary,
    title: `Walking ${petNames}`,
    detail: problem
      ? TRACKING_PROBLEMS[problem].title
      : `Sharing your location · ${formatDistance(distanceM)}`,
  };
}

/** Leads from any other screen to the walk that this device records or has yet to upload. */
function DeviceWalkBanner({ navigation, route }) {
  const walk = useStore(useServices().tracking.store, selectStartedWalk);
  if (!walk) return null;
  const { bookingId } = walk;
  const { routeName, icon, backgroundColor, title, detail } = describeWalk(walk);
  const isWalkScreen = route.name === routeName || route.name === 'ActiveWalk';
  if (isWalkScreen && route.params.bookingId === bookingId) return null;

  return (
    <Touchable
      aria-label={`${title}. ${detail}`}
      style={[styles.banner, { backgroundColor }]}
      onPress={() => navigation.navigate(routeName, { bookingId }, { pop: true })}
    >
      <Icon name={icon} size={24} color={colors.onPrimary} />
      <View style={styles.text}>
        <AppText variant="detail" color="onPrimary" isBold numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" size={24} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.tiny,
  },
  text: { flex: 1 },
});

export default DeviceWalkBanner;
