/** The delay before the next playback check, indexed by the number of consecutive failed checks. The last value repeats. */
const CHECK_DELAYS_MS = [1000, 1000, 2000, 4000];
const SILENT_FAILURE_COUNT = 3;

/** Returns the metronome. The audio track makes the beats; the timer here is a watchdog, because an interruption raises no event. */
export const createMetronome = ({ beatPlayer, diagnostics, lifecycle }) => {
  const captureErrors = (task) => diagnostics.captureErrors('metronome_failed', task);

  const readPositionMs = () => {
    try {
      return beatPlayer.getPositionMs();
    } catch {
      // Treated as not playing: the restart that follows reports the failure.
      return null;
    }
  };

  return {
    setVolume: (volume) => captureErrors(() => beatPlayer.setVolume(volume)),

    /** Starts the track and returns the stop function. After each check, `onStatus` receives `{ positionMs, isSilent }`. */
    start(onStatus) {
      let failureCount = 0;
      let timer = null;

      const checkPlayback = () => {
        const positionMs = readPositionMs();
        failureCount = positionMs === null ? failureCount + 1 : 0;
        if (positionMs === null) captureErrors(beatPlayer.play);

        clearTimeout(timer);
        timer = setTimeout(checkPlayback, CHECK_DELAYS_MS[failureCount] ?? CHECK_DELAYS_MS.at(-1));
        onStatus({ positionMs, isSilent: failureCount >= SILENT_FAILURE_COUNT });
      };

      captureErrors(beatPlayer.play);
      timer = setTimeout(checkPlayback, CHECK_DELAYS_MS[0]);
      const unsubscribe = lifecycle.subscribe((isForeground) => {
        if (isForeground) checkPlayback();
      });

      return () => {
        clearTimeout(timer);
        unsubscribe();
        captureErrors(beatPlayer.stop);
      };
    },
  };
};
