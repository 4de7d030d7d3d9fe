import { clamp } from 'date-fns/clamp';
import { MAX_POINT_INTERVAL_MS } from './routeModel.js';
import { findOutageCause, listMarks } from './walkEvents.js';

/** Lists the gaps within `period`, including one before the first point or after the last. */
export function listGaps({ gaps, firstVertex, lastVertex }, period) {
  if (!firstVertex) return [period];
  return [{ ...period, endMs: firstVertex.timeMs }, ...gaps, { ...period, startMs: lastVertex.timeMs }]
    .map((gap) => ({
      startMs: Math.max(gap.startMs, period.startMs),
      endMs: Math.min(gap.endMs, period.endMs),
    }))
    .filter(({ startMs, endMs }) => endMs - startMs > MAX_POINT_INTERVAL_MS);
}

// Rounds down, so that 100 means a walk without any gap.
function getCoveragePercent(gaps, durationMs) {
  if (gaps.length === 0) return 100;
  const missingMs = gaps.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  return durationMs > 0 ? Math.floor((100 * (durationMs - missingMs)) / durationMs) : 0;
}

/**
 * Returns the figures and the timeline of an ended walk. A timeline entry is `{ type, timeMs }`, where `type`
 * is 'start', 'end', a mark type or 'gap'; a gap also has `durationMs` and `cause`.
 */
export function createWalkReport({ route, events, startedAt, endedAt }) {
  const walk = { startMs: startedAt.getTime(), endMs: endedAt.getTime() };
  const durationMs = Math.max(0, walk.endMs - walk.startMs);
  const gaps = listGaps(route, walk);
  const entries = [
    ...gaps.map((gap) => ({
      type: 'gap',
      timeMs: gap.startMs,
      durationMs: gap.endMs - gap.startMs,
      cause: findOutageCause(events, gap),
    })),
    ...listMarks(events).map(({ type, recordedAt }) => ({
      type,
      timeMs: clamp(recordedAt, { start: startedAt, end: endedAt }).getTime(),
    })),
  ].sort((left, right) => left.timeMs - right.timeMs);
  return {
    movingTimeMs: Math.min(route.movingTimeMs, durationMs),
    coveragePercent: getCoveragePercent(gaps, durationMs),
    timeline: [{ type: 'start', timeMs: walk.startMs }, ...entries, { type: 'end', timeMs: walk.endMs }],
  };
}

/** A walk is expected to last as long as it was booked for, from when it really started. */
export const getExpectedEnd = (booking, session) =>
  new Date(session.startedAt.getTime() + (booking.end - booking.start));
