import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext.js';

/**
 * Returns the WalkSnapshot of a walk that this device records or has yet to upload, null if there is none,
 * or undefined until storage has been read.
 */
export function useDeviceWalk(bookingId) {
  const { tracking } = useServices();
  const walk = useStore(
    tracking.store,
    ({ walks }) => walks && (walks.find((snapshot) => snapshot.bookingId === bookingId) ?? null),
  );
  useQuery({
    queryKey: ['walkHistory', bookingId],
    queryFn: () => tracking.restoreHistory(bookingId).then(() => null),
    enabled: walk?.isHistoryComplete === false,
    retry: true,
  });
  return walk;
}
