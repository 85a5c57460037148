import { useEffect, useState } from 'react';

/** Counts down from `durationSec`, starting on mount. It reads the clock, because timers stop in the background. */
export const useCountdown = (durationSec) => {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const remainingSec = Math.max(0, durationSec - Math.max(0, Math.round((nowMs - startMs) / 1000)));
  const isFinished = remainingSec === 0;

  useEffect(() => {
    if (isFinished) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isFinished]);

  return { remainingSec, restartCountdown: () => setStartMs(Date.now()) };
};
