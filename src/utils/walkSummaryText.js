import { formatDay, formatTime } from './dateFormat.js';

// Each function takes the `walk` of `useEndedWalk`.

/** Returns the props of the summary's status chip. */
export function describeCoverage({ route, report: { coveragePercent } }) {
  if (!route.lastPoint) {
    return {
      tone: 'warning',
      icon: 'map-marker-off',
      title: 'No route was recorded',
      detail: 'The walker’s phone sent no location',
    };
  }
  const title = `${coveragePercent}% of the walk recorded`;
  if (coveragePercent === 100) return { tone: 'success', icon: 'check', title };
  const detail =
    route.gaps.length > 0 ? 'Dashed stretches had no GPS' : 'The timeline shows when GPS was missing';
  return { tone: 'info', icon: 'map-marker-question', title, detail };
}

export const formatWalkPeriod = ({ startedAt, endedAt }, timeZone) =>
  `${formatDay(startedAt, timeZone)} · ${formatTime(startedAt, timeZone)} – ${formatTime(endedAt, timeZone)}`;

/** Returns the props of a Notice that says why the summary is incomplete, or null. */
export function describeIncompleteSummary({ isUnsent, route }, isOnline) {
  if (isUnsent) {
    const message = isOnline
      ? 'Sending the walk to the owner. You can add a note in a moment.'
      : 'The walk is saved on this phone. Once you’re back online, it goes to the owner and you can add a note.';
    return { title: 'Location sharing has stopped', message };
  }
  return route
    ? null
    : {
        title: 'The route was removed',
        message: 'A walk’s route is deleted when its owner or walker deletes their account.',
      };
}
