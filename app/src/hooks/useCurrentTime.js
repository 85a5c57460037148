import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60000;

/** Returns the wall-clock time in ms, refreshed every minute and on each return to the foreground. */
export const useCurrentTime = () => {
  const { lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshTime = () => setNowMs(Date.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return nowMs;
};
