import { createSamplePoints } from '../../dev/seed/sampleRoute.js';
import { getDistanceM } from '../../functions/domain/geo.js';
import { buildRoute } from '../../functions/domain/route/routeModel.js';
import { decodeSummary, summarizeRoute } from '../../functions/domain/route/summarizeRoute.js';
import { createWalkReport, getExpectedEnd } from '../../functions/domain/route/walkReport.js';
import {
  createEvent,
  createPoints,
  getDate,
  getTimeMs,
  listSamples,
  STARTED_AT,
} from '../support/routePoints.js';

const MAX_DOCUMENT_BYTES = 1_048_576;

function createSession(points, events = []) {
  return { startedAt: STARTED_AT, ...summarizeRoute({ points, events, startedAt: STARTED_AT }) };
}

function createReport({ samples, events = [], endSeconds }) {
  const session = createSession(createPoints(samples), events);
  return createWalkReport({ ...decodeSummary(session), startedAt: STARTED_AT, endedAt: getDate(endSeconds) });
}

test.each([0, 1])('a summary of %i points has no distance', (pointCount) => {
  const session = createSession(createSamplePoints(pointCount, { startedAt: STARTED_AT }));
  expect(session.distanceM).toBe(0);
  expect(decodeSummary(session).route.chunks).toHaveLength(pointCount);
});

test('a decoded summary has the positions and gaps of the live route, across the 180th meridian', () => {
  const allPoints = createSamplePoints(300, { startedAt: STARTED_AT, origin: { lat: -16.8, lng: 179.9986 } });
  const points = allPoints.filter(({ seq }) => seq < 100 || seq > 120);
  const liveRoute = buildRoute(points);
  const session = createSession(points);
  const { route } = decodeSummary(session);
  const [vertices, liveVertices] = [route, liveRoute].map(({ chunks }) =>
    chunks.flatMap((chunk) => chunk.vertices),
  );

  expect(session.distanceM).toBe(liveRoute.distanceM);
  expect(route.gaps).toEqual([{ startMs: getTimeMs(495), endMs: getTimeMs(605) }]);
  expect(
    Math.max(...liveVertices.map((vertex, index) => getDistanceM(vertex, vertices[index]))),
  ).toBeLessThan(0.1);
  expect(route.bounds.east - route.bounds.west).toBeLessThan(0.01);
});

test('a 12 h walk with a point every 2.5 s and 500 marks fills less than a third of a document', () => {
  const points = createSamplePoints(17_280, { startedAt: STARTED_AT }).map((point) => ({
    ...point,
    recordedAt: getDate(point.seq * 2.5),
  }));
  const session = createSession(
    points,
    points.slice(0, 500).map((point) => ({ ...point, type: 'water' })),
  );
  expect(Buffer.byteLength(JSON.stringify(session))).toBeLessThan(MAX_DOCUMENT_BYTES / 3);
  expect(decodeSummary(session).route.lastPoint.recordedAt).toEqual(points.at(-1).recordedAt);
});

test('a walk left running for 10 days fits, with its exact distance and only its real gap', () => {
  const points = createSamplePoints(172_800, { startedAt: STARTED_AT }).filter(
    ({ seq }) => seq < 102 || seq > 120,
  );
  const liveRoute = buildRoute(points);
  const session = createSession(points);
  expect(Buffer.byteLength(JSON.stringify(session))).toBeLessThan(MAX_DOCUMENT_BYTES / 2);
  expect(session.distanceM).toBe(liveRoute.distanceM);
  const { gaps, lastPoint } = decodeSummary(session).route;
  expect(gaps).toEqual([{ startMs: getTimeMs(505), endMs: getTimeMs(605) }]);
  expect(lastPoint.recordedAt).toEqual(points.at(-1).recordedAt);
});

test.each([
  ['a late upload', listSamples(10, 600, { receivedSeconds: 900 }), 600, 100],
  ['a gap of 60 s', [...listSamples(0, 300), ...listSamples(360, 600)], 600, 90],
  ['a late first point and an early last one', listSamples(120, 480), 600, 60],
  ['a short gap in a long walk', [...listSamples(0, 5000), ...listSamples(5035, 10_000)], 10_000, 99],
  ['no point', [], 600, 0],
  ['no point and no duration', [], 0, 0],
  ['points dated after the end', [...listSamples(0, 600), ...listSamples(900, 950)], 600, 100],
])('coverage with %s', (_, samples, endSeconds, expectedPercent) => {
  expect(createReport({ samples, endSeconds }).coveragePercent).toBe(expectedPercent);
});

test('the timeline orders marks and gaps, and gives a gap only its own cause', () => {
  const { timeline } = createReport({
    samples: [...listSamples(0, 100), ...listSamples(200, 300), ...listSamples(400, 500)],
    events: [
      createEvent('pee', 50),
      createEvent('location_off', 110),
      createEvent('poo', 250),
      createEvent('water', 510),
    ],
    endSeconds: 500,
  });
  expect(timeline).toEqual([
    { type: 'start', timeMs: getTimeMs(0) },
    { type: 'pee', timeMs: getTimeMs(50) },
    { type: 'gap', timeMs: getTimeMs(100), durationMs: 100_000, cause: 'location_off' },
    { type: 'poo', timeMs: getTimeMs(250) },
    { type: 'gap', timeMs: getTimeMs(300), durationMs: 100_000, cause: null },
    { type: 'water', timeMs: getTimeMs(500) },
    { type: 'end', timeMs: getTimeMs(500) },
  ]);
});

test('a walk that starts late is expected to end as much later', () => {
  expect(getExpectedEnd({ start: getDate(0), end: getDate(1800) }, { startedAt: getDate(420) })).toEqual(
    getDate(2220),
  );
});
