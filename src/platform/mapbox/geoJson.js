import { wrapLongitude } from '../../../functions/domain/geo.js';

const COORDINATE_FACTOR = 1e6;

const roundCoordinate = (degrees) => Math.round(degrees * COORDINATE_FACTOR) / COORDINATE_FACTOR;

// Longitudes stay continuous, past ±180 too, which is how Mapbox draws a line across that meridian.
const createLineFeature = (vertices, isGap) => ({
  type: 'Feature',
  properties: { isGap },
  geometry: {
    type: 'LineString',
    coordinates: vertices.map(({ lat, lng }) => [lng, lat].map(roundCoordinate)),
  },
});

/** Returns the GeoJSON of one route chunk. */
export const createChunkShape = ({ segments, gaps }) => ({
  type: 'FeatureCollection',
  features: [
    ...segments.map((line) => createLineFeature(line, false)),
    ...gaps.map((line) => createLineFeature(line, true)),
  ],
});

export const getCoordinate = ({ lat, lng }) => [wrapLongitude(lng), lat];
