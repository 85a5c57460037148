import { PHASES } from '../../../config/sessionModel';
import { isInProgress, isPaused } from '../phase';
import * as aedPrompts from './aedPrompts';
import * as breathPrompts from './breathPrompts';
import * as pushPrompts from './pushPrompts';
import * as stoppedPrompts from './stoppedPrompts';

/**
 * @typedef {object} Prompt Something that the session currently tells or offers the rescuer.
 * @property {string} id A value of PROMPT_IDS.
 * @property {number} priority A prompt with a higher value interrupts the voice of a lower one.
 * @property {{ text, detail, image, backgroundColor }} [card] What the guided view shows if no earlier prompt has a card.
 * @property {{ speech, audioFile }} [voiceLine] What is spoken when the prompt becomes active.
 * @property {boolean} [prefersClip] True if the line plays its clip, and false or absent if it uses the speech engine.
 * @property {number} [occurrence] The line is spoken again whenever this changes.
 * @property {boolean} [isExclusive] True if the lines of lower priority wait until this prompt is inactive.
 */

// Each table lists its prompts from the most to the least important. A rule returns the prompt's fields, or a falsy value if it is inactive.

const PAUSE_RULES = { paused: stoppedPrompts.getPausePrompt };

const CIRCULATION_RULES = { recovery: stoppedPrompts.getRecoveryPrompt };

const ANALYSIS_RULES = {
  handsOffAlarm: aedPrompts.getHandsOffAlarmPrompt,
  aedStep: aedPrompts.getAedStepPrompt,
  awaitRestart: aedPrompts.getAwaitRestartPrompt,
  swap: aedPrompts.getSwapPrompt,
};

const CPR_RULES = {
  giveBreaths: breathPrompts.getGiveBreathsPrompt,
  analysisTimeout: aedPrompts.getAnalysisTimeoutPrompt,
  pushAgain: breathPrompts.getPushAgainPrompt,
  confirmBreaths: breathPrompts.getConfirmBreathsPrompt,
  resumeAfterDecision: aedPrompts.getResumePrompt,
  step: pushPrompts.getStepPrompt,
  aedStep: aedPrompts.getAedStepPrompt,
  awaitAnalysis: aedPrompts.getAwaitAnalysisPrompt,
  undoShock: aedPrompts.getUndoShockPrompt,
  analysisReminder: aedPrompts.getAnalysisReminderPrompt,
  analysisDue: aedPrompts.getAnalysisDuePrompt,
  roundEnding: aedPrompts.getRoundEndingPrompt,
  swap: aedPrompts.getSwapPrompt,
  airwayBreath: breathPrompts.getAirwayBreathPrompt,
  pace: pushPrompts.getPacePrompt,
  call: pushPrompts.getCallPrompt,
  openingBreath: breathPrompts.getOpeningBreathPrompt,
  breathTechnique: breathPrompts.getBreathTechniquePrompt,
  placePhone: pushPrompts.getPlacePhonePrompt,
  switchToTap: pushPrompts.getSwitchToTapPrompt,
  coaching: pushPrompts.getCoachingPrompt,
  keepPushing: pushPrompts.getKeepPushingPrompt,
};

const ALL_RULES = { ...PAUSE_RULES, ...CIRCULATION_RULES, ...ANALYSIS_RULES, ...CPR_RULES };

export const PROMPT_IDS = Object.fromEntries(Object.keys(ALL_RULES).map((id) => [id, id]));

const getRules = (session) => {
  if (isPaused(session)) return PAUSE_RULES;
  if (session.phase === PHASES.circulation) return CIRCULATION_RULES;
  return session.phase === PHASES.analysis ? ANALYSIS_RULES : CPR_RULES;
};

/** Returns the active Prompts of `session`, most important first. The card, the buttons and the voice all read this list. */
export const getActivePrompts = (session) => {
  if (!isInProgress(session)) return [];
  const rules = Object.entries(getRules(session));
  return rules.flatMap(([id, getPrompt], index) => {
    const fields = getPrompt(session);
    return fields ? [{ id, priority: rules.length - index, ...fields }] : [];
  });
};
