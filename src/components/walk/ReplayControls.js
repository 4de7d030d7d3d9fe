import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { locateOnRoute } from '../../../functions/domain/route/locateOnRoute.js';
import { colors, mapColors, radii, sizes, spacing } from '../../styles/theme.js';
import { formatTime } from '../../utils/dateFormat.js';
import { formatDistance } from '../../utils/distanceFormat.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';

// The stored positions are rounded, so their sum is scaled to the walk's exact distance.
function getDistanceAtTime({ route, distanceM }, timeMs) {
  return route.distanceM > 0
    ? (distanceM * locateOnRoute(route, timeMs).position.distanceM) / route.distanceM
    : 0;
}

/** Play, pause and a slider for `replay`, a result of `useReplay`. */
function ReplayControls({ walk, replay: { timeMs, isPlaying, seekTo, togglePlayback }, timeZone }) {
  const startMs = walk.startedAt.getTime();
  const durationMs = Math.max(1, walk.endedAt - startMs);
  const percent = timeMs === null ? 0 : (100 * (timeMs - startMs)) / durationMs;
  const [title, caption] =
    timeMs === null
      ? ['Replay', 'the walk']
      : [formatTime(new Date(timeMs), timeZone), formatDistance(getDistanceAtTime(walk, timeMs))];
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause replay' : 'Play replay'}
        color={colors.onPrimary}
        style={styles.playButton}
        onPress={togglePlayback}
      />
      <Slider
        aria-label="Replay position"
        aria-valuenow={Math.round(percent)}
        aria-valuetext={`${title} ${caption}`}
        value={percent}
        maximumValue={100}
        tapToSeek
        minimumTrackTintColor={mapColors.route}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={mapColors.route}
        style={styles.slider}
        onValueChange={(value) => seekTo(startMs + (value / 100) * durationMs)}
      />
      <View style={styles.readout}>
        <AppText variant="detail" isBold>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.small,
    paddingRight: spacing.compact,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  playButton: { backgroundColor: mapColors.route },
  slider: { flex: 1, height: sizes.touchTarget },
  readout: { minWidth: 68, alignItems: 'flex-end' },
});

export default ReplayControls;
