import { createRouteModel } from '../../functions/domain/route/routeModel.js';
import { convertRecordTime, STREAM_NAMES } from '../../functions/domain/walkRecords.js';

function listRetainedRecords(queue) {
  if (queue.getPendingCount() > 0) return queue.peekRecords(Infinity);
  return queue.getLastRecord() ? [queue.getLastRecord()] : [];
}

/**
 * The route and events of a walk, in memory, for the walker's screens. After a restart it lacks the records
 * that were already acknowledged, until `restore` is given the server's.
 */
export function createWalkHistory(queues) {
  const records = Object.fromEntries(
    STREAM_NAMES.map((streamName) => [
      streamName,
      listRetainedRecords(queues[streamName]).map(convertRecordTime),
    ]),
  );
  let model;

  function rebuildModel() {
    model = createRouteModel();
    model.addPoints(records.points);
  }

  rebuildModel();
  return {
    addRecord(streamName, queuedRecord) {
      const record = convertRecordTime(queuedRecord);
      if (streamName === 'points') {
        records.points.push(record);
        model.addPoints([record]);
      } else {
        records.walkEvents = [...records.walkEvents, record];
      }
    },
    restore(serverRecords) {
      for (const streamName of STREAM_NAMES) {
        const firstSeq = records[streamName][0]?.seq ?? 0;
        records[streamName] = serverRecords[streamName]
          .filter(({ seq }) => seq < firstSeq)
          .concat(records[streamName]);
      }
      rebuildModel();
    },
    getSnapshot: () => ({
      route: model.getSnapshot(),
      events: records.walkEvents,
      isHistoryComplete: STREAM_NAMES.every((streamName) => (records[streamName][0]?.seq ?? 0) === 0),
    }),
  };
}
