import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors } from '../../../styles/theme.js';
import EmptyMap from './EmptyMap.js';
import MapControls from './MapControls.js';
import MapMarker from './MapMarker.js';
import { useMapCamera } from './useMapCamera.js';
import { useRouteScene } from './useRouteScene.js';

/**
 * The props of `services.RouteMap`.
 * @typedef {object} RouteMapProps
 * @property {import('../../../../functions/domain/route/routeModel.js').Route} route
 * @property {object[]} [events] Walk events; marks that have a position are drawn.
 * @property {{ species: string, photoUrl: string | null }} [pet] Shown on the position's pin.
 * @property {boolean} [isStale] Grays the position, which is only the last one known.
 * @property {boolean} [isEnded] Shows the whole route, with an end marker instead of the position.
 * @property {number | null} [replayTimeMs] Shows an ended walk as it was at this time.
 * @property {{ top: number, right: number, bottom: number, left: number }} insets The edges under other views.
 */

/** Everything that the renderers share: scene, camera, markers and controls. `Canvas` only draws them. */
function RouteMapFrame({
  Canvas,
  route,
  events = [],
  pet,
  isStale = false,
  isEnded = false,
  replayTimeMs,
  insets,
}) {
  const [size, setSize] = useState(null);
  const viewport = size && { width: size.width, height: size.height, insets };
  const scene = useRouteScene({ route, events, isEnded, replayTimeMs });
  const { mode, camera, moveCamera, followPosition, showWholeRoute } = useMapCamera({
    route,
    viewport,
    isEnded,
  });
  const positionColor = isStale ? mapColors.stale : mapColors.route;

  // A navigator may collapse a covered screen; the map keeps its last size meanwhile.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  const renderMarker = ({ type, recentMarkType }) =>
    type === 'position' ? (
      <MapMarker
        type={type}
        pet={pet}
        recentMarkType={recentMarkType}
        color={positionColor}
        pulseProgress={scene.moveProgress}
      />
    ) : (
      <MapMarker type={type} />
    );

  return (
    <View testID="route-map" style={styles.frame} onLayout={handleLayout}>
      {viewport && !scene && <EmptyMap viewport={viewport} pet={pet} />}
      {viewport && scene && (
        <>
          <Canvas
            scene={scene}
            camera={camera}
            viewport={viewport}
            positionColor={positionColor}
            isManual={mode === 'manual'}
            renderMarker={renderMarker}
            onCameraMove={moveCamera}
          />
          <MapControls
            mode={mode}
            insets={insets}
            onRecenter={isEnded ? undefined : followPosition}
            onShowWholeRoute={showWholeRoute}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
});

export default RouteMapFrame;
