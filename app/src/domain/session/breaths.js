import { EVENT_TYPES, PHASES } from '../../config/sessionModel';
import { BEAT_INTERVAL_MS } from '../beat';
import { isSameRun } from '../rate';
import { logEvent } from './eventLog';
import { NOTICES, showNotice } from './notices';
import { resetPacedCycle } from './pacing';
import { enterPhase, isActive } from './phase';
import { getProtocol } from './protocol';
import { isCallLineDue, isStepActive, resumeStep } from './steps';

const BREATH_BREAK_TIMEOUT_MS = 10000;

/** By number of rescuers: the next cycle starts on this beat after the last push. */
const BREAK_BEAT_COUNTS = { 1: 13, 2: 9 };
const PUSH_AGAIN_LEAD_MS = 2 * BEAT_INTERVAL_MS;

/** Before "Push again", this many consecutive compressions end the break. Fewer are overshoot from the completed cycle. */
const BREAK_ENDING_RUN_LENGTH = 6;

const AIRWAY_CUE_DURATION_MS = 1200;

export const isInBreathBreak = (session) => session.phase === PHASES.breaths;

export const isInPacedBreak = (session) => isInBreathBreak(session) && session.breathBreak.isPaced;

export const isInMeasuredBreak = (session) => isInBreathBreak(session) && !session.breathBreak.isPaced;

export const getBreakDurationMs = (session) => BREAK_BEAT_COUNTS[session.rescuers] * BEAT_INTERVAL_MS;

/** Returns true from the start of a breath break until "Push again". */
export const isGivingBreaths = (session) =>
  isInBreathBreak(session) && session.phaseMs < Math.floor(getBreakDurationMs(session) - PUSH_AGAIN_LEAD_MS);

const isTechniquePreempted = (session) => isStepActive(session) || isCallLineDue(session) || session.aedGuide !== null;

/** `breathBreak.ageGroup` outlasts the break, and shows whose breath technique has been spoken. */
export const startBreathBreak = (session, { isPaced }) => {
  const ageGroup = isTechniquePreempted(session) ? session.breathBreak.ageGroup : session.ageGroup;
  return enterPhase({ ...session, breathBreak: { isPaced, carryCount: 0, ageGroup } }, PHASES.breaths);
};

/** After a measured break, a run in progress carries over into the next cycle. A paced break leaves the measured count as it is. */
export const endBreathBreak = (session) => {
  const { isPaced, carryCount } = session.breathBreak;
  const resetSession = resetPacedCycle({ ...session, cycleCompressions: isPaced ? session.cycleCompressions : carryCount });
  const pushingSession = enterPhase(resetSession, PHASES.compressions);
  return resumeStep(pushingSession);
};

export const endBreathBreakWithPrompt = (session) => {
  const pushingSession = endBreathBreak(session);
  return showNotice(pushingSession, NOTICES.pushAgain);
};

const setCarryCount = (session, carryCount) => ({ ...session, breathBreak: { ...session.breathBreak, carryCount } });

export const addCompressionToMeasuredBreak = (session) => {
  const carryCount = Math.min(session.breathBreak.carryCount + 1, session.run.length);
  const countedSession = setCarryCount(session, carryCount);
  if (!isGivingBreaths(session)) return endBreathBreakWithPrompt(countedSession);
  return carryCount < BREAK_ENDING_RUN_LENGTH ? countedSession : endBreathBreak(countedSession);
};

export const advanceMeasuredBreak = (session) => {
  if (!isInMeasuredBreak(session)) return session;
  const currentSession = isSameRun(session.totals.lastCompressionMs, session.offsetMs) ? session : setCarryCount(session, 0);
  return session.phaseMs >= BREATH_BREAK_TIMEOUT_MS ? endBreathBreak(currentSession) : currentSession;
};

/** Call at a beat. The tolerance of half a beat allows for beats that were realigned with the audio track during the break. */
export const endPacedBreakIfDue = (session) => {
  const isDue = isInPacedBreak(session) && session.phaseMs >= getBreakDurationMs(session) - BEAT_INTERVAL_MS / 2;
  return isDue ? endBreathBreakWithPrompt(session) : session;
};

export const confirmBreaths = (session) => {
  if (!isActive(session) || !isInBreathBreak(session)) return session;
  const loggedSession = logEvent(session, EVENT_TYPES.breathsDone);
  return endBreathBreakWithPrompt(loggedSession);
};

/** Returns the timing of breaths through an advanced airway: the number of the last one, and the progress to the next from 0 to 1. */
export const getAirwayBreath = (session) => {
  const intervalMs = getProtocol(session).airwayBreathIntervalMs;
  const breathNumber = Math.floor(session.phaseMs / intervalMs);
  const sinceBreathMs = session.phaseMs % intervalMs;
  return {
    breathNumber,
    intervalMs,
    isDue: breathNumber > 0 && sinceBreathMs < AIRWAY_CUE_DURATION_MS,
    progress: sinceBreathMs / intervalMs,
  };
};
