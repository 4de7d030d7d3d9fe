import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { useIsOnline } from './useIsOnline.js';

/** Returns the server's time as a Date, renewed every `intervalMs`. */
export function useServerNow(intervalMs = 1000) {
  const { serverClock } = useServices();
  const isOnline = useIsOnline();
  const [now, setNow] = useState(() => new Date(serverClock.getNowMs()));

  useEffect(() => {
    const updateNow = () => setNow(new Date(serverClock.getNowMs()));
    function synchronizeClock() {
      if (isOnline) serverClock.synchronize().then(updateNow);
    }
    synchronizeClock();
    const timer = setInterval(() => {
      updateNow();
      synchronizeClock();
    }, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isOnline, serverClock]);

  return now;
}
