// The stored form of an ended walk: about 10 bytes a point, so that it fits on the session document.
import polyline from '@mapbox/polyline';
import { buildRoute } from './routeModel.js';

const SUMMARY_FORMAT_VERSION = 1;
const COORDINATE_DECIMALS = 6;

/** Returns the fields that `endWalk` stores on the session. `points` and `events` are in seq order. */
export function summarizeRoute({ points, events, startedAt }) {
  const summary = {
    version: SUMMARY_FORMAT_VERSION,
    encodedPositions: polyline.encode(
      points.map(({ lat, lng }) => [lat, lng]),
      COORDINATE_DECIMALS,
    ),
    encodedTimesAndAccuracies: polyline.encode(
      points.map(({ recordedAt, accuracyM }) => [recordedAt - startedAt, accuracyM]),
      0,
    ),
    events: events.map(({ type, lat, lng, recordedAt }) => ({ type, lat, lng, recordedAt })),
  };
  return { distanceM: buildRoute(points).distanceM, summary };
}

/** Returns `{ route, events }` from an ended session, without reading its points. */
export function decodeSummary({ summary, startedAt }) {
  const timesAndAccuracies = polyline.decode(summary.encodedTimesAndAccuracies, 0);
  const points = polyline.decode(summary.encodedPositions, COORDINATE_DECIMALS).map(([lat, lng], seq) => {
    const [offsetMs, accuracyM] = timesAndAccuracies[seq];
    return { seq, lat, lng, accuracyM, recordedAt: new Date(startedAt.getTime() + offsetMs) };
  });
  return { route: buildRoute(points), events: summary.events };
}
