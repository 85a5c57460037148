import { createClipSource } from './clipSource';
import { createSpeechSource } from './speechSource';

/**
 * Returns the player of one voice line at a time. If its clip fails, the speech engine reads it, and vice versa.
 * A source has `play({ voiceLine, rate, onDone, onFailure })` and `stop()`, after which it calls neither callback.
 */
export const createVoiceLinePlayer = (services) => {
  const clipSource = createClipSource(services);
  const speechSource = createSpeechSource(services);
  let currentSource = null;

  const listSources = (prefersClip) => {
    if (!services.speech.hasEnglishVoice()) return [clipSource];
    return prefersClip || speechSource.hasFailed() ? [clipSource, speechSource] : [speechSource, clipSource];
  };

  const stop = () => {
    currentSource?.stop();
    currentSource = null;
  };

  return {
    stop,

    /** Calls `onEnd` when `voiceLine` has been spoken or every source has failed, which can be before this function returns. */
    play({ voiceLine, prefersClip, rate, onEnd }) {
      const remainingSources = listSources(prefersClip);

      const endPlayback = () => {
        stop();
        onEnd();
      };

      const playNextSource = () => {
        stop();
        currentSource = remainingSources.shift();
        const onFailure = remainingSources.length > 0 ? playNextSource : endPlayback;
        currentSource.play({ voiceLine, rate, onDone: endPlayback, onFailure });
      };

      playNextSource();
    },
  };
};
