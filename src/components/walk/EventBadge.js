import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme.js';
import { TIMELINE_LABELS } from '../../utils/walkLabels.js';
import Icon from '../common/Icon.js';

/** The round icon of `type`, a key of TIMELINE_LABELS. */
function EventBadge({ type, size }) {
  const { icon, color } = TIMELINE_LABELS[type];
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor: color }]}
    >
      <Icon name={icon} size={Math.round(size * 0.6)} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});

export default EventBadge;
