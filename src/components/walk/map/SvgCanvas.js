import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTween } from '../../../hooks/useTween.js';
import {
  getMapScale,
  getMetersPerPixel,
  getScreenPoint,
  panCamera,
  zoomCamera,
} from '../../../utils/mapCamera.js';
import PanZoomSurface from '../../common/PanZoomSurface.js';
import { MARKER_BOX } from './MapMarker.js';
import { ACCURACY_OPACITY, MOVE_DURATION_MS } from './mapStyle.js';
import ScaleBar from './ScaleBar.js';
import SvgBaseLayer from './SvgBaseLayer.js';
import SvgRouteLines from './SvgRouteLines.js';

/** Draws a RouteMapFrame's scene on a map without streets. */
function SvgCanvas({
  scene,
  camera: targetCamera,
  viewport,
  positionColor,
  isManual,
  renderMarker,
  onCameraMove,
}) {
  const { value: camera } = useTween(targetCamera, isManual ? 0 : MOVE_DURATION_MS, viewport.width);
  const positionPoint = scene.position && getScreenPoint(scene.position, camera, viewport);

  function getMarkerStyle(marker) {
    const { x, y } = getScreenPoint(marker, camera, viewport);
    return [styles.marker, { transform: [{ translateX: x }, { translateY: y }] }];
  }

  return (
    <View accessible role="img" aria-label="Map of the route" style={StyleSheet.absoluteFill}>
      <SvgBaseLayer scene={scene} camera={camera} viewport={viewport} />
      <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
        {positionPoint && (
          <Circle
            testID="accuracy-circle"
            cx={positionPoint.x}
            cy={positionPoint.y}
            r={scene.position.accuracyM / getMetersPerPixel(scene.position.lat, camera.zoom)}
            fill={positionColor}
            fillOpacity={ACCURACY_OPACITY.fill}
            stroke={positionColor}
            strokeOpacity={ACCURACY_OPACITY.stroke}
          />
        )}
        <SvgRouteLines origin={scene.origin} chunks={[scene.headChunk]} camera={camera} viewport={viewport} />
      </Svg>
      {scene.markers.map((marker) => (
        <View key={marker.id} style={getMarkerStyle(marker)}>
          {renderMarker(marker)}
        </View>
      ))}
      <ScaleBar {...getMapScale(camera)} insets={viewport.insets} />
      <PanZoomSurface
        onPan={(offset) => onCameraMove((previous = camera) => panCamera(previous, offset))}
        onZoom={(zoom) => onCameraMove((previous = camera) => zoomCamera(previous, zoom, viewport))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    ...MARKER_BOX,
    position: 'absolute',
    left: -MARKER_BOX.width / 2,
    top: -MARKER_BOX.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default SvgCanvas;
