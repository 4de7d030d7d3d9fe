import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { createZonedDate, getDateKey } from './zonedTime.js';

export const WALK_EARLY_START_MINUTES = 15;
export const REQUEST_EXPIRY_HOURS = 24;
export const UNSTARTED_EXPIRY_HOURS = 24;
export const CHAT_WINDOW_HOURS = 24;
export const REVIEW_WINDOW_DAYS = 14;

/** Returns the first instant at which the provider may start the walk or check in the stay. */
export function getEarliestStart({ kind, start, timeZone }) {
  return kind === 'walk'
    ? subMinutes(start, WALK_EARLY_START_MINUTES)
    : createZonedDate(getDateKey(start, timeZone), '00:00', timeZone);
}

/** Returns when a requested or accepted booking expires, or null for any other status. */
export function getExpiry({ status, createdAt, end }) {
  if (status === 'requested') return min([addHours(createdAt, REQUEST_EXPIRY_HOURS), end]);
  return status === 'accepted' ? addHours(end, UNSTARTED_EXPIRY_HOURS) : null;
}

/** The chat window also governs access to the other party's contact details. */
export function isChatOpen({ status, completedAt }, now) {
  if (status === 'completed') return now < addHours(completedAt, CHAT_WINDOW_HOURS);
  return status === 'accepted' || status === 'in_progress';
}

export function isReviewWindowOpen({ status, completedAt }, now) {
  return status === 'completed' && now < addHours(completedAt, REVIEW_WINDOW_DAYS * 24);
}
