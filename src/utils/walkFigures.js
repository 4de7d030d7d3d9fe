import { getExpectedEnd } from '../../functions/domain/route/walkReport.js';
import { formatDuration, formatTime, formatTimer } from './dateFormat.js';
import { formatDistance } from './distanceFormat.js';

function getEndTime(booking, session, now) {
  if (session?.endedAt) return { label: 'Ended', date: session.endedAt };
  const date = session ? getExpectedEnd(booking, session) : booking.end;
  return { label: now > date ? 'Was due to end' : 'Expected end', date };
}

/** The figures of Live walk before, during and after the walk. */
export function listLiveFigures({ booking, session, now, distanceM, elapsedMs }) {
  const { label, date } = getEndTime(booking, session, now);
  return [
    { label: 'Distance', value: distanceM === null ? '–' : formatDistance(distanceM) },
    { label: 'Time', value: formatTimer(elapsedMs) },
    { label, value: formatTime(date, booking.timeZone) },
  ];
}

/** Takes the `walk` of `useEndedWalk`. */
export const listSummaryFigures = ({ distanceM, startedAt, endedAt, report }) => [
  { label: 'Distance', value: formatDistance(distanceM) },
  { label: 'Duration', value: formatDuration(endedAt - startedAt) },
  ...(report ? [{ label: 'Moving time', value: formatDuration(report.movingTimeMs) }] : []),
];
