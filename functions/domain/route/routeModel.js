import { getDistanceM, wrapLongitude } from '../geo.js';
import { createChunk, mergeBounds } from './routeChunk.js';

/** A point is due every 5 s, also while standing still. A longer interval than this is a gap. */
export const MAX_POINT_INTERVAL_MS = 30_000;
/** The signal counts as lost when no point has reached the server for longer than this. */
export const SIGNAL_TIMEOUT_MS = 60_000;
/** A full chunk never changes, so a renderer redraws at most this many points for a new one. */
export const CHUNK_POINT_COUNT = 180;
const MIN_MOVING_SPEED_MPS = 0.3;

/**
 * @typedef {object} Route An immutable snapshot.
 * @property {import('./routeChunk.js').RouteChunk[]} chunks
 * @property {import('./routeChunk.js').Bounds | null} bounds
 * @property {{ startMs: number, endMs: number }[]} gaps
 * @property {number} distanceM The haversine sum of the points in seq order.
 * @property {number} movingTimeMs
 * @property {import('./routeChunk.js').Vertex | null} firstVertex
 * @property {import('./routeChunk.js').Vertex | null} lastVertex
 * @property {object | null} lastPoint The last point, as it was added.
 * @property {Date | null} firstReceivedAt When the server received the first point.
 * @property {Date | null} lastReceivedAt When the server last received a point.
 * @property {{ startMs: number, endMs: number } | null} lastOutage The latest loss of signal between points.
 */
const EMPTY_ROUTE = {
  chunks: [],
  bounds: null,
  gaps: [],
  distanceM: 0,
  movingTimeMs: 0,
  firstVertex: null,
  lastVertex: null,
  lastPoint: null,
  firstReceivedAt: null,
  lastReceivedAt: null,
  lastOutage: null,
};

export const hasGapBetween = (from, to) => to.recordedAt - from.recordedAt > MAX_POINT_INTERVAL_MS;

function appendPoint(route, point) {
  const { lat, lng, accuracyM, recordedAt } = point;
  const { lastPoint, lastVertex } = route;
  const vertex = { lat, lng, accuracyM, timeMs: recordedAt.getTime(), distanceM: 0, isAfterGap: false };
  if (!lastPoint) return { ...route, firstVertex: vertex, lastVertex: vertex, lastPoint: point };

  const stepM = getDistanceM(lastPoint, point);
  const intervalMs = Math.max(0, recordedAt - lastPoint.recordedAt);
  const isMoving = stepM >= (MIN_MOVING_SPEED_MPS * intervalMs) / 1000;
  // The points of a stored summary may be downsampled, so they state it themselves.
  const isAfterGap = point.isAfterGap ?? hasGapBetween(lastPoint, point);
  const distanceM = route.distanceM + stepM;
  return {
    ...route,
    distanceM,
    movingTimeMs: route.movingTimeMs + (isMoving ? intervalMs : 0),
    gaps: isAfterGap
      ? [...route.gaps, { startMs: vertex.timeMs - intervalMs, endMs: vertex.timeMs }]
      : route.gaps,
    lastPoint: point,
    lastVertex: {
      ...vertex,
      lng: lastVertex.lng + wrapLongitude(lng - lastVertex.lng),
      timeMs: Math.max(vertex.timeMs, lastVertex.timeMs + 1),
      distanceM,
      isAfterGap,
    },
  };
}

function recordReceipt(route, receivedAt) {
  const previous = route.lastReceivedAt ?? receivedAt;
  const isAfterOutage = receivedAt - previous > SIGNAL_TIMEOUT_MS;
  const lastOutage = isAfterOutage
    ? { startMs: previous.getTime(), endMs: receivedAt.getTime() }
    : route.lastOutage;
  return {
    ...route,
    firstReceivedAt: route.firstReceivedAt ?? receivedAt,
    lastReceivedAt: receivedAt,
    lastOutage,
  };
}

function appendVertices(route, newVertices) {
  const chunks = [...route.chunks];
  const isLastChunkFull = chunks.at(-1)?.vertices.length > CHUNK_POINT_COUNT;
  const leadingVertices = isLastChunkFull ? chunks.at(-1).vertices.slice(-1) : (chunks.pop()?.vertices ?? []);
  const vertices = leadingVertices.concat(newVertices);
  let { bounds } = route;
  for (let index = 0; index === 0 || index < vertices.length - 1; index += CHUNK_POINT_COUNT) {
    const chunk = createChunk(chunks.length, vertices.slice(index, index + CHUNK_POINT_COUNT + 1));
    chunks.push(chunk);
    bounds = mergeBounds(bounds ?? chunk.bounds, chunk.bounds);
  }
  return { ...route, chunks, bounds };
}

export function createRouteModel() {
  let route = EMPTY_ROUTE;
  return {
    /**
     * Adds `{ seq, lat, lng, accuracyM, recordedAt, receivedAt? }` points, given in seq order. A repeated seq
     * is ignored, except that a retried upload of the last point renews `lastReceivedAt`.
     */
    addPoints(points) {
      const newVertices = [];
      for (const point of points) {
        const lastSeq = route.lastPoint?.seq ?? -1;
        if (point.seq >= lastSeq && point.receivedAt) route = recordReceipt(route, point.receivedAt);
        if (point.seq <= lastSeq) continue;
        route = appendPoint(route, point);
        newVertices.push(route.lastVertex);
      }
      if (newVertices.length > 0) route = appendVertices(route, newVertices);
    },
    /** @returns {Route} */
    getSnapshot: () => route,
  };
}

/** Returns the Route of a complete list of points. */
export function buildRoute(points) {
  const model = createRouteModel();
  model.addPoints(points);
  return model.getSnapshot();
}
