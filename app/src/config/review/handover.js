/* The plain-text summary for an ambulance crew. */
import { formatShortDuration } from '../../helpers/format';
import { VIEW_MODES } from '../sessionModel';
import { AED_OUTCOME_MISSING, describeCirculation, describeEntry, END_MISSING } from './entries';
import { describeEstimate, describeFigures, describeSetup, describeUnrecordedSuffix } from './figures';
import { ENTRY_TYPES, SEGMENT_KINDS } from './model';

const COUNT_KEYS = ['compressions', 'cycles'];
const QUALITY_KEYS = ['averageRate', 'inTarget', 'handsOn', 'longestPause', 'firstShock'];

/** A first compression that follows the start more closely is not worth a time of its own. */
const MIN_REPORTED_OPENING_MS = 5000;

const describeStart = ({ metrics: { firstHandsOnSegment } }, formatClockTime) => {
  const startText = `CPR started: ${formatClockTime(0)}`;
  if (firstHandsOnSegment === null) return `${startText} (start of guidance)`;
  const { kind, startAt } = firstHandsOnSegment;
  if (startAt < MIN_REPORTED_OPENING_MS) return startText;
  const verb = kind === SEGMENT_KINDS.measured ? 'measured' : 'prompted';
  return `${startText} (start of guidance; compressions ${verb} from ${formatClockTime(startAt)})`;
};

const describeCprTime = ({ metrics }) => `Time in CPR: ${formatShortDuration(metrics.cprMs)}${describeUnrecordedSuffix(metrics)}`;

const describeShocks = ({ record, metrics: { lastShock, isAedOutcomeMissing } }, formatClockTime) => {
  if (record.shocks === 0) return `Shocks: ${isAedOutcomeMissing ? AED_OUTCOME_MISSING : 'none logged'}`;
  if (lastShock === null) return `Shocks: ${record.shocks}`;
  const time = formatClockTime(lastShock.at);
  const timeText = lastShock.isLoggedLate ? `before ${time} (logged late, time not recorded)` : `at ${time}`;
  const caveat = isAedOutcomeMissing ? '. There may be more: an AED outcome was not recorded' : '';
  return `Shocks: ${record.shocks}, ${record.shocks > 1 ? 'the last ' : ''}${timeText}${caveat}`;
};

const listCirculationLines = ({ timeline }, formatClockTime) => {
  const entries = timeline.filter((entry) => entry.type === ENTRY_TYPES.rosc);
  if (entries.length === 0) return ['Return of pulse or breathing: none logged'];
  return entries.map((entry) => {
    const sourceText = entry.viewMode === VIEW_MODES.pro ? '' : ' (reported by the rescuer; not a pulse check)';
    const restartText = entry.restartAt === null ? '' : `, CPR restarted at ${formatClockTime(entry.restartAt)}`;
    return `${describeCirculation(entry)}: ${formatClockTime(entry.at)}${sourceText}${restartText}`;
  });
};

const describeOpenEnd = ({ record, events, isInProgress }, formatClockTime) => {
  const time = formatClockTime(events.at(-1).at);
  if (isInProgress) return `Session still in progress at ${time}`;
  return record.endedAt === null ? `${END_MISSING}: nothing is known after ${time}` : null;
};

const formatEntry = (entry, formatClockTime) => {
  const { label, detail } = describeEntry(entry);
  return `${formatClockTime(entry.at)} ${label}${detail ? ` (${detail})` : ''}`;
};

/** The first section answers what a crew asks first, and the second lists the events. */
const listEventSections = (review, formatClockTime) => {
  const startLine = describeStart(review, formatClockTime);
  const shockLine = describeShocks(review, formatClockTime);
  if (review.events.length === 0) {
    const durationLine = `Duration: ${describeFigures(review).duration.text}`;
    return [[startLine, durationLine, shockLine], ['The events of this session could not be read.']];
  }
  const circulationLines = listCirculationLines(review, formatClockTime);
  return [
    [startLine, describeCprTime(review), shockLine, ...circulationLines, describeOpenEnd(review, formatClockTime)],
    review.keyEntries.map((entry) => formatEntry(entry, formatClockTime)),
  ];
};

const listFigureLines = (review) => {
  const figures = describeFigures(review);
  const formatFigure = (key) => figures[key].text && `${figures[key].label}: ${figures[key].text}`;
  return [
    ...COUNT_KEYS.map(formatFigure),
    !review.counts.isEstimate && describeEstimate(review),
    ...QUALITY_KEYS.map(formatFigure),
    review.record.estimatedCompressions > 0 && '≈ marks an estimate, which assumes that the rescuer followed the beat.',
    'Depth is not measured.',
  ];
};

/** Returns the handover of `review`. A time on a later day than the start also shows its date. */
export const formatHandover = (review, { formatDate, formatPreciseTime }) => {
  const { record } = review;
  const startDate = formatDate(record.startedAt);
  const formatClockTime = (at) => {
    const timeMs = Date.parse(record.startedAt) + at;
    const date = formatDate(timeMs);
    return date === startDate ? formatPreciseTime(timeMs) : `${formatPreciseTime(timeMs)} on ${date}`;
  };

  const title = record.isPractice ? 'Steady CPR practice session (not a real emergency)' : 'Steady CPR handover summary';
  const sections = [
    [title, `${describeSetup(record)} · ${startDate}`],
    ...listEventSections(review, formatClockTime),
    listFigureLines(review),
    [record.note && `Note: ${record.note}`],
  ];
  return sections
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
};
