import { Path } from 'react-native-svg';
import { mapColors } from '../../../styles/theme.js';

const SUBDIVISION_COUNT = 4;

function createGridPath({ width, height }, origin, step) {
  let path = '';
  for (let x = origin.x % step; x < width; x += step) path += `M${x.toFixed(1)} 0V${height}`;
  for (let y = origin.y % step; y < height; y += step) path += `M0 ${y.toFixed(1)}H${width}`;
  return path;
}

/** Grid lines through the pixel `origin`, `cellSize` pixels apart. */
function MapGrid({ viewport, origin, cellSize }) {
  return (
    <>
      <Path d={createGridPath(viewport, origin, cellSize / SUBDIVISION_COUNT)} stroke={mapColors.minorGrid} />
      <Path d={createGridPath(viewport, origin, cellSize)} stroke={mapColors.majorGrid} />
    </>
  );
}

export default MapGrid;
