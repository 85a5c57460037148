import { PROTOCOLS } from '../../config/protocols';
import { isSameRun } from '../rate';
import { logEvent } from './eventLog';
import { isInBreathBreak, isPerformingCpr } from './phase';

export const BREATH_BREAK_TIMEOUT_MS = 10000;

const PUSH_AGAIN_DELAY_MS = 7000;

/** This many consecutive compressions end a breath break. Fewer are treated as overshoot from the completed cycle. */
const BREAK_ENDING_RUN_LENGTH = 3;

export const getCycleTarget = ({ ageGroup, rescuers }) => {
  const protocol = PROTOCOLS[ageGroup];
  return rescuers === 2 ? protocol.compressionsPerCycle2 : protocol.compressionsPerCycle1;
};

export const describeRatio = (setup) => `${getCycleTarget(setup)} pushes, then ${PROTOCOLS[setup.ageGroup].breaths} breaths`;

export const getCycleNumber = (session) => session.totals.cycleCount + (isInBreathBreak(session) ? 0 : 1);

export const formatCycleProgress = (session) => `${session.cycleCompressions} / ${session.cycleTarget}`;

/** Returns true from the start of a breath break until "Push again". */
export const isGivingBreaths = (session) => isInBreathBreak(session) && session.breathBreak.elapsedMs < PUSH_AGAIN_DELAY_MS;

export const getBreathBreakRemainingMs = (session) =>
  isInBreathBreak(session) ? BREATH_BREAK_TIMEOUT_MS - session.breathBreak.elapsedMs : 0;

export const canConfirmBreaths = (session) => isPerformingCpr(session) && isInBreathBreak(session);

export const startCycle = (session, cycleCompressions = 0) => ({
  ...session,
  cycleCompressions,
  cycleTarget: getCycleTarget(session),
  breathBreak: null,
});

const completeCycle = (session) => {
  const nextSession = logEvent(session, 'cycle_end');
  return session.isHandsOnly ? startCycle(nextSession) : { ...nextSession, breathBreak: { elapsedMs: 0, runLength: 0 } };
};

const addCompressionToBreathBreak = (session) => {
  const runLength = session.breathBreak.runLength + 1;
  if (runLength === BREAK_ENDING_RUN_LENGTH) return startCycle(session, runLength);
  return { ...session, breathBreak: { ...session.breathBreak, runLength } };
};

export const addCompressionToCycle = (session) => {
  if (isInBreathBreak(session)) return addCompressionToBreathBreak(session);
  const nextSession = { ...session, cycleCompressions: session.cycleCompressions + 1 };
  return nextSession.cycleCompressions === session.cycleTarget ? completeCycle(nextSession) : nextSession;
};

/** On timeout, a run of compressions that is still in progress carries over into the next cycle. */
export const advanceBreathBreak = (session, elapsedMs) => {
  if (!isInBreathBreak(session)) return session;
  const breathBreak = {
    elapsedMs: session.breathBreak.elapsedMs + elapsedMs,
    runLength: isSameRun(session.totals.lastCompressionMs, session.offsetMs) ? session.breathBreak.runLength : 0,
  };
  return breathBreak.elapsedMs >= BREATH_BREAK_TIMEOUT_MS ? startCycle(session, breathBreak.runLength) : { ...session, breathBreak };
};

export const confirmBreaths = (session) => (canConfirmBreaths(session) ? startCycle(logEvent(session, 'breaths_done')) : session);

export const setHandsOnly = (session, isHandsOnly) => {
  const nextSession = { ...session, isHandsOnly };
  return isHandsOnly && isInBreathBreak(session) ? startCycle(nextSession, session.breathBreak.runLength) : nextSession;
};
