const INTERPOLATED_FIELDS = ['lat', 'lng', 'accuracyM', 'timeMs', 'distanceM'];

const findLastStartedIndex = (items, hasStarted) => Math.max(0, items.findLastIndex(hasStarted));

/**
 * Returns where the walk was at `timeMs`, which is clamped to the route: `position`, an interpolated Vertex,
 * and the indexes of the last vertex passed. Returns null for a route without points.
 */
export function locateOnRoute({ chunks }, timeMs) {
  if (chunks.length === 0) return null;
  const chunkIndex = findLastStartedIndex(chunks, (chunk) => chunk.vertices[0].timeMs <= timeMs);
  const { vertices } = chunks[chunkIndex];
  const vertexIndex = findLastStartedIndex(vertices, (vertex) => vertex.timeMs <= timeMs);
  const [from, to] = vertices.slice(vertexIndex, vertexIndex + 2);
  if (!to || timeMs <= from.timeMs)
    return { chunkIndex, vertexIndex, position: { ...from, isAfterGap: false } };

  const fraction = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  const position = { isAfterGap: to.isAfterGap };
  for (const field of INTERPOLATED_FIELDS)
    position[field] = from[field] + (to[field] - from[field]) * fraction;
  return { chunkIndex, vertexIndex, position };
}
