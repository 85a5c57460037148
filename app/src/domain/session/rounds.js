/** A round is the CPR time between two analyses or, before an AED arrives, between two rescuer swaps. */
export const ROUND_DURATION_MS = 120000;
export const REMINDER_DURATION_MS = 30000;

const WARNING_LEAD_MS = 15000;
const SWAP_PROMPT_DURATION_MS = 12000;

export const getCompletedRoundCount = (session) => Math.floor(session.roundMs / ROUND_DURATION_MS);

const hasRoundJustEnded = (session, windowMs) => getCompletedRoundCount(session) > 0 && session.roundMs % ROUND_DURATION_MS < windowMs;

const isSwapScheduled = (session) => session.rescuers === 2 && !session.hasAed;

/** Stays true until an analysis restarts the round. */
export const isAnalysisDue = (session) => session.hasAed && getCompletedRoundCount(session) > 0;

export const isAnalysisReminderDue = (session) => session.hasAed && hasRoundJustEnded(session, REMINDER_DURATION_MS);

export const isSwapDue = (session) => isSwapScheduled(session) && hasRoundJustEnded(session, SWAP_PROMPT_DURATION_MS);

/** Returns the time until the next analysis or swap, or null if neither is scheduled. It is negative once an analysis is overdue. */
export const getRoundRemainingMs = (session) => {
  if (session.hasAed) return ROUND_DURATION_MS - session.roundMs;
  return isSwapScheduled(session) ? ROUND_DURATION_MS - (session.roundMs % ROUND_DURATION_MS) : null;
};

export const isRoundEnding = (session) => {
  const remainingMs = getRoundRemainingMs(session);
  return remainingMs !== null && remainingMs > 0 && remainingMs <= WARNING_LEAD_MS;
};

/** An analysis that still has no decision when the round is ending is over, so the next one is logged as new. */
export const advanceRound = (session, elapsedMs) => {
  const roundMs = session.roundMs + elapsedMs;
  return { ...session, roundMs, isAnalysisOpen: session.isAnalysisOpen && roundMs < ROUND_DURATION_MS - WARNING_LEAD_MS };
};
