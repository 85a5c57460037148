const START_TIMEOUT_MS = 1000;

// An utterance can end without a callback, so each has a timeout that exceeds its expected duration.
const BASE_END_TIMEOUT_MS = 2000;
const END_TIMEOUT_PER_CHARACTER_MS = 90;

const getEndTimeoutMs = (text, rate) => BASE_END_TIMEOUT_MS + (text.length * END_TIMEOUT_PER_CHARACTER_MS) / rate;

/** Returns the voice source that reads a voice line with the phone's speech engine. */
export const createSpeechSource = ({ diagnostics, scheduler, speech }) => {
  let currentUtterance = null;
  let hasFailed = false;

  const stopEngine = () => diagnostics.captureErrors('speech_failed', speech.stop);

  return {
    /** True from a failed utterance until one starts. */
    hasFailed: () => hasFailed,

    play({ voiceLine, rate, onDone, onFailure }) {
      const onError = (error) => {
        if (utterance !== currentUtterance) return;
        hasFailed = true;
        diagnostics.reportError('speech_failed', error);
        onFailure();
      };

      const onStart = () => {
        hasFailed = false;
        // Android cannot stop an utterance that waits for the engine, and speaks it once the engine is ready.
        if (currentUtterance === null) stopEngine();
        if (utterance !== currentUtterance) return;

        utterance.cancelTimeout();
        utterance.cancelTimeout = scheduler.scheduleTimeout(onDone, getEndTimeoutMs(voiceLine.speech, rate));
      };

      const handleDone = () => {
        if (utterance === currentUtterance) onDone();
      };

      const handleStartTimeout = () => onError(new Error(`The utterance ${voiceLine.audioFile} did not start in ${START_TIMEOUT_MS} ms`));

      const utterance = { cancelTimeout: scheduler.scheduleTimeout(handleStartTimeout, START_TIMEOUT_MS) };
      currentUtterance = utterance;
      try {
        speech.speak(voiceLine.speech, { rate, onStart, onDone: handleDone, onError });
      } catch (error) {
        onError(error);
      }
    },

    stop() {
      currentUtterance.cancelTimeout();
      currentUtterance = null;
      stopEngine();
    },
  };
};
