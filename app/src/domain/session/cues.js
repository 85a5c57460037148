import { PROMPTS } from '../../config/prompts';
import { getAedStep, getRestartPromptCount } from './aedGuide';
import { isGivingBreaths } from './cycles';
import { shouldSuggestHandsFree } from './input';
import { getReminder, getStep, isAtPushStep } from './narration';
import { isPacePromptCurrent } from './pace';
import { isInBreathBreak, isStandingClear } from './phase';
import { getCompletedRoundCount, isAnalysisDue, isSwapDue } from './rounds';
import { isAwaitingPlacement, shouldOfferTap } from './sensor';

export const CUE_PRIORITIES = { steps: 1, pace: 2, breaths: 3, aed: 4 };

/** The Pro view speaks only these steps of the AED Guide. */
const PRO_AED_PROMPTS = { standClear: PROMPTS.standClear, resume: PROMPTS.pushAgain };

/** `source` is 'clip' or 'speech'. Cues for the same `line` are distinct if their `occurrence` differs. */
export const createCue = ({ line, source, priority, occurrence = 0 }) => ({
  key: `${line.audioFile}:${occurrence}`,
  line,
  source,
  priority,
});

const createPromptCue = (session, prompt, priority, occurrence) => {
  const line = session.viewMode === 'pro' ? (prompt.brief ?? prompt) : prompt;
  return createCue({ line, source: 'speech', priority, occurrence });
};

const getAedStepCue = (session) => {
  const step = getAedStep(session);
  if (step === null) return null;
  if (session.viewMode === 'guided') return createCue({ line: step, source: 'clip', priority: CUE_PRIORITIES.aed });
  return step.id in PRO_AED_PROMPTS && createPromptCue(session, PRO_AED_PROMPTS[step.id], CUE_PRIORITIES.aed, step.id);
};

const getRestartCue = (session) => {
  const promptCount = getRestartPromptCount(session);
  return promptCount > 0 && createPromptCue(session, PROMPTS.restartAfterAed, CUE_PRIORITIES.aed, promptCount);
};

const getAnalysisCue = (session) =>
  isAnalysisDue(session) && createPromptCue(session, PROMPTS.letAedAnalyse, CUE_PRIORITIES.aed, getCompletedRoundCount(session));

const getBreathCue = (session) => {
  const prompt = isGivingBreaths(session) ? PROMPTS.giveBreaths : PROMPTS.pushAgain;
  return isInBreathBreak(session) && createPromptCue(session, prompt, CUE_PRIORITIES.breaths);
};

const getPaceCue = (session) => {
  if (!isPacePromptCurrent(session)) return null;
  return createPromptCue(session, session.pacePrompt.pace === 'fast' ? PROMPTS.slower : PROMPTS.faster, CUE_PRIORITIES.pace);
};

const getSwapCue = (session) => isSwapDue(session) && createPromptCue(session, PROMPTS.swapRescuers, CUE_PRIORITIES.breaths);

const getNarrationCue = (session) => {
  if (session.viewMode === 'pro' || session.aedGuide !== null) return null;
  return createCue({ line: getReminder(session) ?? getStep(session), source: 'clip', priority: CUE_PRIORITIES.steps });
};

const getPhonePlacementCue = (session) =>
  session.viewMode === 'guided' &&
  isAtPushStep(session) &&
  isAwaitingPlacement(session) &&
  createPromptCue(session, PROMPTS.placePhone, CUE_PRIORITIES.steps);

const getTapOfferCue = (session) => shouldOfferTap(session) && createPromptCue(session, PROMPTS.switchToTap, CUE_PRIORITIES.steps);

const getHandsFreeCue = (session) =>
  shouldSuggestHandsFree(session) && !session.hasAed && createPromptCue(session, PROMPTS.suggestHandsFree, CUE_PRIORITIES.steps);

const STAND_CLEAR_RULES = [getAedStepCue, getRestartCue];
const CPR_RULES = [
  getAedStepCue,
  getAnalysisCue,
  getBreathCue,
  getSwapCue,
  getPaceCue,
  getNarrationCue,
  getPhonePlacementCue,
  getTapOfferCue,
  getHandsFreeCue,
];

const listCues = (session) => {
  if (session?.status !== 'active' || session.isMuted) return [];
  const rules = isStandingClear(session) ? STAND_CLEAR_RULES : CPR_RULES;
  return rules.map((getCue) => getCue(session)).filter(Boolean);
};

const subtractCues = (cues, otherCues) => cues.filter((cue) => !otherCues.some((otherCue) => otherCue.key === cue.key));

/**
 * Compares two states of a session, either of which may be null. `startedCues` are to be spoken, highest priority first.
 * `staleCues` no longer apply and are to be cancelled. No cue about pushing starts during a breath break.
 */
export const diffCues = (previousSession, session) => {
  const previousCues = listCues(previousSession);
  const cues = listCues(session);
  return {
    startedCues: subtractCues(cues, previousCues).filter((cue) => cue.priority >= CUE_PRIORITIES.breaths || !isInBreathBreak(session)),
    staleCues: subtractCues(previousCues, cues),
  };
};
