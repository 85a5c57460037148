import { PROMPT_IDS } from './prompts';

/**
 * Returns the voice queue's cue for a prompt that has a line. Two cues with the same `key` are one utterance.
 * After an interruption, an essential cue is spoken again if it still applies.
 */
export const createCue = ({ id, voiceLine, priority = 0, prefersClip = false, occurrence = 0 }) => ({
  key: `${voiceLine.audioFile}:${occurrence}`,
  voiceLine,
  prefersClip,
  priority,
  isEssential: id !== PROMPT_IDS.coaching,
});

const listCues = (prompts) => prompts.filter((prompt) => prompt.voiceLine).map(createCue);

const subtractCues = (cues, otherCues) => cues.filter((cue) => !otherCues.some((otherCue) => otherCue.key === cue.key));

/** Compares two lists of active prompts. `startedCues` are to be spoken, highest priority first, and `staleCues` are to be canceled. */
export const diffCues = (previousPrompts, prompts) => {
  const previousCues = listCues(previousPrompts);
  const cues = listCues(prompts);
  return { startedCues: subtractCues(cues, previousCues), staleCues: subtractCues(previousCues, cues) };
};

export const getMinCuePriority = (prompts) => prompts.find((prompt) => prompt.isExclusive)?.priority ?? 0;
