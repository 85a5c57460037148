import { AED_STEP_IDS, AED_STEPS } from '../../../config/aedSteps';
import { PROMPTS } from '../../../config/prompts';
import { PHASES } from '../../../config/sessionModel';
import { getAedStep, HANDS_OFF_LIMIT_MS, isInAnalysis } from '../aedGuide';
import { hasNotice, NOTICES } from '../notices';
import { isGuidedView } from '../protocol';
import { getCompletedRoundCount, isAnalysisDue, isAnalysisReminderDue, isRoundEnding, isSwapDue } from '../rounds';
import { isSensorMode } from '../sensor';
import { isCallLineDue } from '../steps';
import { createCard, getVoiceLineForView } from './content';

const RESTART_PROMPT_INTERVAL_MS = 10000;

/** During the opening and its call line the guide is only shown, so that whoever is at the chest hears those. */
const isGuideSpoken = (session) => session.aedGuide !== null && session.phase !== PHASES.opening && !isCallLineDue(session);

export const getAedStepPrompt = (session) => {
  if (!isGuideSpoken(session)) return null;
  if (isGuidedView(session)) return { voiceLine: getAedStep(session), prefersClip: true };
  return { voiceLine: isSensorMode(session) ? PROMPTS.handsOffWithSensor : PROMPTS.handsOff };
};

export const getAwaitAnalysisPrompt = (session) => {
  if (session.aedGuide?.stepId !== AED_STEP_IDS.pads) return null;
  return isGuideSpoken(session) ? { voiceLine: PROMPTS.awaitAnalysis, prefersClip: true } : {};
};

export const getAwaitRestartPrompt = (session) => {
  const { stepId, stepMs } = session.aedGuide;
  const occurrence = Math.floor(stepMs / RESTART_PROMPT_INTERVAL_MS);
  return isGuidedView(session) && stepId === AED_STEP_IDS.shock && occurrence > 0 && { voiceLine: PROMPTS.awaitRestart, occurrence };
};

export const getHandsOffAlarmPrompt = (session) => {
  const occurrence = Math.floor(session.phaseMs / HANDS_OFF_LIMIT_MS);
  return !isGuidedView(session) && occurrence > 0 && { voiceLine: PROMPTS.handsOffAlarm, occurrence };
};

export const getAnalysisTimeoutPrompt = (session) =>
  hasNotice(session, NOTICES.analysisTimeout) && { card: createCard(session, PROMPTS.analysisTimeout), voiceLine: PROMPTS.analysisTimeout };

/** The last step of the AED Guide. */
export const getResumePrompt = (session) => {
  if (!hasNotice(session, NOTICES.decision)) return null;
  const step = AED_STEPS[session.ageGroup].resume;
  return isGuidedView(session) ? { card: createCard(session, step), voiceLine: step, prefersClip: true } : { voiceLine: PROMPTS.pushAgain };
};

export const getUndoShockPrompt = (session) => hasNotice(session, NOTICES.shockLogged) && {};

export const getAnalysisReminderPrompt = (session) => {
  if (!isAnalysisReminderDue(session)) return null;
  const prompt = isSensorMode(session) ? PROMPTS.analysisReminderWithSensor : PROMPTS.analysisReminder;
  return {
    card: createCard(session, prompt),
    voiceLine: getVoiceLineForView(session, prompt),
    occurrence: getCompletedRoundCount(session),
  };
};

export const getAnalysisDuePrompt = (session) => isAnalysisDue(session) && {};

export const getRoundEndingPrompt = (session) =>
  !isGuidedView(session) && isRoundEnding(session) && { voiceLine: session.rescuers === 2 ? PROMPTS.prepareSwap : PROMPTS.prepareCheck };

/** Rescuers who pushed during an open analysis, as while charging, have already swapped for it. */
const isAtNewAnalysis = (session) => isInAnalysis(session) && !(session.isAnalysisOpen && session.roundMs > 0);

/** A bystander may follow the AED without touching the phone, so the guided view also says to swap with the reminder. */
export const getSwapPrompt = (session) => {
  const isAtAnalysis = isAtNewAnalysis(session) || (isGuidedView(session) && isAnalysisReminderDue(session));
  if (session.rescuers !== 2 || !(isAtAnalysis || isSwapDue(session))) return null;
  const occurrence = isInAnalysis(session) ? 0 : getCompletedRoundCount(session);
  return { card: createCard(session, PROMPTS.swapRescuers), voiceLine: getVoiceLineForView(session, PROMPTS.swapRescuers), occurrence };
};
