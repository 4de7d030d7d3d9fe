import { StyleSheet, View } from 'react-native';
import { colors, mapColors } from '../../styles/theme.js';

const BAR_HEIGHT = 4;

/** How much of the booked time has passed. Decorative: the figures beside it say the same. */
function WalkProgress({ fraction }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${Math.round(100 * Math.min(1, Math.max(0, fraction)))}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: -BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.neutralContainer },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: mapColors.route },
});

export default WalkProgress;
