import { getExpectedEnd } from '../../../functions/domain/route/walkReport.js';
import { formatTime, formatTimer } from '../../utils/dateFormat.js';
import { formatDistance } from '../../utils/distanceFormat.js';
import WalkFigures from './WalkFigures.js';

/** The walker's distance, timer and the end that the owner expects. `period` is the booked `{ start, end }`. */
function ActiveWalkFigures({ period, startedAt, distanceM, now }) {
  const figures = [
    { label: 'Distance', value: formatDistance(distanceM) },
    { label: 'Time', value: formatTimer(now - startedAt) },
    { label: 'Due back', value: formatTime(getExpectedEnd(period, { startedAt })) },
  ];
  return <WalkFigures figures={figures} />;
}

export default ActiveWalkFigures;
