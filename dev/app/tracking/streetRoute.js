import { convertToRadians, METERS_PER_DEGREE } from '../../../functions/domain/geo.js';

export const WALKING_SPEED_MPS = 1.4;
const ORIGIN = { lat: 45.5152, lng: -122.6284 };

// [east, north] in meters: along city blocks, around a park's pond and back by other streets.
// prettier-ignore
const WAYPOINTS = [
  [0, 0], [0, 45], [80, 45], [80, 125], [160, 125], [160, 205], [178, 228], [206, 246], [240, 252],
  [274, 244], [300, 222], [312, 190], [306, 158], [284, 136], [240, 125], [240, 45], [160, 45], [160, -35],
  [0, -35], [0, 0],
];

const SEGMENTS = WAYPOINTS.slice(1).map((end, index) => {
  const start = WAYPOINTS[index];
  return { start, end, lengthM: Math.hypot(end[0] - start[0], end[1] - start[1]) };
});
const LOOP_LENGTH_M = SEGMENTS.reduce((sum, { lengthM }) => sum + lengthM, 0);

/** Returns the `{ lat, lng }` that lies `walkedM` along the loop. */
export function getStreetPosition(walkedM) {
  let remainingM = walkedM % LOOP_LENGTH_M;
  let index = 0;
  while (index < SEGMENTS.length - 1 && remainingM > SEGMENTS[index].lengthM)
    remainingM -= SEGMENTS[index++].lengthM;
  const { start, end, lengthM } = SEGMENTS[index];
  const [eastM, northM] = start.map((value, axis) => value + ((end[axis] - value) * remainingM) / lengthM);
  return {
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE,
    lng: ORIGIN.lng + eastM / (METERS_PER_DEGREE * Math.cos(convertToRadians(ORIGIN.lat))),
  };
}
