/* The wording of a review's figures, which the Summary, Session Detail and the handover share. */
import {
  formatCount,
  formatDuration,
  formatEstimate,
  formatInteger,
  formatPercentage,
  formatShortDuration,
  pluralize,
} from '../../helpers/format';
import { describeRescuers } from '../protocolLabels';
import { PROTOCOLS } from '../protocols';
import { AED_OUTCOME_MISSING, describePause, END_MISSING } from './entries';

const NOT_MEASURED = { value: null, text: 'Not measured' };
const NOT_RECORDED = { value: null, text: 'Not recorded' };
const NOT_APPLICABLE = { value: null, text: null };

const createFigure = (value, text = value) => ({ value, text });

export const describeSetup = ({ ageGroup, rescuers }) => `${PROTOCOLS[ageGroup].label} · ${describeRescuers(rescuers)}`;

export const describeHandsOn = ({ percentage, isEstimate }) => formatEstimate(formatPercentage(percentage), isEstimate);

const describeCount = (count, isEstimate) => createFigure(formatEstimate(formatInteger(count), isEstimate && count > 0));

const describeTime = (totalSec) => createFigure(formatDuration(totalSec), formatShortDuration(1000 * totalSec));

const describeRate = (rate) => (rate === null ? NOT_MEASURED : createFigure(`${Math.round(rate)}`, `${Math.round(rate)} per minute`));

const describeInTarget = (percentage) =>
  percentage === null
    ? NOT_MEASURED
    : createFigure(formatPercentage(percentage), `${formatPercentage(percentage)} of measured compressions`);

const describeLongestPause = (pause) => {
  if (pause === null) return NOT_MEASURED;
  const text = describePause(pause);
  const totalSec = Math.round(pause.durationMs / 1000);
  return totalSec < 60 ? createFigure(text) : createFigure(formatEstimate(formatDuration(totalSec), pause.isEstimate), text);
};

const describeFirstShock = ({ record, metrics: { firstShock } }) => {
  if (record.shocks === 0) return NOT_APPLICABLE;
  return firstShock === null || firstShock.isLoggedLate ? NOT_RECORDED : describeTime(Math.floor(firstShock.at / 1000));
};

/**
 * Returns each figure of `review` as `{ label, value, text }`. `value` is the short form for a screen, or null for a dash.
 * `text` has the unit, or says why there is no value. It is null if the figure does not apply to the session.
 */
export const describeFigures = (review) => {
  const { record, counts, metrics } = review;
  const { handsOn, longestPause } = metrics;
  const hasCycles = metrics.endsInCycles || counts.cycleCount > 0;
  const isShockCountUnknown = record.shocks === 0 && metrics.isAedOutcomeMissing;
  return {
    duration: { label: 'Duration', ...describeTime(record.durationSec) },
    compressions: {
      label: pluralize(counts.compressionCount, 'Compression'),
      ...describeCount(counts.compressionCount, counts.isEstimate),
    },
    cycles: {
      label: pluralize(counts.cycleCount, 'Cycle'),
      ...(hasCycles ? describeCount(counts.cycleCount, counts.isEstimate) : NOT_APPLICABLE),
    },
    averageRate: { label: 'Average rate', ...describeRate(record.avgRate) },
    inTarget: { label: 'In target', ...describeInTarget(record.inTargetPct) },
    shocks: { label: pluralize(record.shocks, 'Shock'), ...(isShockCountUnknown ? NOT_RECORDED : describeCount(record.shocks, false)) },
    handsOn: { label: 'Hands-on time', ...(handsOn ? createFigure(describeHandsOn(handsOn)) : NOT_MEASURED) },
    longestPause: { label: 'Longest pause', ...describeLongestPause(longestPause) },
    firstShock: { label: 'To first shock', ...describeFirstShock(review) },
  };
};

/** Returns the sentence that explains the estimated part of the counts, or null if there is none. */
export const describeEstimate = ({ record, counts }) => {
  const { estimatedCompressions, estimatedCycles, totalCompressions } = record;
  if (estimatedCompressions === 0) return null;
  if (counts.isEstimate) return 'Estimated from the beat. No rate was measured.';
  const cyclesText = estimatedCycles > 0 ? ` and ≈ ${formatCount(estimatedCycles, 'cycle')}` : '';
  const estimateText = `≈ ${formatCount(estimatedCompressions, 'compression')}${cyclesText}`;
  return `Plus ${estimateText} estimated from the beat: ≈ ${formatCount(totalCompressions, 'compression')} in all.`;
};

/** Returns the words that follow a time in CPR, so that a crew does not take the observed part for the whole. */
export const describeUnrecordedSuffix = ({ unrecordedMs }) =>
  unrecordedMs > 0 ? `, plus ${formatShortDuration(unrecordedMs)} not recorded` : '';

/** Returns a sentence for each thing that the figures of `review` leave out. */
export const listOmissions = ({ record, metrics }) =>
  [
    metrics.unrecordedMs > 0 && `${formatShortDuration(metrics.unrecordedMs)} not recorded.`,
    metrics.isAedOutcomeMissing && `${AED_OUTCOME_MISSING}.`,
    record.endedAt === null && `${END_MISSING}.`,
  ].filter(Boolean);
