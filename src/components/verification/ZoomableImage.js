import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow } from '../../styles/theme.js';
import { FITTED_VIEWPORT, MAX_SCALE, panViewport, zoomViewport } from '../../utils/imageViewport.js';
import IconButton from '../common/IconButton.js';
import PanZoomSurface from '../common/PanZoomSurface.js';

const ZOOM_STEP = 2;

function ZoomableImage({ label, uri, height, style }) {
  const [width, setWidth] = useState(0);
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const frame = { width, height };
  const handleZoom = (zoom) => setViewport((current) => zoomViewport(current, frame, zoom));
  const handlePan = (offset) => setViewport((current) => panViewport(current, frame, offset));

  // Memoized, so that a drag does not pass the large data URI to the native view on every frame.
  const image = useMemo(
    () => (
      <Image
        accessible
        source={{ uri }}
        accessibilityLabel={label}
        cachePolicy="none"
        contentFit="contain"
        allowDownscaling={false}
        style={styles.image}
      />
    ),
    [label, uri],
  );
  const { scale, x, y } = viewport;
  const size = rotationDegrees % 180 === 0 ? { width: '100%', height } : { width: height, height: width };
  const transform = [{ translateX: x }, { translateY: y }, { scale }, { rotate: `${rotationDegrees}deg` }];

  const renderControl = (icon, action, onPress, isDisabled) => (
    <IconButton
      icon={icon}
      label={`${action}: ${label}`}
      color={isDisabled ? colors.divider : colors.primary}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );

  return (
    <View style={[styles.card, style]}>
      <View
        style={[styles.frame, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={[size, { transform }]}>{image}</View>
        {/* Until the image is zoomed, a drag or the wheel scrolls the page. */}
        {scale > 1 && <PanZoomSurface onPan={handlePan} onZoom={handleZoom} />}
      </View>
      <View style={styles.controls}>
        {renderControl(
          'magnify-minus-outline',
          'Zoom out',
          () => handleZoom({ factor: 1 / ZOOM_STEP }),
          scale === 1,
        )}
        {renderControl(
          'magnify-plus-outline',
          'Zoom in',
          () => handleZoom({ factor: ZOOM_STEP }),
          scale === MAX_SCALE,
        )}
        {renderControl('rotate-right', 'Rotate', () => setRotationDegrees((rotationDegrees + 90) % 360))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shadow, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralContainer,
  },
  image: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'center' },
});

export default ZoomableImage;
