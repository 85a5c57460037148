import { AED_STEP_IDS, AED_STEPS } from '../../../config/aedSteps';
import { PROMPTS } from '../../../config/prompts';
import { getAedStep, HANDS_OFF_LIMIT_MS, isInAnalysis } from '../aedGuide';
import { hasNotice, NOTICES } from '../notices';
import { isGuidedView } from '../protocol';
import { getCompletedRoundCount, isAnalysisDue, isAnalysisReminderDue, isRoundEnding, isSwapDue } from '../rounds';
import { isSensorMode } from '../sensor';
import { createCard, getVoiceLineForView } from './content';

const RESTART_PROMPT_INTERVAL_MS = 10000;

export const getAedStepPrompt = (session) => {
  if (session.aedGuide === null) return null;
  if (isGuidedView(session)) return { voiceLine: getAedStep(session), prefersClip: true };
  return { voiceLine: isSensorMode(session) ? PROMPTS.handsOffWithSensor : PROMPTS.handsOff };
};

export const getAwaitAnalysisPrompt = (session) =>
  session.aedGuide?.stepId === AED_STEP_IDS.pads && { voiceLine: PROMPTS.awaitAnalysis, prefersClip: true };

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

/** A bystander may follow the AED without touching the phone, so the guided view also says to swap with the reminder. */
export const getSwapPrompt = (session) => {
  const isAtAnalysis = isInAnalysis(session) || (isGuidedView(session) && isAnalysisReminderDue(session));
  if (session.rescuers !== 2 || !(isAtAnalysis || isSwapDue(session))) return null;
  const occurrence = isInAnalysis(session) ? 0 : getCompletedRoundCount(session);
  return { card: createCard(session, PROMPTS.swapRescuers), voiceLine: getVoiceLineForView(session, PROMPTS.swapRescuers), occurrence };
};
