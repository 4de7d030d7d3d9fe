import { LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo } from 'react';
import { isSameChunk } from '../../../functions/domain/route/routeChunk.js';
import { BACKDROP_OPACITY, GAP_DASHES, LINE_WIDTHS } from '../../components/walk/map/mapStyle.js';
import { colors, mapColors } from '../../styles/theme.js';
import { createChunkShape } from './geoJson.js';

const SEGMENT_FILTER = ['==', ['get', 'isGap'], false];
const GAP_FILTER = ['==', ['get', 'isGap'], true];
const LINE_STYLE = { lineColor: mapColors.route, lineWidth: LINE_WIDTHS.route, lineJoin: 'round' };

const GAP_STYLE = { lineColor: mapColors.stale, lineWidth: LINE_WIDTHS.gap, lineDasharray: GAP_DASHES };

const LAYERS_BY_VARIANT = {
  backdrop: {
    gap: { filter: GAP_FILTER, style: { ...GAP_STYLE, lineOpacity: BACKDROP_OPACITY } },
    line: { filter: SEGMENT_FILTER, style: { ...LINE_STYLE, lineOpacity: BACKDROP_OPACITY } },
  },
  route: {
    gap: { filter: GAP_FILTER, style: GAP_STYLE },
    casing: {
      filter: SEGMENT_FILTER,
      style: { ...LINE_STYLE, lineColor: colors.surface, lineWidth: LINE_WIDTHS.casing },
    },
    line: { filter: SEGMENT_FILTER, style: { ...LINE_STYLE, lineCap: 'round' } },
  },
};

/** One source for each chunk, because a ShapeSource serializes its whole shape whenever it renders. */
function MapboxChunk({ chunk, variant }) {
  const sourceId = `walk-${variant}-${chunk.id}`;
  return (
    <ShapeSource id={sourceId} shape={createChunkShape(chunk)}>
      {Object.entries(LAYERS_BY_VARIANT[variant]).map(([name, layerProps]) => (
        <LineLayer key={name} id={`${sourceId}-${name}`} {...layerProps} />
      ))}
    </ShapeSource>
  );
}

export default memo(MapboxChunk, (previous, next) => isSameChunk(previous.chunk, next.chunk));
