import { useMemo } from 'react';
import { decodeSummary } from '../../functions/domain/route/summarizeRoute.js';

/** Returns `{ route, events }` of an ended session; null before the end and once its route is deleted. */
export const useStoredRoute = (session) =>
  useMemo(() => (session?.summary ? decodeSummary(session) : null), [session]);
