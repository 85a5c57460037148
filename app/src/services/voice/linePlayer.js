const SPEECH_START_TIMEOUT_MS = 1000;

/** Returns the player of single voice lines. Each play function takes `{ line, rate, onEnd }` and returns its stop function. */
export const createLinePlayer = ({ clipPlayer, diagnostics, speech }) => {
  // False after an utterance has failed to start, so that later prompts use their clip with no delay.
  let isSpeechAvailable = true;

  const stopSpeech = () => diagnostics.captureErrors('speech_failed', speech.stop);

  const playClip = ({ line, rate, onEnd }) => {
    const onStatus = ({ hasFinished, hasFailed }) => {
      if (hasFinished || hasFailed) onEnd();
    };
    diagnostics.captureErrors('voice_clip_failed', () => clipPlayer.play({ audioFile: line.audioFile, rate, onStatus }));
    return () => diagnostics.captureErrors('voice_clip_failed', clipPlayer.stop);
  };

  const playSpeech = ({ line, rate, onEnd }) => {
    let isCancelled = false;
    let stopClip = null;

    const cancelUtterance = () => {
      isCancelled = true;
      clearTimeout(startTimer);
      stopSpeech();
    };

    const fallBackToClip = () => {
      if (isCancelled) return;
      cancelUtterance();
      isSpeechAvailable = false;
      diagnostics.reportError('speech_failed', new Error(`The utterance of ${line.audioFile} failed or did not start`));
      stopClip = playClip({ line, rate, onEnd });
    };

    const onStart = () => {
      clearTimeout(startTimer);
      isSpeechAvailable = true;
      // Android cannot stop an utterance that waits for the engine, and speaks it once the engine is ready.
      if (isCancelled) stopSpeech();
    };

    const onDone = () => {
      if (!isCancelled) onEnd();
    };

    const startTimer = setTimeout(fallBackToClip, SPEECH_START_TIMEOUT_MS);
    diagnostics.captureErrors('speech_failed', () => speech.speak(line.speech, { rate, onStart, onDone, onError: fallBackToClip }));

    return () => (stopClip ? stopClip() : cancelUtterance());
  };

  return { playLine: ({ prefersClip, ...playback }) => (!prefersClip && isSpeechAvailable ? playSpeech(playback) : playClip(playback)) };
};
