import { locateOnRoute } from './locateOnRoute.js';
import { createChunk } from './routeChunk.js';

/**
 * Returns the `chunks` of `route` until `timeMs`, and the `position` then. As the time advances between two
 * points, only the last chunk changes: the head, from the last vertex passed to the position.
 */
export function clipRoute(route, timeMs) {
  const location = locateOnRoute(route, timeMs);
  if (!location) return { chunks: [], position: null };
  const { chunkIndex, vertexIndex, position } = location;
  const vertices = route.chunks[chunkIndex].vertices.slice(0, vertexIndex + 1);
  const lastVertex = vertices.at(-1);
  const head = createChunk(
    'head',
    position.timeMs > lastVertex.timeMs ? [lastVertex, position] : [lastVertex],
  );
  return {
    chunks: [...route.chunks.slice(0, chunkIndex), createChunk(chunkIndex, vertices), head],
    position,
  };
}
