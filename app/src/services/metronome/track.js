import { PLAYBACK_STATES } from '../../config/playback';

/** Returns the commands of `beatPlayer` in a form that reports an error and never throws, so that a session continues without sound. */
export const createTrack = ({ beatPlayer, diagnostics }) => {
  const captureErrors = (task) => diagnostics.captureErrors('metronome_failed', task);

  return {
    resume: () => captureErrors(beatPlayer.play),
    pause: () => captureErrors(beatPlayer.pause),
    setVolume: (volume) => captureErrors(() => beatPlayer.setVolume(volume)),
    setPlaybackServiceActive: (isActive) => captureErrors(() => beatPlayer.setPlaybackServiceActive(isActive)),

    /** Plays a newly loaded track from `positionMs`. No earlier call or error affects it. */
    reload(positionMs = 0) {
      captureErrors(beatPlayer.reload);
      if (positionMs > 0) captureErrors(() => beatPlayer.seekTo(positionMs));
      captureErrors(beatPlayer.play);
    },

    /** Returns `{ state, positionMs }`. `positionMs` is null unless the track is playing. */
    readPlayback() {
      try {
        const state = beatPlayer.getPlaybackState();
        return { state, positionMs: state === PLAYBACK_STATES.playing ? beatPlayer.getPositionMs() : null };
      } catch (error) {
        diagnostics.reportError('metronome_failed', error);
        return { state: PLAYBACK_STATES.failed, positionMs: null };
      }
    },
  };
};
