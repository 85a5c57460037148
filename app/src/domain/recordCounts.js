const MIN_MEASURED_COMPRESSIONS = 15;

/** Returns false if `record` is mostly an estimate, with too few measured compressions for their count or rate to describe it. */
export const hasMeasuredFigures = ({ totalCompressions, estimatedCompressions }) =>
  estimatedCompressions === 0 || totalCompressions - estimatedCompressions >= MIN_MEASURED_COMPRESSIONS;

/** Returns true if `record` has a rate from enough compressions to judge a practice by. Three well-timed taps would score 100%. */
export const hasComparableRate = ({ inTargetPct, totalCompressions, estimatedCompressions }) =>
  inTargetPct !== null && totalCompressions - estimatedCompressions >= MIN_MEASURED_COMPRESSIONS;

/** Returns the counts to display: the measured ones, or the totals with `isEstimate` set if `record` has no measured figures. */
export const getDisplayedCounts = (record) => {
  const { totalCompressions, estimatedCompressions, cyclesCompleted, estimatedCycles } = record;
  if (!hasMeasuredFigures(record)) return { compressionCount: totalCompressions, cycleCount: cyclesCompleted, isEstimate: true };
  return { compressionCount: totalCompressions - estimatedCompressions, cycleCount: cyclesCompleted - estimatedCycles, isEstimate: false };
};
