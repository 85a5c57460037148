/** Returns a monotonic clock that includes device sleep. `performance.now()` stops during sleep, so the wall clock bridges that time. */
export const createClock = ({ lifecycle }) => {
  let sleepMs = 0;
  let backgroundSkewMs = null;

  const getSkewMs = () => Date.now() - performance.now();

  lifecycle.subscribe((isForeground) => {
    if (backgroundSkewMs !== null) sleepMs += Math.max(0, getSkewMs() - backgroundSkewMs);
    backgroundSkewMs = isForeground ? null : getSkewMs();
  });

  return { getMonotonicMs: () => Math.round(performance.now() + sleepMs) };
};
