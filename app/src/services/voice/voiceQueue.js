// A line can end without a callback, so each has a timeout that exceeds its expected duration.
const BASE_TIMEOUT_MS = 2000;
const TIMEOUT_PER_CHARACTER_MS = 90;

export const getLineTimeoutMs = ({ line, rate }) => BASE_TIMEOUT_MS + (line.speech.length * TIMEOUT_PER_CHARACTER_MS) / rate;

/** Returns the app's only voice. It plays one cue at a time, and a cue interrupts and drops all cues of a lower priority. */
export const createVoiceQueue = ({ playLine }) => {
  let pendingCues = [];
  let currentPlayback = null;

  const stopCurrentCue = () => {
    const { timer, stopLine } = currentPlayback;
    currentPlayback = null;
    clearTimeout(timer);
    stopLine();
  };

  const playNextCue = () => {
    if (currentPlayback || pendingCues.length === 0) return;
    const cue = pendingCues.shift();
    const onEnd = () => {
      if (currentPlayback?.cue !== cue) return;
      stopCurrentCue();
      playNextCue();
    };
    currentPlayback = { cue, timer: setTimeout(onEnd, getLineTimeoutMs(cue)), stopLine: playLine({ ...cue, onEnd }) };
  };

  return {
    enqueueCue(cue, rate) {
      pendingCues = [...pendingCues.filter((pendingCue) => pendingCue.priority >= cue.priority), { ...cue, rate }];
      if (currentPlayback && currentPlayback.cue.priority < cue.priority) stopCurrentCue();
      playNextCue();
    },

    /** Stops or dequeues every cue that has the key of one of `cues`. */
    cancelCues(cues) {
      const isCancelled = ({ key }) => cues.some((cue) => cue.key === key);
      pendingCues = pendingCues.filter((pendingCue) => !isCancelled(pendingCue));
      if (currentPlayback && isCancelled(currentPlayback.cue)) stopCurrentCue();
      playNextCue();
    },
  };
};
