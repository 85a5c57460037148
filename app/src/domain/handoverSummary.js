import { calculateEventMetrics } from './metrics';
import { describeEstimate, describeMetrics, describeSetup } from './sessionDescription';
import { buildTimeline } from './timeline';

/** Returns the plain-text summary for an ambulance crew. An event on a later day than the start also shows its date. */
export const formatHandoverSummary = (record, events, { formatDate, formatPreciseTime }) => {
  const metrics = describeMetrics(record, calculateEventMetrics(events));
  const startDate = formatDate(record.startedAt);

  const formatEntry = ({ at, text }) => {
    const timeMs = Date.parse(record.startedAt) + at;
    const dateSuffix = formatDate(timeMs) === startDate ? '' : ` (${formatDate(timeMs)})`;
    return `${formatPreciseTime(timeMs)} ${text}${dateSuffix}`;
  };

  const sections = [
    [
      record.isPractice ? 'Steady CPR practice session (not a real emergency)' : 'Steady CPR handover summary',
      `${describeSetup(record)} · ${startDate}`,
    ],
    buildTimeline(events)
      .filter((entry) => entry.type !== 'cycle_end')
      .map(formatEntry),
    [...Object.values(metrics).map(({ label, value }) => `${label}: ${value}`), describeEstimate(record)],
    [record.note && `Note: ${record.note}`],
  ];
  return sections
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
};
