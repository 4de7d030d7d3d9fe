import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import { memo } from 'react';
import { ACCURACY_OPACITY } from '../../components/walk/map/mapStyle.js';
import { getMetersPerPixel, ZOOM_RANGE } from '../../utils/mapCamera.js';
import { getCoordinate } from './geoJson.js';

/** A circle's radius is in pixels, so it doubles with each zoom level to keep its size on the ground. */
function MapboxAccuracyCircle({ position, color }) {
  const radiusStops = [ZOOM_RANGE.min, ZOOM_RANGE.max].flatMap((zoom) => [
    zoom,
    position.accuracyM / getMetersPerPixel(position.lat, zoom),
  ]);
  return (
    <ShapeSource id="walk-accuracy" shape={{ type: 'Point', coordinates: getCoordinate(position) }}>
      <CircleLayer
        id="walk-accuracy-circle"
        style={{
          circleRadius: ['interpolate', ['exponential', 2], ['zoom'], ...radiusStops],
          circleColor: color,
          circleOpacity: ACCURACY_OPACITY.fill,
          circleStrokeColor: color,
          circleStrokeOpacity: ACCURACY_OPACITY.stroke,
          circleStrokeWidth: 1,
        }}
      />
    </ShapeSource>
  );
}

export default memo(MapboxAccuracyCircle);
