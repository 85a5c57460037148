/**
 * Returns the timers of a session. Each function returns its cancel function.
 * Android stops JavaScript timers in the background, so a callback that is due also runs on the beat player's next status event.
 */
export const createScheduler = ({ beatPlayer, clock }) => {
  const scheduleTimeout = (callback, delayMs) => {
    const deadlineMs = clock.getMonotonicMs() + delayMs;

    const cancelTimeout = () => {
      clearTimeout(timer);
      unsubscribe();
    };

    const runCallback = () => {
      cancelTimeout();
      callback();
    };

    const timer = setTimeout(runCallback, delayMs);
    const unsubscribe = beatPlayer.subscribe(() => {
      if (clock.getMonotonicMs() >= deadlineMs) runCallback();
    });
    return cancelTimeout;
  };

  const scheduleInterval = (callback, intervalMs) => {
    // The next timeout is scheduled first, so that `callback` can cancel it.
    const runCallback = () => {
      cancelTimeout = scheduleTimeout(runCallback, intervalMs);
      callback();
    };

    let cancelTimeout = scheduleTimeout(runCallback, intervalMs);
    return () => cancelTimeout();
  };

  return { scheduleTimeout, scheduleInterval };
};
