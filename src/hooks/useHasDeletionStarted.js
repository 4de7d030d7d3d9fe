import { useState } from 'react';

/** Takes the `data` of useSession. The result stays true once the deletion removes the users document. */
export function useHasDeletionStarted({ authUser, user } = {}) {
  const [previousValue, setPreviousValue] = useState(false);
  const hasDeletionStarted = user ? Boolean(user.deletionStartedAt) : Boolean(authUser) && previousValue;
  if (hasDeletionStarted !== previousValue) setPreviousValue(hasDeletionStarted);
  return hasDeletionStarted;
}
