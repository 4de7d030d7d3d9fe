import { formatCount } from '../../utils/bookingLabels.js';

/** The label of each list that a role can select. A provider's `active` list is always shown above them. */
export const SEGMENT_LABELS = {
  owner: { active: 'Active', upcoming: 'Upcoming', past: 'Past' },
  provider: { requests: 'Requests', upcoming: 'Schedule', past: 'Past' },
};

export const EMPTY_LIST_STATES = {
  active: {
    icon: 'paw-outline',
    title: 'Nothing in progress',
    message: 'Walks and stays show here once they start.',
  },
  requests: { icon: 'inbox-outline', title: 'No new requests', message: 'You’ve answered every request.' },
  upcoming: {
    icon: 'calendar-blank-outline',
    title: 'Nothing coming up',
    message: 'Your next booking will show here.',
  },
  past: { icon: 'history', title: 'No past bookings', message: 'Bookings move here when they end.' },
};

export const NO_BOOKINGS_MESSAGES = {
  owner: 'Book a walk, boarding or daycare with someone whose ID we’ve checked.',
  provider: 'Requests from owners in your city will show here.',
};

const IDLE_SUMMARIES = {
  owner: 'Trusted care for your pets, close to home.',
  provider: 'Care for pets on your own schedule.',
};

/** "You have 1 booking in progress, 2 requests to answer and 20+ bookings coming up." */
export function summarizeLists({ active, requests, upcoming }, role) {
  const phrases = [
    [active, 'booking', 'in progress'],
    [requests, 'request', 'to answer'],
    [upcoming, 'booking', 'coming up'],
  ]
    .filter(([{ data }]) => data?.length > 0)
    .map(
      ([{ data, hasMore }, noun, suffix]) =>
        `${hasMore ? `${data.length}+ ${noun}s` : formatCount(data.length, noun)} ${suffix}`,
    );
  const lastPhrase = phrases.pop();
  if (!lastPhrase) return IDLE_SUMMARIES[role];
  return `You have ${[phrases.join(', '), lastPhrase].filter(Boolean).join(' and ')}.`;
}
