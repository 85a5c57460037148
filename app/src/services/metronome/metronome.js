import { startPeriodicReload } from './periodicReload';
import { createTrack } from './track';
import { startWatchdog } from './watchdog';

/**
 * Returns the metronome. A looping track makes the beats.
 * It plays for the whole session, at zero volume where there is no beat, because its status events drive the scheduler.
 */
export const createMetronome = ({ beatPlayer, clock, diagnostics, lifecycle, scheduler }) => {
  const track = createTrack({ beatPlayer, diagnostics });

  return {
    setVolume: track.setVolume,

    /** Starts the track on a beat and returns the stop function. About once a second, `onCheck` receives `{ positionMs, isFailing }`. */
    start(onCheck) {
      track.reload();
      track.setPlaybackServiceActive(true);
      const stopWatchdog = startWatchdog({ beatPlayer, lifecycle, scheduler, track, onCheck });
      const stopPeriodicReload = beatPlayer.isMutedByCalls ? startPeriodicReload({ clock, lifecycle, scheduler, track }) : null;

      return () => {
        stopWatchdog();
        stopPeriodicReload?.();
        track.pause();
        track.setPlaybackServiceActive(false);
      };
    },
  };
};
