import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getActiveWalkPath } from '../../functions/domain/links.js';
import { formatDuration } from '../utils/dateFormat.js';
import { formatDistance } from '../utils/distanceFormat.js';
import { TRACKING_PROBLEMS } from './trackingProblems.js';

const WARNING_ID = 'walk-warning';
const WARNING_DELAY_MS = 90_000;
const REFRESH_INTERVAL_MS = 15_000;
const SILENCE_WARNING = {
  title: 'Location updates have stopped',
  body: 'The owner can’t see where you are. Tap to check your walk.',
};

const REMINDERS = [
  { id: 'walk-booked-end', overrunMs: 0, title: 'It’s the booked end time' },
  { id: 'walk-overrun', overrunMs: 4 * millisecondsInHour, title: 'This walk was due to end 4 hours ago' },
];

/** Returns the content of the persistent notification. */
export function createServiceContent(walk, nowMs) {
  const { petNames, startedAtMs } = walk.getState();
  const distanceM = walk.queues.points.getLastRecord()?.distanceM ?? 0;
  const elapsedMs = nowMs - startedAtMs;
  const duration = elapsedMs < millisecondsInMinute ? '0 min' : formatDuration(elapsedMs);
  return {
    title: 'Your location is being shared',
    body: `Walking ${petNames} · ${formatDistance(distanceM)} · ${duration}`,
    link: getActiveWalkPath(walk.bookingId),
  };
}

/** Keeps the persistent notification, the warning and the reminders of the active `walk` current. */
export function createWalkNotifications({ walk, foregroundService, localNotifications }) {
  const link = getActiveWalkPath(walk.bookingId);
  let lastRefresh = null;

  async function scheduleReminders(nowMs) {
    const { petNames, bookedStartMs, bookedEndMs, startedAtMs } = walk.getState();
    // A walk that starts after its booked end is given its booked duration.
    const dueAtMs = startedAtMs < bookedEndMs ? bookedEndMs : startedAtMs + bookedEndMs - bookedStartMs;
    const body = `Still walking ${petNames}? Your location is shared until you tap End Walk.`;
    for (const { id, overrunMs, title } of REMINDERS) {
      const delayMs = dueAtMs + overrunMs - nowMs;
      if (delayMs > 0) await localNotifications.schedule({ id, title, body, link, delayMs });
    }
  }

  // The system holds the warning, so it also appears after process death. While points arrive it is postponed.
  async function refreshWarning(problem) {
    if (problem === null) {
      await localNotifications.schedule({
        ...SILENCE_WARNING,
        id: WARNING_ID,
        link,
        delayMs: WARNING_DELAY_MS,
      });
    } else if (problem !== 'weak_gps' && problem !== lastRefresh?.problem) {
      const { title, body } = TRACKING_PROBLEMS[problem];
      await localNotifications.show({ id: WARNING_ID, title, body, link });
    }
  }

  return {
    async refresh(problem, nowMs) {
      const hasChanged = problem !== lastRefresh?.problem;
      if (!hasChanged && Math.abs(nowMs - lastRefresh.nowMs) < REFRESH_INTERVAL_MS) return;
      await foregroundService.update(createServiceContent(walk, nowMs));
      await refreshWarning(problem);
      // iOS discards what is scheduled while notifications are off.
      if (!lastRefresh || lastRefresh.problem === 'notifications_off') await scheduleReminders(nowMs);
      lastRefresh = { problem, nowMs };
    },
  };
}

export async function cancelWalkNotifications(localNotifications) {
  await Promise.all(
    [WARNING_ID, ...REMINDERS.map(({ id }) => id)].map((id) => localNotifications.cancel(id)),
  );
}
