// Web Mercator, with Mapbox's zoom levels. A world position `{ x, y }` is in units of the equator's length.
// A camera `{ x, y, zoom }` shows its position at the center of the viewport's area inside `insets`.
import { convertToRadians, METERS_PER_DEGREE } from '../../functions/domain/geo.js';
import { clampValue } from './clampValue.js';
import { getRoundDistance } from './distanceFormat.js';

const TILE_SIZE = 512;
const MAX_LATITUDE = 85.051;
const MAX_FIT_ZOOM = 17.5;
const MAX_SCALE_BAR_WIDTH = 150;
export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
export const ZOOM_RANGE = { min: 2, max: 20 };

export const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

export function projectPosition({ lat, lng }) {
  const latitude = convertToRadians(clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: lng / 360, y: -Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export const unprojectPosition = ({ x, y }) => ({
  lat: Math.atan(Math.sinh(-2 * Math.PI * y)) / convertToRadians(1),
  lng: x * 360,
});

export const getMetersPerPixel = (lat, zoom) =>
  (360 * METERS_PER_DEGREE * Math.cos(convertToRadians(lat))) / getWorldSize(zoom);

/** Returns the `label` and pixel `width` of the scale bar. */
export function getMapScale(camera) {
  const metersPerPixel = getMetersPerPixel(unprojectPosition(camera).lat, camera.zoom);
  const { label, distanceM } = getRoundDistance(MAX_SCALE_BAR_WIDTH * metersPerPixel);
  return { label, width: distanceM / metersPerPixel };
}

export const getViewportCenter = ({ width, height, insets }) => ({
  x: (width + insets.left - insets.right) / 2,
  y: (height + insets.top - insets.bottom) / 2,
});

/** Returns the pixel of `viewport` at which `camera` shows the `{ lat, lng }` position. */
export function getScreenPoint(position, camera, viewport) {
  const { x, y } = projectPosition(position);
  const center = getViewportCenter(viewport);
  const worldSize = getWorldSize(camera.zoom);
  return { x: center.x + (x - camera.x) * worldSize, y: center.y + (y - camera.y) * worldSize };
}

// Keeps the markers at the route's edges in view; a pin extends above its position.
const getFitMargins = (width, height) => ({
  horizontal: 16 + width / 14,
  top: 36 + height / 14,
  bottom: 8 + height / 12,
});

export function fitCamera(bounds, { width, height, insets }, margins = getFitMargins(width, height)) {
  const topLeft = projectPosition({ lat: bounds.north, lng: bounds.west });
  const bottomRight = projectPosition({ lat: bounds.south, lng: bounds.east });
  const freeWidth = width - insets.left - insets.right - 2 * margins.horizontal;
  const freeHeight = height - insets.top - insets.bottom - margins.top - margins.bottom;
  const worldSize = Math.min(
    Math.max(freeWidth, width / 4, 1) / (bottomRight.x - topLeft.x),
    Math.max(freeHeight, height / 4, 1) / (bottomRight.y - topLeft.y),
  );
  const zoom = clampValue(Math.log2(worldSize / TILE_SIZE), ZOOM_RANGE.min, MAX_FIT_ZOOM);
  const marginOffset = (margins.top - margins.bottom) / 2 / getWorldSize(zoom);
  return { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 - marginOffset, zoom };
}

/** Moves the map by `offset` pixels. */
export function panCamera({ x, y, zoom }, offset) {
  const worldSize = getWorldSize(zoom);
  return { x: x - offset.x / worldSize, y: clampValue(y - offset.y / worldSize, -0.5, 0.5), zoom };
}

/** Magnifies the map by `factor`, keeping the position under the pixel `focus` in place. */
export function zoomCamera(camera, { factor, focus }, viewport) {
  const center = getViewportCenter(viewport);
  const zoom = clampValue(camera.zoom + Math.log2(factor), ZOOM_RANGE.min, ZOOM_RANGE.max);
  const focusedCamera = panCamera(camera, { x: center.x - focus.x, y: center.y - focus.y });
  return panCamera({ ...focusedCamera, zoom }, { x: focus.x - center.x, y: focus.y - center.y });
}
