import { AED_STEP_INDEXES, AED_STEPS, LIFT_PHONE_STEP, PADS_ATTACHED_STEP } from '../../config/aedSteps';
import { clamp } from '../../helpers/math';
import { startCycle } from './cycles';
import { logEvent } from './eventLog';
import { resumeSession } from './lifecycle';
import { PUSH_STEP_INDEX, showStep } from './narration';
import { isStandingClear } from './phase';
import { markPhoneLifted } from './sensor';

const RESTART_PROMPT_DELAY_MS = 30000;
const RESTART_PROMPT_INTERVAL_MS = 10000;

/** The last step closes itself, because the rescuer's hands are back on the chest. */
const RESUME_STEP_DURATION_MS = 10000;

const INITIAL_GUIDE = { stepIndex: AED_STEP_INDEXES.power, idleMs: 0, isReopened: false, isAnalysisLogged: false, isShockLogged: false };

const isAtAedStep = (session, stepId) => session.aedGuide?.stepIndex === AED_STEP_INDEXES[stepId];

const updateGuide = (session, changes) => ({ ...session, aedGuide: { ...(session.aedGuide ?? INITIAL_GUIDE), ...changes } });

const logAnalysisOnce = (session) => {
  if (session.aedGuide.isAnalysisLogged) return session;
  return updateGuide({ ...logEvent(session, 'aed_analyse'), roundMs: 0 }, { isAnalysisLogged: true });
};

const restartCpr = (session) => ({ ...startCycle(showStep(markPhoneLifted(session), PUSH_STEP_INDEX)), roundMs: 0 });

/** Returns the step that the guide shows, or null if it is closed. */
export const getAedStep = (session) => {
  if (session.aedGuide === null) return null;
  if (isAtAedStep(session, 'standClear') && session.inputMode === 'sensor') return LIFT_PHONE_STEP;
  if (isAtAedStep(session, 'pads') && session.aedGuide.isReopened) return PADS_ATTACHED_STEP;
  return AED_STEPS[session.ageGroup][session.aedGuide.stepIndex];
};

/** Opens the guide at `stepIndex` and resumes a paused session. Only `recordShockDecision` leads to the last step, which is final. */
export const showAedStep = (session, stepIndex) => {
  if (isAtAedStep(session, 'resume')) return session;
  const next = updateGuide(resumeSession(session), {
    stepIndex: clamp(stepIndex, 0, AED_STEP_INDEXES.shock),
    idleMs: 0,
    isReopened: false,
  });
  if (!isStandingClear(next)) return updateGuide(next, { isAnalysisLogged: false });
  return stepIndex >= AED_STEP_INDEXES.analyse ? logAnalysisOnce(next) : next;
};

/** After the first analysis the AED is attached, so the guide opens one step before "stand clear". */
export const openAedGuide = (session) => {
  const sessionWithAed = session.hasAed ? session : { ...logEvent(session, 'aed_arrived'), hasAed: true, roundMs: 0 };
  if (session.totals.analysisCount === 0) return showAedStep(sessionWithAed, AED_STEP_INDEXES.power);
  return updateGuide(showAedStep(sessionWithAed, AED_STEP_INDEXES.pads), { isReopened: true });
};

export const closeAedGuide = (session) => ({ ...(isStandingClear(session) ? restartCpr(session) : session), aedGuide: null });

export const recordShockDecision = (session, { isShockDelivered }) => {
  if (!isAtAedStep(session, 'shock')) return session;
  const nextSession = isShockDelivered ? logEvent(session, 'shock') : session;
  return updateGuide(restartCpr(nextSession), { stepIndex: AED_STEP_INDEXES.resume, idleMs: 0, isShockLogged: isShockDelivered });
};

export const registerAedGuideTouch = (session) => (isStandingClear(session) ? updateGuide(session, { idleMs: 0 }) : session);

export const advanceAedGuide = (session, elapsedMs) => {
  if (session.aedGuide === null) return session;
  const idleMs = session.aedGuide.idleMs + elapsedMs;
  return isAtAedStep(session, 'resume') && idleMs >= RESUME_STEP_DURATION_MS ? closeAedGuide(session) : updateGuide(session, { idleMs });
};

/** Returns how many restart prompts have fallen due since the last touch on a stand-clear step. */
export const getRestartPromptCount = (session) => {
  if (!isStandingClear(session) || session.aedGuide.idleMs < RESTART_PROMPT_DELAY_MS) return 0;
  return 1 + Math.floor((session.aedGuide.idleMs - RESTART_PROMPT_DELAY_MS) / RESTART_PROMPT_INTERVAL_MS);
};
