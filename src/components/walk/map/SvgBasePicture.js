import { memo } from 'react';
import Svg from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { isSameChunk } from '../../../../functions/domain/route/routeChunk.js';
import { getMapScale, getScreenPoint, NO_INSETS } from '../../../utils/mapCamera.js';
import MapGrid from './MapGrid.js';
import SvgRouteLines from './SvgRouteLines.js';

/** The route on a grid whose cells are as long as the scale bar, centered on the camera `{ x, y, zoom }`. */
function SvgBasePicture({ x, y, zoom, width, height, ...lineProps }) {
  const camera = { x, y, zoom };
  const viewport = { width, height, insets: NO_INSETS };
  return (
    <Svg width={width} height={height}>
      <MapGrid
        viewport={viewport}
        origin={getScreenPoint(lineProps.origin, camera, viewport)}
        cellSize={getMapScale(camera).width}
      />
      <SvgRouteLines {...lineProps} camera={camera} viewport={viewport} />
    </Svg>
  );
}

const isSamePicture = ({ chunks: previousChunks, ...previous }, { chunks, ...next }) =>
  shallow(previous, next) && isSameChunk(previousChunks.at(-1), chunks.at(-1));

export default memo(SvgBasePicture, isSamePicture);
