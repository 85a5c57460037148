import { getCycleTarget } from '../../config/protocols';
import { isSameRun } from '../rate';
import { isInBreathBreak, isInMeasuredBreak } from './breaths';
import { isPacing } from './pacing';
import { hasBreathCycles, isGuidedView } from './protocol';
import { addEventToTotals } from './totals';

/** Returns true while the app paces and the last tap is more than 2 s old. */
export const isFollowingBeat = (session) =>
  isPacing(session) && !isInMeasuredBreak(session) && !isSameRun(session.totals.lastCompressionMs, session.offsetMs);

const getMeasuredCounts = (session) => ({
  count: session.cycleCompressions,
  cycleNumber: session.totals.cycleCount + (isInMeasuredBreak(session) ? 0 : 1),
  total: session.totals.compressionCount,
  isEstimate: false,
});

const getPacedCounts = (session) => {
  const { count, interval } = session.pacing;
  const totals = interval ? addEventToTotals(session.totals, interval) : session.totals;
  const isCycleCounted = isInBreathBreak(session) && Boolean(interval?.isCycle);
  return {
    count,
    cycleNumber: totals.cycleCount + totals.pacedCycleCount + (isCycleCounted ? 0 : 1),
    total: totals.compressionCount + totals.pacedBeatCount,
    isEstimate: totals.pacedBeatCount > 0,
  };
};

/** Returns the figures of Live Session: `count` of `target`, `cycleNumber` (null without breaths in cycles), `total` and `isEstimate`. */
export const getCounters = (session) => {
  const keepsMeasuredCounts = isGuidedView(session) && session.hasMeasuredRun;
  const counts = isFollowingBeat(session) && !keepsMeasuredCounts ? getPacedCounts(session) : getMeasuredCounts(session);
  const target = getCycleTarget(session);
  return { ...counts, target, count: Math.min(counts.count, target), cycleNumber: hasBreathCycles(session) ? counts.cycleNumber : null };
};
