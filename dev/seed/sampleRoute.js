import { convertToRadians, METERS_PER_DEGREE, wrapLongitude } from '../../functions/domain/geo.js';

export const POINT_INTERVAL_MS = 5000;
const DEFAULT_ORIGIN = { lat: 45.5212, lng: -122.6301 };
const LOOP_STEP_COUNT = 330;
// Of every 60 points, the last 7 are spent standing still.
const CYCLE_POINT_COUNT = 60;
const MOVING_POINT_COUNT = 53;

// Meters east and north of the origin: a few blocks, a winding park path, and back another way.
const PARK_PATH = Array.from({ length: 41 }, (_, index) => {
  const angle = convertToRadians(190 - index * 7);
  const radius = 130 + 16 * Math.sin(index / 2.2);
  return [330 + radius * 1.15 * Math.cos(angle), 250 + radius * 0.8 * Math.sin(angle)];
});
// prettier-ignore
const LOOP = [[0, 0], [0, 115], [85, 115], [85, 230], ...PARK_PATH, [330, 60], [250, 60], [250, -45], [110, -45], [110, 0], [0, 0]];
const LEG_LENGTHS_M = LOOP.slice(1).map(([east, north], index) =>
  Math.hypot(east - LOOP[index][0], north - LOOP[index][1]),
);
const LOOP_LENGTH_M = LEG_LENGTHS_M.reduce((sum, lengthM) => sum + lengthM);

function getLoopOffset(distanceM) {
  let remainingM = distanceM % LOOP_LENGTH_M;
  let legIndex = 0;
  while (remainingM > LEG_LENGTHS_M[legIndex]) remainingM -= LEG_LENGTHS_M[legIndex++];
  const fraction = remainingM / LEG_LENGTHS_M[legIndex];
  return LOOP[legIndex].map((value, axis) => value + (LOOP[legIndex + 1][axis] - value) * fraction);
}

const offsetPosition = ({ lat, lng }, [eastM, northM]) => ({
  lat: lat + northM / METERS_PER_DEGREE,
  lng: wrapLongitude(lng + eastM / (METERS_PER_DEGREE * Math.cos(convertToRadians(lat)))),
});

/** Returns the `{ lat, lng }` position `distanceM` along a loop that starts and ends at `origin`. */
export const getLoopPosition = (distanceM, origin = DEFAULT_ORIGIN) =>
  offsetPosition(origin, getLoopOffset(distanceM));

/** Returns point `seq` of a walk around a loop that takes about half an hour. */
export function createSamplePoint(seq, { startedAt, origin = DEFAULT_ORIGIN }) {
  const stepCount =
    Math.floor(seq / CYCLE_POINT_COUNT) * MOVING_POINT_COUNT +
    Math.min(seq % CYCLE_POINT_COUNT, MOVING_POINT_COUNT);
  const position = getLoopPosition((stepCount * LOOP_LENGTH_M) / LOOP_STEP_COUNT, origin);
  return {
    seq,
    ...offsetPosition(position, [0.7 * Math.sin(stepCount / 2.3), 0.7 * Math.sin(stepCount / 1.7)]),
    accuracyM: Math.round(11 + 4 * Math.sin(seq / 9)),
    recordedAt: new Date(startedAt.getTime() + seq * POINT_INTERVAL_MS),
  };
}

export const createSamplePoints = (pointCount, options) =>
  Array.from({ length: pointCount }, (_, seq) => createSamplePoint(seq, options));
