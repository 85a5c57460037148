/** A playing clip reports its status several times a second. One that the system has paused, or that does not load, does not. */
const PROGRESS_TIMEOUT_MS = 1500;

/** Returns the voice source that plays a voice line's bundled clip. */
export const createClipSource = ({ clipPlayer, diagnostics, scheduler }) => {
  let cancelTimeout = null;

  return {
    play({ voiceLine, rate, onDone, onFailure }) {
      const restartTimeout = () => {
        cancelTimeout?.();
        cancelTimeout = scheduler.scheduleTimeout(onFailure, PROGRESS_TIMEOUT_MS);
      };

      const handleError = (error) => {
        diagnostics.reportError('voice_clip_failed', error);
        onFailure();
      };

      const onStatus = ({ isPlaying, hasFinished, hasFailed }) => {
        if (hasFinished) onDone();
        else if (hasFailed) handleError(new Error(`The player reported an error for the clip ${voiceLine.audioFile}`));
        else if (isPlaying) restartTimeout();
      };

      restartTimeout();
      try {
        clipPlayer.play({ audioFile: voiceLine.audioFile, rate, onStatus });
      } catch (error) {
        handleError(error);
      }
    },

    stop() {
      cancelTimeout();
      diagnostics.captureErrors('voice_clip_failed', clipPlayer.stop);
    },
  };
};
