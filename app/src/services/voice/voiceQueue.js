const compareByPriority = (first, second) => second.priority - first.priority;

/** Returns the app's only voice. It plays one cue at a time, highest priority first. */
export const createVoiceQueue = (voiceLinePlayer) => {
  let pendingCues = [];
  let currentCue = null;
  let currentMinPriority = 0;

  const playNextCue = () => {
    pendingCues.sort(compareByPriority);
    const hasPlayableCue = pendingCues.some((cue) => cue.priority >= currentMinPriority);
    currentCue = hasPlayableCue ? pendingCues.shift() : null;
    if (currentCue === null) return;

    const { voiceLine, prefersClip, rate } = currentCue;
    voiceLinePlayer.play({ voiceLine, prefersClip, rate, onEnd: playNextCue });
  };

  const stopCurrentCue = () => {
    currentCue = null;
    voiceLinePlayer.stop();
  };

  return {
    /**
     * Cancels `staleCues` and queues `startedCues`. These interrupt a cue of lower priority, which is queued again if it is essential.
     * A cue below `minPriority` stays queued until a later update lowers that value.
     */
    updateCues({ startedCues, staleCues, minPriority = 0, rate }) {
      currentMinPriority = minPriority;
      const isStale = ({ key }) => staleCues.some((cue) => cue.key === key);
      const isInterrupted = currentCue && startedCues.some((cue) => cue.priority > currentCue.priority);

      if (isInterrupted && currentCue.isEssential) pendingCues.push(currentCue);
      if (isInterrupted || (currentCue && isStale(currentCue))) stopCurrentCue();

      pendingCues = [...pendingCues.filter((cue) => !isStale(cue)), ...startedCues.map((cue) => ({ ...cue, rate }))];
      if (currentCue === null) playNextCue();
    },
  };
};
