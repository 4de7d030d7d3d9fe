import { formatMoney } from '../../functions/domain/money.js';
import { getDateKey } from '../../functions/domain/zonedTime.js';
import { formatDay, formatForeignTimeZone, formatTime } from './dateFormat.js';
import { SERVICE_LABELS } from './labels.js';

export const STATUS_PILLS = {
  requested: { label: 'Requested', tone: 'pending', icon: 'clock-outline' },
  accepted: { label: 'Accepted', tone: 'accepted', icon: 'check-circle-outline' },
  in_progress: { label: 'In progress', tone: 'success', icon: 'paw' },
  completed: { label: 'Completed', tone: 'completed', icon: 'check-all' },
  declined: { label: 'Declined', tone: 'error', icon: 'close-circle-outline' },
  cancelled: { label: 'Canceled', tone: 'completed', icon: 'cancel' },
};

/** "1 night", "3 nights" */
export const formatCount = (count, noun) => `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;

/** "2 × $20.00 per 30 min" */
export const formatUnits = ({ kind, unitCount, unitPriceMinor }, currency) =>
  `${unitCount} × ${formatMoney(unitPriceMinor, currency)} per ${SERVICE_LABELS[kind].unit}`;

/** Returns the `name` and `photoUrl` of the party who does not have `role`. */
export const getOtherParty = (booking, role) =>
  role === 'owner'
    ? { name: booking.providerName, photoUrl: booking.providerPhotoUrl }
    : { name: booking.ownerName, photoUrl: null };

function appendTimeZone(text, timeZone, date) {
  const zoneName = formatForeignTimeZone(timeZone, date);
  return zoneName ? `${text} (${zoneName})` : text;
}

/** "Thu, Jan 7 at 3:05 PM", with the zone's name if it is not the device's. */
export const formatDayAndTime = (date, timeZone) =>
  appendTimeZone(`${formatDay(date, timeZone)} at ${formatTime(date, timeZone)}`, timeZone, date);

/** "Thu, Jan 7", or "Thu, Jan 7 – Sat, Jan 9" for a stay of several days. */
export function formatPeriodDays({ kind, start, end, timeZone }) {
  const isOneDay = kind === 'walk' || getDateKey(start, timeZone) === getDateKey(end, timeZone);
  return (isOneDay ? [start] : [start, end]).map((date) => formatDay(date, timeZone)).join(' – ');
}

/** "3:00 PM – 3:45 PM", with the zone's name if it is not the device's. */
export const formatPeriodTimes = ({ start, end, timeZone }) =>
  appendTimeZone(`${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`, timeZone, start);
