// A line can end without a callback, so each has a timeout that exceeds its expected duration.
const BASE_TIMEOUT_MS = 2000;
const TIMEOUT_PER_CHARACTER_MS = 90;

export const getLineTimeoutMs = ({ line, rate }) => BASE_TIMEOUT_MS + (line.speech.length * TIMEOUT_PER_CHARACTER_MS) / rate;

const compareByPriority = (first, second) => second.priority - first.priority;

/** Returns the app's only voice. It plays one cue at a time, highest priority first. */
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
    const cue = pendingCues.sort(compareByPriority).shift();
    const onEnd = () => {
      if (currentPlayback?.cue !== cue) return;
      stopCurrentCue();
      playNextCue();
    };
    currentPlayback = { cue, timer: setTimeout(onEnd, getLineTimeoutMs(cue)), stopLine: playLine({ ...cue, onEnd }) };
  };

  return {
    /** Cancels `staleCues` and queues `startedCues`. These interrupt a cue of lower priority, which is queued again if it is essential. */
    updateCues({ startedCues, staleCues, rate }) {
      const isStale = ({ key }) => staleCues.some((cue) => cue.key === key);
      const currentCue = currentPlayback?.cue;
      const isInterrupted = currentCue && startedCues.some((cue) => cue.priority > currentCue.priority);

      if (isInterrupted && currentCue.isEssential) pendingCues.push(currentCue);
      if (isInterrupted || (currentCue && isStale(currentCue))) stopCurrentCue();

      pendingCues = [...pendingCues.filter((cue) => !isStale(cue)), ...startedCues.map((cue) => ({ ...cue, rate }))];
      playNextCue();
    },
  };
};
