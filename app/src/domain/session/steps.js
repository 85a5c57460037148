/* The steps of the guided view. The opening ends at the push step. An earlier step can be shown again later, while CPR continues. */
import { OPENING_BREATHS, PRACTICE_CALL_STEP, STEP_IDS } from '../../config/protocols';
import { GUIDELINES, PHASES } from '../../config/sessionModel';
import { getMaxClipDurationMs } from '../../config/voiceLines';
import { hasNotice, NOTICES, showNotice } from './notices';
import { enterPhase } from './phase';
import { getProtocol, isGuidedView } from './protocol';

const listSteps = (session) => {
  const { steps } = getProtocol(session);
  return steps
    .filter((step) => step.id !== STEP_IDS.openingBreaths || session.guideline === GUIDELINES.erc)
    .map((step) => (step.id === STEP_IDS.call && session.isPractice ? PRACTICE_CALL_STEP : step));
};

export const findStep = (session, stepId) => listSteps(session).find((step) => step.id === stepId);

export const getStep = (session) => findStep(session, session.stepId);

/** Returns true in the phases in which a step can hold the card. */
const isStepPhase = ({ phase }) => phase === PHASES.opening || phase === PHASES.compressions;

export const isStepActive = (session) => isGuidedView(session) && isStepPhase(session) && session.stepMs < getStep(session).durationMs;

export const isGivingOpeningBreaths = (session) => session.stepId === STEP_IDS.openingBreaths;

/** Returns the number of the current opening breath, or 0 during the introduction. */
export const getOpeningBreathNumber = ({ stepMs }) =>
  Math.max(0, 1 + Math.floor((stepMs - OPENING_BREATHS.introductionMs) / OPENING_BREATHS.intervalMs));

const isStepNeeded = (session, step) => {
  if (step.id === STEP_IDS.call) return session.callPressedAt === null;
  return step.id !== STEP_IDS.openingBreaths || session.phase === PHASES.opening;
};

/** Returns the steps after the current one if `direction` is 1, or those before it, nearest first, if it is -1. */
const listAdjacentSteps = (session, direction) => {
  const steps = listSteps(session);
  const orderedSteps = direction > 0 ? steps : steps.toReversed();
  const stepIndex = orderedSteps.findIndex((step) => step.id === session.stepId);
  return orderedSteps.slice(stepIndex + 1).filter((step) => isStepNeeded(session, step));
};

export const getOpeningRemainingMs = (session) => {
  const stepsBeforePush = [getStep(session), ...listAdjacentSteps(session, 1)].slice(0, -1);
  return stepsBeforePush.reduce((sum, step) => sum + step.durationMs, 0) - session.stepMs;
};

const showStep = (session, stepId, stepMs = 0) => {
  const steppedSession = { ...session, stepId, stepMs };
  const endsOpening = stepId === STEP_IDS.push && session.phase === PHASES.opening;
  return endsOpening ? enterPhase(steppedSession, PHASES.compressions) : steppedSession;
};

export const moveStep = (session, direction) => {
  const [step] = listAdjacentSteps(session, direction);
  return step && isGuidedView(session) && isStepPhase(session) ? showStep(session, step.id) : session;
};

/** Goes to the push step without speaking it. If that skips the call step, its line is still spoken. */
export const skipSteps = (session) => {
  const isBeforeCallEnd = session.phase === PHASES.opening && [STEP_IDS.check, STEP_IDS.call].includes(session.stepId);
  const pushingSession = showStep(session, STEP_IDS.push, findStep(session, STEP_IDS.push).durationMs);
  return isBeforeCallEnd && session.callPressedAt === null ? showNotice(pushingSession, NOTICES.call) : pushingSession;
};

export const isCallLineDue = (session) => hasNotice(session, NOTICES.call) && isGuidedView(session) && session.callPressedAt === null;

/** The line of a skipped call step waits for an active step, so its notice must not expire meanwhile. */
export const postponeCallLine = (session) =>
  isCallLineDue(session) && isStepActive(session) ? showNotice(session, NOTICES.call) : session;

export const showHandsStep = (session) => (isGuidedView(session) ? showStep(session, STEP_IDS.hands) : session);

export const advanceSteps = (session, elapsedMs) => {
  if (!isStepPhase(session)) return session;
  const stepMs = session.stepMs + elapsedMs;
  if (session.stepId === STEP_IDS.push || stepMs < getStep(session).durationMs) return { ...session, stepMs };

  const [nextStep] = listAdjacentSteps(session, 1);
  const isHandsStepUnseen = session.stepId === STEP_IDS.hands && session.isInBackground;
  return showStep({ ...session, isHandsStepUnseen }, nextStep.id, stepMs - getStep(session).durationMs);
};

/** The voice cannot resume in mid-line. After a break, a step therefore ends if its line had time to finish, and otherwise restarts. */
export const resumeStep = (session) => {
  if (!isStepActive(session) || isGivingOpeningBreaths(session)) return session;
  const step = getStep(session);
  return session.stepMs < getMaxClipDurationMs(step) ? showStep(session, step.id) : advanceSteps(session, step.durationMs - session.stepMs);
};

/** A hands step that passed in the background is repeated on return. */
export const setInBackground = (session, isInBackground) => {
  if (isInBackground || !session.isHandsStepUnseen) return { ...session, isInBackground };
  return showHandsStep({ ...session, isInBackground, isHandsStepUnseen: false });
};
