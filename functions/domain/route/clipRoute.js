import { locateOnRoute } from './locateOnRoute.js';
import { createChunk } from './routeChunk.js';

/**
 * Returns `route` until `timeMs`: its `chunks` up to the last vertex passed, the `position`, and `headChunk`,
 * which joins the two. Returns null for a route without points.
 */
export function clipRoute(route, timeMs) {
  const location = locateOnRoute(route, timeMs);
  if (!location) return null;
  const { chunkIndex, vertexIndex, position } = location;
  const vertices = route.chunks[chunkIndex].vertices.slice(0, vertexIndex + 1);
  const lastVertex = vertices.at(-1);
  const headChunk = createChunk(
    'head',
    position.timeMs > lastVertex.timeMs ? [lastVertex, position] : [lastVertex],
  );
  return {
    chunks: [...route.chunks.slice(0, chunkIndex), createChunk(chunkIndex, vertices)],
    headChunk,
    position,
  };
}
