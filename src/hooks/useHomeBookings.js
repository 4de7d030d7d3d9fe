import { useState } from 'react';
import { OPEN_STATUSES } from '../../functions/domain/transitions.js';
import { subscribeToActiveBookings, subscribeToPastBookings } from '../api/bookings.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { usePagedSubscription } from './usePagedSubscription.js';

const isEmpty = (result) => result.data?.length === 0;
const hasItems = (result) => result.data?.length > 0;

/**
 * Keeps the live booking lists of Home: `active`, `upcoming`, `past` and, for a provider, `requests`.
 * Until the user selects a list, `listName` names the one that most needs attention.
 */
export function useHomeBookings(role) {
  const party = { role, userId: useCurrentUser().id };
  const isOwner = role === 'owner';
  const [selectedListName, selectList] = useState(null);
  const active = usePagedSubscription(subscribeToActiveBookings, { ...party, statuses: ['in_progress'] });
  const upcoming = usePagedSubscription(subscribeToActiveBookings, {
    ...party,
    statuses: isOwner ? OPEN_STATUSES : ['accepted'],
  });
  const requests = usePagedSubscription(
    subscribeToActiveBookings,
    isOwner ? null : { ...party, statuses: ['requested'] },
  );
  const hasOnlyPast = isEmpty(active) && isEmpty(upcoming) && (isOwner || isEmpty(requests));
  const past = usePagedSubscription(
    subscribeToPastBookings,
    selectedListName === 'past' || hasOnlyPast ? party : null,
  );

  const lists = { active, upcoming, requests, past };
  const priorityListName = isOwner ? 'active' : 'requests';
  const fallbackListName = hasOnlyPast ? 'past' : 'upcoming';
  const listName =
    selectedListName ?? (hasItems(lists[priorityListName]) ? priorityListName : fallbackListName);
  const hasBookings = Object.values(lists).some(hasItems);
  // `past` loads last, so it is empty only once the user is known to have no booking at all.
  const shownList = hasBookings ? lists[listName] : (Object.values(lists).find(({ error }) => error) ?? past);
  return { lists, listName, selectList, hasBookings, shownList };
}
