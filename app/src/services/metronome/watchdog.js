import { PLAYBACK_STATES } from '../../config/playback';

/** The delay before the next check, indexed by the number of consecutive failed checks. The last value repeats. */
const CHECK_DELAYS_MS = [1000, 1000, 2000, 4000];
const RELOAD_FAILURE_COUNT = 2;
const REPORTED_FAILURE_COUNT = 3;

/** A restart that fails raises another stop event, so this limit ends the loop. A successful check resets the count. */
const MAX_IMMEDIATE_RESTART_COUNT = 10;

/** Restarts `track` when a call, a headset, the notification's pause button or an error stops it. Returns the stop function. */
export const startWatchdog = ({ beatPlayer, lifecycle, scheduler, track, onCheck }) => {
  let failureCount = 0;
  let immediateRestartCount = 0;

  const checkPlayback = () => {
    const { state, positionMs } = track.readPlayback();
    if (state === PLAYBACK_STATES.playing) {
      failureCount = 0;
      immediateRestartCount = 0;
    } else {
      failureCount += 1;
      if (failureCount >= RELOAD_FAILURE_COUNT) track.reload();
      else track.resume();
    }

    cancelCheck();
    cancelCheck = scheduler.scheduleTimeout(checkPlayback, CHECK_DELAYS_MS[failureCount] ?? CHECK_DELAYS_MS.at(-1));
    onCheck({ positionMs, isFailing: failureCount >= REPORTED_FAILURE_COUNT });
  };

  // In Android's background no code runs after a stop event, so the restart cannot wait for the next check.
  const handleStatus = ({ isPlaying }) => {
    if (isPlaying || immediateRestartCount >= MAX_IMMEDIATE_RESTART_COUNT) return;

    // A reload also raises stop events, which are outdated when they arrive.
    const { state } = track.readPlayback();
    if (state === PLAYBACK_STATES.playing || state === PLAYBACK_STATES.loading) return;

    immediateRestartCount += 1;
    if (state === PLAYBACK_STATES.failed) track.reload();
    else track.resume();
  };

  let cancelCheck = scheduler.scheduleTimeout(checkPlayback, CHECK_DELAYS_MS[0]);
  const unsubscribeFromStatus = beatPlayer.subscribe(handleStatus);
  const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
    if (isForeground) checkPlayback();
  });

  return () => {
    cancelCheck();
    unsubscribeFromStatus();
    unsubscribeFromLifecycle();
  };
};
