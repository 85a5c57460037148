import { hasComparableRate } from './recordCounts';

const MIN_RECORD_COUNT = 2;
const MAX_RECORD_COUNT = 10;

/**
 * Returns the data of the progress chart for `practices`, which are sorted newest first, or null if there is nothing to compare.
 * `records` are the last ten comparable practices, oldest first, and `bestRecord` is the best of those. The later one wins a tie.
 * `isPersonalBest` is true if no earlier practice, in the chart or not, was better than the last of `records`.
 */
export const getPracticeProgress = (practices) => {
  const comparableRecords = practices.filter(hasComparableRate);
  if (comparableRecords.length < MIN_RECORD_COUNT) return null;

  const [lastRecord] = comparableRecords;
  const records = comparableRecords.slice(0, MAX_RECORD_COUNT).reverse();
  return {
    records,
    bestRecord: records.reduce((bestRecord, record) => (record.inTargetPct >= bestRecord.inTargetPct ? record : bestRecord)),
    isPersonalBest: comparableRecords.every((record) => record.inTargetPct <= lastRecord.inTargetPct),
    includesLastPractice: lastRecord === practices[0],
  };
};
