/**
 * @typedef {object} Vertex
 * @property {number} lat
 * @property {number} lng Continuous along the route, so it leaves [-180, 180] across the 180th meridian.
 * @property {number} accuracyM
 * @property {number} timeMs Strictly increasing along the route.
 * @property {number} distanceM From the start of the route.
 * @property {boolean} isAfterGap Whether nothing was recorded between the previous vertex and this one.
 *
 * @typedef {{ south: number, west: number, north: number, east: number }} Bounds
 *
 * @typedef {object} RouteChunk The unit of drawing. It begins with the last vertex of the previous chunk.
 * @property {number | string} id
 * @property {Vertex[]} vertices
 * @property {Vertex[][]} segments Recorded lines, each of two vertices or more.
 * @property {Vertex[][]} gaps Unrecorded lines, each of two vertices.
 * @property {Bounds} bounds
 */

export const mergeBounds = (left, right) => ({
  south: Math.min(left.south, right.south),
  west: Math.min(left.west, right.west),
  north: Math.max(left.north, right.north),
  east: Math.max(left.east, right.east),
});

const getVertexBounds = ({ lat, lng }) => ({ south: lat, west: lng, north: lat, east: lng });

/** @returns {RouteChunk} */
export function createChunk(id, vertices) {
  const lines = [[vertices[0]]];
  const gaps = [];
  for (let index = 1; index < vertices.length; index++) {
    if (vertices[index].isAfterGap) {
      gaps.push([vertices[index - 1], vertices[index]]);
      lines.push([]);
    }
    lines.at(-1).push(vertices[index]);
  }
  const segments = lines.filter((line) => line.length > 1);
  return { id, vertices, segments, gaps, bounds: vertices.map(getVertexBounds).reduce(mergeBounds) };
}

/** Whether two chunks draw the same line. A route only grows, so their ends decide. */
export const isSameChunk = (left, right) =>
  left.vertices[0] === right.vertices[0] && left.vertices.at(-1) === right.vertices.at(-1);
