import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, floatingShadow } from '../../../styles/theme.js';
import { getViewportCenter } from '../../../utils/mapCamera.js';
import PetAvatar from '../PetAvatar.js';
import MapGrid from './MapGrid.js';

const AVATAR_SIZE = 72;
const BORDER_WIDTH = 4;
const OUTER_RADIUS = AVATAR_SIZE / 2 + BORDER_WIDTH;
const RING_RADII = [60, 84, 112];
const GRID_CELL_SIZE = 120;

/** The map of a route without points. It has no scale, because it shows no place. */
function EmptyMap({ viewport, pet }) {
  const center = getViewportCenter(viewport);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={viewport.width} height={viewport.height}>
        <MapGrid viewport={viewport} origin={center} cellSize={GRID_CELL_SIZE} />
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={center.x}
            cy={center.y}
            r={radius}
            fill={colors.secondary}
            fillOpacity={0.07}
          />
        ))}
      </Svg>
      <View style={[styles.avatar, { left: center.x - OUTER_RADIUS, top: center.y - OUTER_RADIUS }]}>
        <PetAvatar pet={pet} size={AVATAR_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    ...floatingShadow,
    position: 'absolute',
    padding: BORDER_WIDTH,
    borderRadius: OUTER_RADIUS,
    backgroundColor: colors.surface,
  },
});

export default EmptyMap;
