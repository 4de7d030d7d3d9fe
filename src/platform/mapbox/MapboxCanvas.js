import { Camera, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { StyleSheet } from 'react-native';
import { MOVE_DURATION_MS } from '../../components/walk/map/mapStyle.js';
import { spacing } from '../../styles/theme.js';
import { projectPosition, unprojectPosition, ZOOM_RANGE } from '../../utils/mapCamera.js';
import { getCoordinate } from './geoJson.js';
import MapboxAccuracyCircle from './MapboxAccuracyCircle.js';
import MapboxChunk from './MapboxChunk.js';

const LOGO_WIDTH = 92;

const createCameraStop = (camera, { top, right, bottom, left }) => ({
  centerCoordinate: getCoordinate(unprojectPosition(camera)),
  zoomLevel: camera.zoom,
  padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
});

/**
 * Draws a RouteMapFrame's scene on Mapbox streets. It mounts neither UserLocation nor LocationPuck, which
 * would read this phone's location outside a walk.
 */
function MapboxCanvas({
  scene,
  camera,
  viewport: { insets },
  positionColor,
  isManual,
  renderMarker,
  onCameraMove,
  onStyleLoad,
  onLoadError,
}) {
  const cameraStop = createCameraStop(camera, insets);
  // Mapbox's terms require its logo and attribution, so they stay clear of the card.
  const logoPosition = { left: insets.left + spacing.small, bottom: insets.bottom + spacing.small };

  function handleCameraChange({
    gestures,
    properties: {
      center: [lng, lat],
      zoom,
    },
  }) {
    if (gestures.isGestureActive) onCameraMove(() => ({ ...projectPosition({ lat, lng }), zoom }));
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Outdoors}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={logoPosition}
      attributionPosition={{ ...logoPosition, left: logoPosition.left + LOGO_WIDTH }}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingStyle={onStyleLoad}
      onMapLoadingError={onLoadError}
    >
      <Camera
        defaultSettings={cameraStop}
        minZoomLevel={ZOOM_RANGE.min}
        maxZoomLevel={ZOOM_RANGE.max}
        {...(!isManual && { ...cameraStop, animationMode: 'easeTo', animationDuration: MOVE_DURATION_MS })}
      />
      {scene.backdropChunks?.map((chunk) => (
        <MapboxChunk key={chunk.id} chunk={chunk} variant="backdrop" />
      ))}
      {scene.position && <MapboxAccuracyCircle position={scene.position} color={positionColor} />}
      {[...scene.chunks, scene.headChunk].map((chunk) => (
        <MapboxChunk key={chunk.id} chunk={chunk} variant="route" />
      ))}
      {scene.markers.map((marker) => (
        <MarkerView
          key={marker.id}
          coordinate={getCoordinate(marker)}
          allowOverlap
          isSelected={marker.id === 'latest'}
          pointerEvents="none"
        >
          {renderMarker(marker)}
        </MarkerView>
      ))}
    </MapView>
  );
}

export default MapboxCanvas;
