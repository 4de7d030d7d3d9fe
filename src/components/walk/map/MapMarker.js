import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, floatingShadow, shadow } from '../../../styles/theme.js';
import EventBadge from '../EventBadge.js';
import PetAvatar from '../PetAvatar.js';

/** Every marker fits in a box of this size, whose center is its position. */
export const MARKER_BOX = { width: 72, height: 136 };
const DOT_SIZE = 16;

/** The position and the end are pins above their dot, which leaves the start and the marks visible. */
function MapMarker({ type, pet, recentMarkType, color = colors.textPrimary, pulseProgress = 1 }) {
  if (type !== 'position' && type !== 'end') {
    return (
      <View testID={`marker-${type}`} style={styles.badge}>
        <EventBadge type={type} size={24} />
      </View>
    );
  }
  const pulse = {
    backgroundColor: color,
    opacity: (1 - pulseProgress) / 2,
    transform: [{ scale: pulseProgress }],
  };
  return (
    <View testID={`marker-${type}`} style={styles.box}>
      {pulseProgress < 1 && <View style={[styles.pulse, pulse]} />}
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={styles.pin}>
        <View style={[styles.pinTip, { backgroundColor: color }]} />
        <View style={[styles.pinHead, { backgroundColor: color }]}>
          {type === 'end' ? <EventBadge type="end" size={26} /> : <PetAvatar pet={pet} size={40} />}
        </View>
        {recentMarkType && (
          <View style={[styles.badge, styles.pinBadge]}>
            <EventBadge type={recentMarkType} size={20} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { ...shadow, padding: 2, borderRadius: 14, backgroundColor: colors.surface },
  box: { ...MARKER_BOX, alignItems: 'center', justifyContent: 'center' },
  pulse: {
    position: 'absolute',
    width: MARKER_BOX.width,
    height: MARKER_BOX.width,
    borderRadius: MARKER_BOX.width / 2,
  },
  dot: {
    ...shadow,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  pin: { position: 'absolute', bottom: MARKER_BOX.height / 2 + 15, alignItems: 'center' },
  pinTip: {
    position: 'absolute',
    bottom: -4,
    width: 12,
    height: 12,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  pinBadge: { position: 'absolute', top: -6, right: -12 },
  pinHead: { ...floatingShadow, padding: 3, borderRadius: 23 },
});

export default memo(MapMarker);
