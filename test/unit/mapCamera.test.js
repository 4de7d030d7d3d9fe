import { getDistanceM } from '../../functions/domain/geo.js';
import { formatDistance, getRoundDistance } from '../../src/utils/distanceFormat.js';
import {
  fitCamera,
  getMetersPerPixel,
  getScreenPoint,
  panCamera,
  projectPosition,
  ZOOM_RANGE,
  zoomCamera,
} from '../../src/utils/mapCamera.js';

const VIEWPORT = { width: 900, height: 600, insets: { top: 60, right: 0, bottom: 20, left: 400 } };
const OSLO = { lat: 59.91, lng: 10.75 };
const CAMERA = { ...projectPosition(OSLO), zoom: 16 };

test.each([
  ['north', { ...OSLO, lat: 59.911 }],
  ['east', { ...OSLO, lng: 10.752 }],
])('a step %s is drawn at the stated scale', (_, position) => {
  const [from, to] = [OSLO, position].map((end) => getScreenPoint(end, CAMERA, VIEWPORT));
  const drawnDistanceM = Math.hypot(to.x - from.x, to.y - from.y) * getMetersPerPixel(OSLO.lat, CAMERA.zoom);
  expect(drawnDistanceM).toBeCloseTo(getDistanceM(OSLO, position), 1);
  expect(to.x >= from.x && to.y <= from.y).toBe(true);
});

test.each([
  ['one point', { south: 45, north: 45, west: 7, east: 7 }],
  ['a line along a meridian', { south: 45, north: 45.02, west: 7, east: 7 }],
  ['a route across the 180th meridian', { south: -16.8, north: -16.799, west: 179.99, east: 180.01 }],
])('fitCamera shows %s inside the insets', (_, bounds) => {
  const camera = fitCamera(bounds, VIEWPORT);
  const topLeft = getScreenPoint({ lat: bounds.north, lng: bounds.west }, camera, VIEWPORT);
  const bottomRight = getScreenPoint({ lat: bounds.south, lng: bounds.east }, camera, VIEWPORT);
  expect(Math.min(topLeft.x - 400, topLeft.y - 60, 900 - bottomRight.x, 580 - bottomRight.y)).toBeGreaterThan(
    20,
  );
  expect(camera.zoom).toBeGreaterThan(13);
});

test.each([2, 0.5, 1e9])('zooming by %d keeps the position under the pointer', (factor) => {
  const position = { lat: 59.9105, lng: 10.751 };
  const focus = getScreenPoint(position, CAMERA, VIEWPORT);
  const camera = zoomCamera(CAMERA, { factor, focus }, VIEWPORT);
  expect(camera.zoom).toBe(Math.min(ZOOM_RANGE.max, CAMERA.zoom + Math.log2(factor)));
  expect(getScreenPoint(position, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(focus.x),
    y: expect.closeTo(focus.y),
  });
});

test('panning moves the map with the pointer', () => {
  const point = getScreenPoint(OSLO, panCamera(CAMERA, { x: 30, y: -20 }), VIEWPORT);
  expect(point).toEqual({ x: expect.closeTo(680), y: expect.closeTo(300) });
});

test.each([
  [3.9, 'de-DE', '2 m'],
  [999, 'de-DE', '500 m'],
  [1000, 'de-DE', '1 km'],
  [100, 'en-US', '200 ft'],
  [4000, 'en-GB', '2 mi'],
])('a scale bar of at most %d m in %s reads %s', (maxDistanceM, locale, expectedLabel) => {
  expect(getRoundDistance(maxDistanceM, locale).label).toBe(expectedLabel);
});

test.each([
  [200, 'en-NZ', '200 m'],
  [999.6, 'en-NZ', '1.00 km'],
  [1250, 'de-DE', '1,25 km'],
  [100, 'en-US', '328 ft'],
  [1609.344, 'es-US', '1.00 mi'],
])('%d m in %s reads %s', (distanceM, locale, expectedText) => {
  expect(formatDistance(distanceM, locale)).toBe(expectedText);
});
