import { useMemo } from 'react';
import { wrapLongitude } from '../../../../functions/domain/geo.js';
import { clipRoute } from '../../../../functions/domain/route/clipRoute.js';
import { listMarks } from '../../../../functions/domain/route/walkEvents.js';
import { useTween } from '../../../hooks/useTween.js';
import { MOVE_DURATION_MS } from './mapStyle.js';

// The position covers a mark that was just made, so its pin shows the mark for this long.
const RECENT_MARK_MS = 45_000;

function listMarkMarkers({ firstVertex }, events) {
  return listMarks(events)
    .filter(({ lat }) => lat !== null)
    .map(({ type, lat, lng, recordedAt }, index) => ({
      id: `mark-${index}`,
      type,
      lat,
      lng: firstVertex.lng + wrapLongitude(lng - firstVertex.lng),
      timeMs: recordedAt.getTime(),
    }));
}

/**
 * Returns what a renderer draws in this frame. A live position travels along the route to the latest point,
 * so it also follows the corners of a stretch that arrives at once.
 */
export function useRouteScene({ route, events, isEnded, replayTimeMs }) {
  const liveTarget = route.lastVertex && !isEnded ? { timeMs: route.lastVertex.timeMs } : null;
  const { value: liveTime, progress } = useTween(liveTarget, MOVE_DURATION_MS);
  const timeMs = liveTime?.timeMs ?? replayTimeMs ?? Infinity;
  const clippedRoute = useMemo(() => clipRoute(route, timeMs), [route, timeMs]);
  if (!clippedRoute) return null;

  const { chunks, headChunk, position } = clippedRoute;
  const isAtEnd = timeMs === Infinity;
  const marks = listMarkMarkers(route, events).filter((mark) => mark.timeMs <= (replayTimeMs ?? Infinity));
  const recentMarkType = marks.findLast((mark) => mark.timeMs > timeMs - RECENT_MARK_MS)?.type;
  return {
    origin: route.firstVertex,
    chunks,
    headChunk,
    backdropChunks: isEnded ? route.chunks : undefined,
    position: isAtEnd ? null : position,
    moveProgress: progress,
    markers: [
      { ...route.firstVertex, id: 'start', type: 'start' },
      ...marks,
      { ...position, id: 'latest', type: isAtEnd ? 'end' : 'position', recentMarkType },
    ],
  };
}
