import { getDistanceM } from '../../functions/domain/geo.js';
import { MAX_POINT_INTERVAL_MS } from '../../functions/domain/route/routeModel.js';
import { createLocationFilter } from './locationFilter.js';
import { createSampleTimeline } from './sampleTimeline.js';

/**
 * Turns samples and events into queued records. It starts paused, and records only samples taken since the
 * last `resume`. `onRecord` receives (streamName, record).
 */
export function createWalkRecorder({ queues, serverClock, onRecord }) {
  let pipeline = null;

  function appendPoint(point) {
    if (!point) return;
    const { lat, lng, accuracyM, timestampMs } = point;
    const lastPoint = queues.points.getLastRecord();
    const distanceM = lastPoint ? lastPoint.distanceM + getDistanceM(lastPoint, point) : 0;
    const recordedAtMs = Math.round(timestampMs);
    onRecord('points', queues.points.append({ lat, lng, accuracyM, recordedAtMs, distanceM }));
  }

  function resume() {
    if (pipeline) return;
    const startMs = serverClock.getNowMs();
    const record = queues.points.getLastRecord();
    const lastPoint = record && { ...record, timestampMs: Math.min(record.recordedAtMs, startMs) };
    pipeline = {
      startMs,
      timeline: createSampleTimeline({ serverClock, startMs }),
      filter: createLocationFilter({ lastPoint }),
    };
  }

  /** Records the position that the filter still holds, then ignores samples. */
  function pause() {
    appendPoint(pipeline?.filter.flushPoint());
    pipeline = null;
  }

  function addSamples(samples) {
    if (!pipeline) return;
    if (pipeline.timeline.isAheadOfClock()) {
      pause();
      resume();
    }
    for (const sample of pipeline.timeline.addBatch(samples)) appendPoint(pipeline.filter.addSample(sample));
  }

  /** The event takes the position of the last point, unless that is stale. */
  function addEvent(type, recordedAtMs) {
    const lastPoint = queues.points.getLastRecord();
    const hasPosition = lastPoint && recordedAtMs - lastPoint.recordedAtMs <= MAX_POINT_INTERVAL_MS;
    const { lat, lng } = hasPosition ? lastPoint : { lat: null, lng: null };
    onRecord('walkEvents', queues.walkEvents.append({ type, lat, lng, recordedAtMs }));
  }

  return {
    resume,
    pause,
    addSamples,
    addEvent,
    /** Returns the time after which the next point is overdue. The recorder must not be paused. */
    getPointDeadlineMs: () =>
      Math.max(pipeline.startMs, queues.points.getLastRecord()?.recordedAtMs ?? 0) + MAX_POINT_INTERVAL_MS,
  };
}
