import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, mapColors, radii } from '../../styles/theme.js';
import { fitCamera, getScreenPoint, getViewportCenter, NO_INSETS } from '../../utils/mapCamera.js';
import MapGrid from './map/MapGrid.js';
import SvgRouteLines from './map/SvgRouteLines.js';
import PetAvatar from './PetAvatar.js';

const SIZE = 96;
// Drawn larger and scaled down, which thins the map's lines in proportion.
const VIEWPORT = { width: 160, height: 160, insets: NO_INSETS };
const FIT_MARGINS = { horizontal: 22, top: 22, bottom: 22 };

function renderRoute(route, isStale) {
  const camera = fitCamera(route.bounds, VIEWPORT, FIT_MARGINS);
  const { x, y } = getScreenPoint(route.lastVertex, camera, VIEWPORT);

  return (
    <>
      <SvgRouteLines origin={route.firstVertex} chunks={route.chunks} camera={camera} viewport={VIEWPORT} />
      <Circle
        cx={x}
        cy={y}
        r={10}
        fill={isStale ? mapColors.stale : mapColors.route}
        stroke={colors.surface}
        strokeWidth={4}
      />
    </>
  );
}

/** A small, decorative picture of the whole route, or of the pet until there is one. */
function RouteThumbnail({ route, pet, isStale }) {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`0 0 ${VIEWPORT.width} ${VIEWPORT.height}`}
        style={StyleSheet.absoluteFill}
      >
        <MapGrid viewport={VIEWPORT} origin={getViewportCenter(VIEWPORT)} cellSize={SIZE} />
        {route.lastVertex && renderRoute(route, isStale)}
      </Svg>
      {!route.lastVertex && <PetAvatar pet={pet} size={56} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: mapColors.land,
  },
});

export default memo(RouteThumbnail);
