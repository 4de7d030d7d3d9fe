import { memo } from 'react';
import { Path } from 'react-native-svg';
import { isSameChunk } from '../../../../functions/domain/route/routeChunk.js';
import { getWorldSize, projectPosition } from '../../../utils/mapCamera.js';

/** Paths are in pixels from the route's origin at this zoom, so a camera change only alters a transform. */
export const PATH_ZOOM = 17;

/** Draws `chunk[lineKind]`, its segments or its gaps, with the stroke of the enclosing group. */
function SvgChunkPath({ chunk, lineKind, origin, testID }) {
  if (chunk[lineKind].length === 0) return null;
  const offset = projectPosition(origin);
  const worldSize = getWorldSize(PATH_ZOOM);

  function formatVertex(vertex) {
    const { x, y } = projectPosition(vertex);
    return `${((x - offset.x) * worldSize).toFixed(2)} ${((y - offset.y) * worldSize).toFixed(2)}`;
  }

  return (
    <Path
      testID={testID}
      d={chunk[lineKind].map((line) => `M${line.map(formatVertex).join('L')}`).join('')}
    />
  );
}

export default memo(SvgChunkPath, (previous, next) => isSameChunk(previous.chunk, next.chunk));
