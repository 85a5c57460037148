/* A practice gets at most two findings: one on the rate, and one on the pauses. */
import { FINDING_IDS } from '../../config/review/model';
import { PACES } from '../../config/sessionModel';
import { findLastPractice } from '../historyList';
import { classifyRate, TARGET_RATE } from '../rate';
import { hasComparableRate } from '../recordCounts';
import { listRatedCompressions } from './rateChart';

const MIN_STEADY_PERCENTAGE = 80;
const MIN_FADING_DROP = 10;

/** The rate is uneven if each side of the target has at least this share of the compressions that missed it. */
const MIN_UNEVEN_SHARE = 0.3;

const calculateMeanRate = (rates) => Math.round(rates.reduce((sum, rate) => sum + rate, 0) / rates.length);

const findFading = (rates) => {
  const quarterCount = Math.ceil(rates.length / 4);
  const startRate = calculateMeanRate(rates.slice(0, quarterCount));
  const endRate = calculateMeanRate(rates.slice(-quarterCount));
  const hasLeftTarget = startRate >= TARGET_RATE.min && endRate < TARGET_RATE.min;
  return hasLeftTarget && startRate - endRate >= MIN_FADING_DROP ? { id: FINDING_IDS.fading, startRate, endRate } : null;
};

const classifyDistribution = (rates) => {
  const getPercentage = (count) => Math.round((100 * count) / rates.length);
  const fastRates = rates.filter((rate) => classifyRate(rate) === PACES.fast);
  const slowRates = rates.filter((rate) => classifyRate(rate) === PACES.slow);
  const offTargetCount = fastRates.length + slowRates.length;
  const fastPct = getPercentage(fastRates.length);
  const slowPct = getPercentage(slowRates.length);

  const isSteady = getPercentage(rates.length - offTargetCount) >= MIN_STEADY_PERCENTAGE;
  if (isSteady) return { id: FINDING_IDS.steadyRate, meanRate: calculateMeanRate(rates) };
  const isUneven = Math.min(fastRates.length, slowRates.length) >= MIN_UNEVEN_SHARE * offTargetCount;
  if (isUneven) return { id: FINDING_IDS.uneven, fastPct, slowPct };
  if (fastRates.length > slowRates.length) return { id: FINDING_IDS.tooFast, fastPct, meanRate: calculateMeanRate(fastRates) };
  return { id: FINDING_IDS.tooSlow, slowPct, meanRate: calculateMeanRate(slowRates) };
};

const classifyPauses = ({ longestPause, longPauseCount }) => {
  if (!longestPause?.durationMs) return { id: FINDING_IDS.noPauses };
  const longestPauseMs = longestPause.durationMs;
  return longPauseCount > 0
    ? { id: FINDING_IDS.longPauses, longestPauseMs, longPauseCount }
    : { id: FINDING_IDS.shortPauses, longestPauseMs };
};

/** Returns the findings of `review`, each an `id` with its figures. There are none if too little was measured. */
export const listPracticeFindings = (review) => {
  const rates = listRatedCompressions(review).map((compression) => compression.value);
  if (!hasComparableRate(review.record) || rates.length === 0) return [];
  return [findFading(rates) ?? classifyDistribution(rates), classifyPauses(review.metrics)];
};

/** Returns the latest practice with a comparable rate among those `records` that started before `record`, or null. */
export const findPreviousPractice = (records, record) => {
  const startMs = Date.parse(record.startedAt);
  const candidates = records.filter((candidate) => hasComparableRate(candidate) && Date.parse(candidate.startedAt) < startMs);
  return findLastPractice(candidates);
};
