import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** Opens the link of each tapped notification. */
export function useNotificationTaps() {
  const { localNotifications } = useServices();
  const openLink = useLinkTo();
  // The launch tap is reported during this effect, before the navigator's own effects have made it ready.
  useEffect(
    () => localNotifications.subscribeToTaps((link) => queueMicrotask(() => openLink(link))),
    [localNotifications, openLink],
  );
}
