import { G } from 'react-native-svg';
import { colors, mapColors } from '../../../styles/theme.js';
import { getScreenPoint } from '../../../utils/mapCamera.js';
import { BACKDROP_OPACITY, GAP_DASHES, LINE_WIDTHS } from './mapStyle.js';
import SvgChunkPath, { PATH_ZOOM } from './SvgChunkPath.js';

function isInView({ south, west, north, east }, camera, viewport) {
  const topLeft = getScreenPoint({ lat: north, lng: west }, camera, viewport);
  const bottomRight = getScreenPoint({ lat: south, lng: east }, camera, viewport);
  const overlap = Math.min(
    bottomRight.x,
    bottomRight.y,
    viewport.width - topLeft.x,
    viewport.height - topLeft.y,
  );
  return overlap > -LINE_WIDTHS.casing;
}

/** Draws the chunks that are in view. `origin` is the route's first vertex. */
function SvgRouteLines({ origin, chunks, backdropChunks = [], camera, viewport }) {
  const { x, y } = getScreenPoint(origin, camera, viewport);
  const scale = 2 ** (camera.zoom - PATH_ZOOM);
  const gapWidth = LINE_WIDTHS.gap / scale;

  const renderPaths = (sourceChunks, lineKind, testID) =>
    sourceChunks
      .filter(({ bounds }) => isInView(bounds, camera, viewport))
      .map((chunk) => (
        <SvgChunkPath key={chunk.id} chunk={chunk} lineKind={lineKind} origin={origin} testID={testID} />
      ));

  return (
    <G
      transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${scale})`}
      fill="none"
      stroke={mapColors.route}
      strokeWidth={LINE_WIDTHS.route / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <G strokeOpacity={BACKDROP_OPACITY} strokeLinecap="butt">
        {renderPaths(backdropChunks, 'segments')}
      </G>
      <G
        stroke={mapColors.stale}
        strokeWidth={gapWidth}
        strokeLinecap="butt"
        strokeDasharray={GAP_DASHES.map((length) => length * gapWidth)}
      >
        <G strokeOpacity={BACKDROP_OPACITY}>{renderPaths(backdropChunks, 'gaps')}</G>
        {renderPaths(chunks, 'gaps', 'route-gap')}
      </G>
      <G stroke={colors.surface} strokeWidth={LINE_WIDTHS.casing / scale} strokeLinecap="butt">
        {renderPaths(chunks, 'segments')}
      </G>
      {renderPaths(chunks, 'segments', 'route-line')}
    </G>
  );
}

export default SvgRouteLines;
