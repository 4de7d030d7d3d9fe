// The stored form of an ended walk: about 10 bytes a point, so that it fits on the session document.
import polyline from '@mapbox/polyline';
import { buildRoute, hasGapBetween } from './routeModel.js';

const SUMMARY_FORMAT_VERSION = 1;
const COORDINATE_DECIMALS = 6;
const MAX_STORED_POINT_COUNT = 40_000;

// A walk that was left running for days must still fit. Its last point and the ends of its gaps are kept.
function downsamplePoints(points) {
  const stride = Math.ceil(points.length / MAX_STORED_POINT_COUNT);
  const flaggedPoints = points.map((point, index) => ({
    ...point,
    isAfterGap: index > 0 && hasGapBetween(points[index - 1], point),
  }));
  return flaggedPoints.filter(
    ({ isAfterGap }, index) =>
      index % stride === 0 || isAfterGap || (flaggedPoints[index + 1]?.isAfterGap ?? true),
  );
}

/** Returns the fields that `endWalk` stores on the session. `points` and `events` are in seq order. */
export function summarizeRoute({ points, events, startedAt }) {
  const storedPoints = downsamplePoints(points);
  const summary = {
    version: SUMMARY_FORMAT_VERSION,
    encodedPositions: polyline.encode(
      storedPoints.map(({ lat, lng }) => [lat, lng]),
      COORDINATE_DECIMALS,
    ),
    encodedTimesAndAccuracies: polyline.encode(
      storedPoints.map(({ recordedAt, accuracyM }) => [recordedAt - startedAt, accuracyM]),
      0,
    ),
    gapEndIndexes: storedPoints.flatMap(({ isAfterGap }, index) => (isAfterGap ? index : [])),
    events: events.map(({ type, lat, lng, recordedAt }) => ({ type, lat, lng, recordedAt })),
  };
  return { distanceM: buildRoute(points).distanceM, summary };
}

/** Returns `{ route, events }` from an ended session, without reading its points. */
export function decodeSummary({ summary, startedAt }) {
  const timesAndAccuracies = polyline.decode(summary.encodedTimesAndAccuracies, 0);
  const gapEndIndexes = new Set(summary.gapEndIndexes);
  const points = polyline.decode(summary.encodedPositions, COORDINATE_DECIMALS).map(([lat, lng], seq) => {
    const [offsetMs, accuracyM] = timesAndAccuracies[seq];
    const recordedAt = new Date(startedAt.getTime() + offsetMs);
    return { seq, lat, lng, accuracyM, recordedAt, isAfterGap: gapEndIndexes.has(seq) };
  });
  return { route: buildRoute(points), events: summary.events };
}
