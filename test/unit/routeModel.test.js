import fc from 'fast-check';
import { createSamplePoints } from '../../dev/seed/sampleRoute.js';
import { getDistanceM } from '../../functions/domain/geo.js';
import { locateOnRoute } from '../../functions/domain/route/locateOnRoute.js';
import { buildRoute, CHUNK_POINT_COUNT, createRouteModel } from '../../functions/domain/route/routeModel.js';
import { createPoints, getTimeMs, listSamples, STARTED_AT } from '../support/routePoints.js';

test('a route without points has no chunk, bounds or position', () => {
  const route = buildRoute([]);
  expect(route).toMatchObject({ chunks: [], bounds: null, distanceM: 0, lastPoint: null });
  expect(locateOnRoute(route, getTimeMs(0))).toBeNull();
});

test('a route with one point has a position and no line', () => {
  const route = buildRoute(createPoints([{ seconds: 0, northM: 0 }]));
  expect(route).toMatchObject({ chunks: [{ segments: [], gaps: [] }], distanceM: 0 });
  expect(locateOnRoute(route, Infinity).position).toMatchObject({ lat: 0, lng: 0 });
});

test('a route across the 180th meridian takes the short way, in both directions', () => {
  const points = createPoints([{ seconds: 0 }, { seconds: 5 }, { seconds: 10 }]);
  const route = buildRoute([179.9999, -179.9999, 179.9998].map((lng, index) => ({ ...points[index], lng })));
  expect(route.distanceM).toBeCloseTo(55.6, 1);
  expect(route.bounds.west).toBeCloseTo(179.9998, 6);
  expect(route.bounds.east).toBeCloseTo(180.0001, 6);
});

test('an interval without points is a gap, which still counts toward the distance', () => {
  const route = buildRoute(createPoints([0, 5, 35, 66, 71].map((seconds) => ({ seconds, northM: seconds }))));
  expect(route.gaps).toEqual([{ startMs: getTimeMs(35), endMs: getTimeMs(66) }]);
  expect(route.chunks[0].segments.map(({ length }) => length)).toEqual([3, 2]);
  expect(route.chunks[0].gaps).toHaveLength(1);
  expect(route.distanceM).toBeCloseTo(71);
});

test('points that were only uploaded late are an outage but not a gap', () => {
  const lateSamples = listSamples(5, 120, { receivedSeconds: 121 });
  const route = buildRoute(createPoints([{ seconds: 0 }, ...lateSamples]));
  expect(route.gaps).toEqual([]);
  expect(route.lastOutage).toEqual({ startMs: getTimeMs(0), endMs: getTimeMs(121) });
});

test('moving time leaves out the stops', () => {
  const route = buildRoute(
    createPoints([0, 6, 6, 6.5, 12].map((northM, index) => ({ seconds: index * 5, northM }))),
  );
  expect(route.movingTimeMs).toBe(10_000);
});

test('any batching of the points, with repeats, gives the same route and the haversine sum', () => {
  const points = createSamplePoints(2 * CHUNK_POINT_COUNT + 20, { startedAt: STARTED_AT });
  const expected = buildRoute(points);
  expect(expected.distanceM).toBe(
    points.slice(1).reduce((sum, point, index) => sum + getDistanceM(points[index], point), 0),
  );

  const boundaries = [1, CHUNK_POINT_COUNT, CHUNK_POINT_COUNT + 1, CHUNK_POINT_COUNT + 2];
  fc.assert(
    fc.property(fc.array(fc.nat(points.length)), (endIndexes) => {
      const model = createRouteModel();
      for (const endIndex of [...endIndexes, points.length]) model.addPoints(points.slice(0, endIndex));
      expect(model.getSnapshot()).toEqual(expected);
    }),
    { seed: 4, numRuns: 20, examples: [[boundaries]] },
  );
});

test('a new point replaces only the last chunk and leaves earlier snapshots unchanged', () => {
  const points = createSamplePoints(2 * CHUNK_POINT_COUNT + 10, { startedAt: STARTED_AT });
  const model = createRouteModel();
  model.addPoints(points.slice(0, -1));
  const previous = model.getSnapshot();
  model.addPoints(points.slice(-1));
  const { chunks } = model.getSnapshot();
  expect(chunks.map((chunk, index) => chunk === previous.chunks[index])).toEqual([true, true, false]);
  expect(chunks[1].vertices[0]).toBe(chunks[0].vertices.at(-1));
  expect(previous).toEqual(buildRoute(points.slice(0, -1)));
});

test('locateOnRoute interpolates between points and clamps to the ends', () => {
  const route = buildRoute(
    createPoints([
      { seconds: 10, northM: 0 },
      { seconds: 20, northM: 10 },
      { seconds: 80, northM: 70 },
    ]),
  );
  const getPosition = (seconds) => locateOnRoute(route, getTimeMs(seconds)).position;
  expect([0, 15, 50, 999].map((seconds) => Math.round(getPosition(seconds).distanceM))).toEqual([
    0, 5, 40, 70,
  ]);
  expect([15, 50].map((seconds) => getPosition(seconds).isAfterGap)).toEqual([false, true]);
});

test('a point dated before its predecessor is still the latest position', () => {
  const route = buildRoute(
    createPoints([
      { seconds: 100, northM: 0 },
      { seconds: 40, northM: 6 },
    ]),
  );
  expect(locateOnRoute(route, route.lastVertex.timeMs).position.distanceM).toBeCloseTo(6);
  expect(route).toMatchObject({ gaps: [], movingTimeMs: 0 });
});
