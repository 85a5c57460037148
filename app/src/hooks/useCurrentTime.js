import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const MS_PER_MINUTE = 60000;

const getDelayToNextMinuteMs = () => MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);

/** Returns the wall-clock time in ms, refreshed at the start of every minute and on each return to the foreground. */
export const useCurrentTime = () => {
  const { lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    let timer;
    const refreshTime = () => {
      setNowMs(Date.now());
      clearTimeout(timer);
      timer = setTimeout(refreshTime, getDelayToNextMinuteMs());
    };

    timer = setTimeout(refreshTime, getDelayToNextMinuteMs());
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return nowMs;
};
