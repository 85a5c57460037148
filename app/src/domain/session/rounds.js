/** A round is the CPR time between two AED analyses or, before an AED arrives, between two rescuer swaps. */
const ROUND_DURATION_MS = 120000;
const SWAP_PROMPT_DURATION_MS = 12000;

export const getCompletedRoundCount = (session) => Math.floor(session.roundMs / ROUND_DURATION_MS);

export const isSwapScheduled = (session) => session.rescuers === 2 && !session.hasAed;

/** Stays true until an analysis restarts the round. */
export const isAnalysisDue = (session) => session.hasAed && getCompletedRoundCount(session) > 0;

export const isSwapDue = (session) =>
  isSwapScheduled(session) && getCompletedRoundCount(session) > 0 && session.roundMs % ROUND_DURATION_MS < SWAP_PROMPT_DURATION_MS;

/** Returns the seconds until the next analysis or swap, or null if neither is scheduled. */
export const getRoundRemainingSec = (session) => {
  if (!session.hasAed && !isSwapScheduled(session)) return null;
  return isAnalysisDue(session) ? 0 : Math.ceil((ROUND_DURATION_MS - (session.roundMs % ROUND_DURATION_MS)) / 1000);
};

/** The ratio for `rescuers` applies from the next cycle. The swap timer restarts, and the analysis timer does not. */
export const setRescuers = (session, rescuers) => {
  if (rescuers === session.rescuers) return session;
  return { ...session, rescuers, roundMs: session.hasAed ? session.roundMs : 0 };
};
