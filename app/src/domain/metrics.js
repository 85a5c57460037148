import { classifyRate, isSameRun } from './rate';

/** Running totals over a session's events. A live session updates them per event, so no metric needs the full event log. */
export const EMPTY_TOTALS = {
  compressionCount: 0,
  cycleCount: 0,
  analysisCount: 0,
  shockCount: 0,
  ratedCount: 0,
  rateSum: 0,
  inTargetCount: 0,
  handsOnMs: 0,
  longestPauseMs: 0,
  firstCompressionMs: null,
  lastCompressionMs: null,
  firstShockMs: null,
};

const addCompression = (totals, { at, value: rate }) => {
  const intervalMs = at - (totals.lastCompressionMs ?? at);
  const isHandsOn = isSameRun(totals.lastCompressionMs, at);
  return {
    ...totals,
    compressionCount: totals.compressionCount + 1,
    ratedCount: totals.ratedCount + (rate === null ? 0 : 1),
    rateSum: totals.rateSum + (rate ?? 0),
    inTargetCount: totals.inTargetCount + (classifyRate(rate) === 'good' ? 1 : 0),
    handsOnMs: totals.handsOnMs + (isHandsOn ? intervalMs : 0),
    longestPauseMs: Math.max(totals.longestPauseMs, isHandsOn ? 0 : intervalMs),
    firstCompressionMs: totals.firstCompressionMs ?? at,
    lastCompressionMs: at,
  };
};

export const addEventToTotals = (totals, event) => {
  switch (event.type) {
    case 'compression':
      return addCompression(totals, event);
    case 'cycle_end':
      return { ...totals, cycleCount: totals.cycleCount + 1 };
    case 'aed_analyse':
      return { ...totals, analysisCount: totals.analysisCount + 1 };
    case 'shock':
      return { ...totals, shockCount: totals.shockCount + 1, firstShockMs: totals.firstShockMs ?? event.at };
    default:
      return totals;
  }
};

const calculatePercentage = (numerator, denominator) => (denominator > 0 ? Math.round((100 * numerator) / denominator) : null);

/** Returns the compression fraction from the first compression to `offsetMs`, pauses included, or null with fewer than 2 compressions. */
export const calculateHandsOnPct = (totals, offsetMs) =>
  totals.compressionCount < 2 ? null : calculatePercentage(totals.handsOnMs, offsetMs - totals.firstCompressionMs);

/** Returns the metrics that are derived from the `events` of an ended session. A metric that does not apply is null. */
export const calculateEventMetrics = (events) => {
  const totals = events.reduce(addEventToTotals, EMPTY_TOTALS);
  const endMs = events.at(-1)?.at;
  const finalPauseMs = isSameRun(totals.lastCompressionMs, endMs) ? 0 : endMs - totals.lastCompressionMs;
  return {
    handsOnPct: calculateHandsOnPct(totals, endMs),
    longestPauseMs: totals.compressionCount < 2 ? null : Math.max(totals.longestPauseMs, finalPauseMs),
    firstShockMs: totals.firstShockMs,
  };
};
