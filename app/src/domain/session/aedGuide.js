/* The AED Guide of the guided view. The Pro view's rhythm check is its stand-clear steps, shown as one screen. */
import { AED_STEP_IDS, AED_STEP_ORDER, AED_STEPS, PADS_ATTACHED_STEP } from '../../config/aedSteps';
import { EVENT_TYPES, PHASES } from '../../config/sessionModel';
import { logEvent } from './eventLog';
import { NOTICES } from './notices';
import { resumeSession } from './pause';
import { isGuidedView } from './protocol';
import { isSensorMode } from './sensor';
import { restartCompressions, stopCompressions } from './transitions';

export const HANDS_OFF_LIMIT_MS = 10000;

const SETUP_TIMEOUT_MS = 60000;
const ANALYSIS_TIMEOUT_MS = 40000;

const STAND_CLEAR_STEP_IDS = [AED_STEP_IDS.standClear, AED_STEP_IDS.analyze, AED_STEP_IDS.shock];

export const isInAnalysis = (session) => session.phase === PHASES.analysis;

/** Returns the step that the guide shows, with its `id`, or null if the guide is closed. */
export const getAedStep = (session) => {
  if (session.aedGuide === null) return null;
  const { stepId, isReopened } = session.aedGuide;
  const step = isReopened ? PADS_ATTACHED_STEP : AED_STEPS[session.ageGroup][stepId];
  return { id: stepId, ...step, ...(isSensorMode(session) && step.withSensor) };
};

const setAedStep = (session, stepId, fields) => ({ ...session, aedGuide: { stepId, stepMs: 0, idleMs: 0, isReopened: false, ...fields } });

const getAdjacentStepId = (session, direction) => AED_STEP_ORDER[AED_STEP_ORDER.indexOf(session.aedGuide.stepId) + direction];

/** Logs an analysis and restarts the round, unless the last analysis still awaits its decision. */
export const logAnalysisOnce = (session) =>
  session.isAnalysisOpen ? session : logEvent({ ...session, isAnalysisOpen: true, roundMs: 0 }, EVENT_TYPES.aedAnalysis);

/** Logs the first arrival and starts the round. Like every use of the AED, it resumes a paused session. */
export const registerAed = (session) => {
  const activeSession = resumeSession(session);
  if (session.hasAed) return activeSession;
  return logEvent({ ...activeSession, hasAed: true, roundMs: 0 }, EVENT_TYPES.aedArrived, { viewMode: session.viewMode });
};

const canOpenGuide = (session) => !isInAnalysis(session) && session.phase !== PHASES.circulation;

const hasCompletedAnalysis = ({ totals, isAnalysisOpen }) => totals.analysisCount > (isAnalysisOpen ? 1 : 0);

/** After the first analysis the AED is attached, so the guide opens one step before "Stand clear". */
export const openAedGuide = (session) => {
  if (!canOpenGuide(session) || !isGuidedView(session)) return session;
  const isReopened = hasCompletedAnalysis(session);
  const equippedSession = registerAed(session);
  return setAedStep(equippedSession, isReopened ? AED_STEP_IDS.pads : AED_STEP_IDS.power, { isReopened });
};

/** The guided view logs the analysis at the next step, so that a "Stand clear" that is left at once logs none. */
export const startAnalysis = (session) => {
  if (!canOpenGuide(session)) return session;
  const equippedSession = registerAed(session);
  const stoppedSession = stopCompressions(equippedSession, PHASES.analysis);
  const clearSession = setAedStep(stoppedSession, AED_STEP_IDS.standClear);
  return isGuidedView(session) ? clearSession : logAnalysisOnce(clearSession);
};

/** Closes the guide and any analysis, and starts a round with a fresh cycle, announced by `notice`. */
export const startRound = (session, notice) =>
  restartCompressions({ ...session, aedGuide: null, isAnalysisOpen: false, roundMs: 0 }, notice);

export const closeAedGuide = (session) => (isInAnalysis(session) ? startRound(session, NOTICES.pushAgain) : { ...session, aedGuide: null });

/** The analysis stays open, so the next rhythm check belongs to it. */
export const pushWhileCharging = (session) =>
  isInAnalysis(session) ? restartCompressions({ ...session, aedGuide: null }, NOTICES.pushAgain) : session;

/** Moves one step forward or back. Only a decision leads to the last step. */
export const moveAedStep = (session, direction) => {
  const stepId = session.aedGuide && getAdjacentStepId(session, direction);
  if (!stepId || stepId === AED_STEP_IDS.resume) return session;

  const isStandClearStep = STAND_CLEAR_STEP_IDS.includes(stepId);
  const steppedSession = setAedStep(session, stepId);
  if (!isInAnalysis(session)) return isStandClearStep ? startAnalysis(session) : steppedSession;
  if (isStandClearStep) return logAnalysisOnce(steppedSession);

  const padsSession = setAedStep(session, stepId, { isReopened: hasCompletedAnalysis(session) });
  return restartCompressions(padsSession, NOTICES.pushAgain);
};

/** Returns the time until an untouched analysis ends by itself. */
export const getAnalysisRemainingMs = (session) => ANALYSIS_TIMEOUT_MS - session.aedGuide.idleMs;

export const advanceAedGuide = (session, elapsedMs) => {
  if (session.aedGuide === null) return session;
  const idleMs = session.aedGuide.idleMs + elapsedMs;
  const stepMs = session.aedGuide.stepMs + elapsedMs;
  if (isInAnalysis(session) && idleMs >= ANALYSIS_TIMEOUT_MS) return startRound(session, NOTICES.analysisTimeout);
  if (idleMs >= SETUP_TIMEOUT_MS) return closeAedGuide(session);

  const { durationMs = Infinity } = getAedStep(session);
  if (stepMs < durationMs) return { ...session, aedGuide: { ...session.aedGuide, idleMs, stepMs } };
  const steppedSession = setAedStep(session, getAdjacentStepId(session, 1), { idleMs, stepMs: stepMs - durationMs });
  return logAnalysisOnce(steppedSession);
};
