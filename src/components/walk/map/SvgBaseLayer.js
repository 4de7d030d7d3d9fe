import { PixelRatio, StyleSheet, View } from 'react-native';
import { getViewportCenter, getWorldSize } from '../../../utils/mapCamera.js';
import SvgBasePicture from './SvgBasePicture.js';

const SNAP_PIXELS = 128;

/**
 * Drawing a long route on every frame is slow. The picture is therefore larger than the viewport and drawn for
 * a camera snapped to SNAP_PIXELS; in between, only this view moves.
 */
function SvgBaseLayer({ scene: { origin, chunks, backdropChunks }, camera, viewport }) {
  const worldSize = getWorldSize(camera.zoom);
  const center = getViewportCenter(viewport);
  const width = 2 * Math.max(center.x, viewport.width - center.x) + SNAP_PIXELS;
  const height = 2 * Math.max(center.y, viewport.height - center.y) + SNAP_PIXELS;
  const [x, y] = [camera.x, camera.y].map(
    (value) => (Math.round((value * worldSize) / SNAP_PIXELS) * SNAP_PIXELS) / worldSize,
  );
  const transform = [
    { translateX: PixelRatio.roundToNearestPixel(center.x + (x - camera.x) * worldSize - width / 2) },
    { translateY: PixelRatio.roundToNearestPixel(center.y + (y - camera.y) * worldSize - height / 2) },
  ];
  return (
    <View style={[styles.layer, { transform }]}>
      <SvgBasePicture {...{ origin, chunks, backdropChunks, x, y, width, height }} zoom={camera.zoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser, backfaceVisibility gives the view a compositor layer of its own.
  layer: { position: 'absolute', top: 0, left: 0, backfaceVisibility: 'hidden' },
});

export default SvgBaseLayer;
