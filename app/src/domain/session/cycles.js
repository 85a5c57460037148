import { getCycleTarget } from '../../config/protocols';
import { EVENT_TYPES, PHASES } from '../../config/sessionModel';
import { addCompressionToMeasuredBreak, endPacedBreakIfDue, isInMeasuredBreak, startBreathBreak } from './breaths';
import { logEvent } from './eventLog';
import { addPacedBeat, closePacedStretch, isPacing, markPacedCycleComplete, startPacingIfDue } from './pacing';
import { isActive } from './phase';
import { hasBreathCycles } from './protocol';

/** Without breaths in cycles, the count starts again at 1 after the target. */
const incrementCount = (session, count) => (hasBreathCycles(session) ? count + 1 : (count % getCycleTarget(session)) + 1);

/** Returns the number of pushes before the next breath break, or Infinity if there are no breaks. */
export const getRemainingPushCount = (session) => {
  if (!hasBreathCycles(session)) return Infinity;
  return getCycleTarget(session) - (isPacing(session) ? session.pacing.count : session.cycleCompressions);
};

const completeMeasuredCycle = (session) => {
  const closedSession = closePacedStretch(session);
  const loggedSession = logEvent(closedSession, EVENT_TYPES.cycleEnd);
  return startBreathBreak(loggedSession, { isPaced: false });
};

const completePacedCycle = (session) => {
  const markedSession = markPacedCycleComplete(session);
  return startBreathBreak(markedSession, { isPaced: true });
};

/** Starts a breath break if the measured or the paced count is at or past the target. */
export const completeCycleIfDue = (session) => {
  if (session.phase !== PHASES.compressions || !hasBreathCycles(session)) return session;
  if (session.cycleCompressions >= getCycleTarget(session)) return completeMeasuredCycle(session);
  return getRemainingPushCount(session) <= 0 ? completePacedCycle(session) : session;
};

export const addCompressionToCycle = (session) => {
  if (isInMeasuredBreak(session)) return addCompressionToMeasuredBreak(session);
  return completeCycleIfDue({ ...session, cycleCompressions: incrementCount(session, session.cycleCompressions) });
};

/** Applies the metronome beat at the current offset. */
export const addBeatToCycle = (session) => {
  if (!isActive(session)) return session;
  const resumedSession = endPacedBreakIfDue(session);
  if (resumedSession.phase !== PHASES.compressions) return resumedSession;

  const pacingSession = startPacingIfDue(resumedSession);
  if (!isPacing(pacingSession)) return pacingSession;

  const countedSession = addPacedBeat(pacingSession, incrementCount(pacingSession, pacingSession.pacing.count));
  return completeCycleIfDue(countedSession);
};
