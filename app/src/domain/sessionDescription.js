import { PROTOCOLS } from '../config/protocols';
import { formatDuration, formatOptional, formatPercentage, formatShortDuration, pluralize } from '../helpers/format';

export const NOT_MEASURED = 'Not measured';

export const describeSetup = ({ ageGroup, rescuers }) =>
  `${PROTOCOLS[ageGroup].label} · ${rescuers === 2 ? 'two rescuers' : 'one rescuer'}`;

/** Returns the caveat for counts that come from the beat, or null if `record` has none. */
export const describeEstimate = ({ estimatedCompressions, totalCompressions }) => {
  if (estimatedCompressions === 0) return null;
  const subject = estimatedCompressions === totalCompressions ? 'Counts' : `${estimatedCompressions} of ${totalCompressions} compressions`;
  return `${subject} are estimated from the beat (~).`;
};

/** Returns the `{ label, value }` of each metric of a session, as the screens and the handover summary show it. */
export const describeMetrics = (record, { handsOnPct, longestPauseMs, firstShockMs }) => {
  const markEstimate = (value) => `${record.estimatedCompressions > 0 ? '~' : ''}${value}`;
  return {
    duration: { label: 'Duration', value: formatDuration(record.durationSec) },
    compressions: { label: pluralize(record.totalCompressions, 'Compression'), value: markEstimate(record.totalCompressions) },
    cycles: { label: pluralize(record.cyclesCompleted, 'Cycle'), value: markEstimate(record.cyclesCompleted) },
    averageRate: { label: 'Average rate', value: record.avgRate === null ? NOT_MEASURED : String(Math.round(record.avgRate)) },
    inTarget: { label: 'In target', value: record.inTargetPct === null ? NOT_MEASURED : formatPercentage(record.inTargetPct) },
    shocks: { label: pluralize(record.shocks, 'Shock'), value: String(record.shocks) },
    handsOn: { label: 'Hands-on time', value: formatOptional(handsOnPct, (percentage) => markEstimate(formatPercentage(percentage))) },
    longestPause: { label: 'Longest pause', value: formatOptional(longestPauseMs, formatShortDuration) },
    firstShock: { label: 'To first shock', value: formatOptional(firstShockMs, (offsetMs) => formatDuration(offsetMs / 1000)) },
  };
};
