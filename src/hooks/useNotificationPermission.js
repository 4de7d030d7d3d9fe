import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { useWrite } from './useWrite.js';

/** The system's notification `permission`, checked again when the user returns from the system settings. */
export function useNotificationPermission() {
  const { appState, localNotifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => localNotifications.checkPermission(),
  });
  useEffect(() => appState.subscribe((isActive) => isActive && refetch()), [appState, refetch]);

  const request = useWrite(async () => {
    await localNotifications.requestPermission();
    await refetch();
  });
  return { permission, requestPermission: request.run };
}
