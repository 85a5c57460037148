import { ENTRY_TYPES, SEGMENT_KINDS } from '../../config/review/model';
import { EVENT_TYPES, VENTILATION_MODES, VIEW_MODES } from '../../config/sessionModel';
import { isSameRun } from '../rate';
import { REMINDER_DURATION_MS, ROUND_DURATION_MS } from '../session/rounds';
import { CPR_KINDS, sumDurations } from './segments';
import { isShockDecision } from './timeline';

const HANDS_ON_KINDS = [SEGMENT_KINDS.measured, SEGMENT_KINDS.paced];
const ARREST_KINDS = [...CPR_KINDS, SEGMENT_KINDS.unrecorded];
const AED_TYPES = [ENTRY_TYPES.aedArrived, ENTRY_TYPES.aedAnalysis, ENTRY_TYPES.shock, ENTRY_TYPES.noShock];
const NO_PAUSE = { durationMs: 0, isEstimate: false, isOverLimit: false };

const filterByType = (items, type) => items.filter((item) => item.type === type);

const sumEntryDurations = (timeline, type) => filterByType(timeline, type).reduce((sum, entry) => sum + entry.durationMs, 0);

/** Returns the compression fraction as `{ percentage, isEstimate }`, or null if `segments` have no hands-on time. */
const calculateHandsOn = (segments) => {
  const handsOnMs = sumDurations(segments, HANDS_ON_KINDS);
  if (handsOnMs === 0) return null;
  const pauseMs = sumDurations(segments, [SEGMENT_KINDS.pause]);
  return {
    percentage: Math.round((100 * handsOnMs) / (handsOnMs + pauseMs)),
    isEstimate: segments.some((segment) => segment.kind === SEGMENT_KINDS.paced),
  };
};

/** The moment between the last compression and the end is no pause if a run could have continued after it. */
const findLongestPause = (segments) =>
  segments
    .filter((segment) => segment.kind === SEGMENT_KINDS.pause && !isSameRun(segment.startAt, segment.endAt))
    .reduce((longest, segment) => (segment.durationMs > longest.durationMs ? segment : longest), NO_PAUSE);

/** Without measurement, the absence of a pause is not known. */
const getLongestPause = (segments, handsOn) => {
  if (handsOn === null) return null;
  const longestPause = findLongestPause(segments);
  return longestPause === NO_PAUSE && handsOn.isEstimate ? null : longestPause;
};

const calculateTimeMetrics = (segments, timeline) => {
  const handsOn = calculateHandsOn(segments);
  const cprMs = sumDurations(segments, CPR_KINDS) - sumEntryDurations(timeline, ENTRY_TYPES.pause);
  return {
    // Rounded down to the second, like the record's duration.
    cprMs: 1000 * Math.floor(cprMs / 1000),
    unrecordedMs: sumEntryDurations(timeline, ENTRY_TYPES.interruption),
    firstHandsOnSegment: segments.find((segment) => HANDS_ON_KINDS.includes(segment.kind)) ?? null,
    handsOn,
    longestPause: getLongestPause(segments, handsOn),
    longPauseCount: segments.filter((segment) => segment.isOverLimit).length,
  };
};

/** A bystander's AED analyzes after every round, whether or not anyone answers the reminder. In the Pro view the team starts each check. */
const hasUnansweredReminder = (timeline, segments) => {
  const aedEntries = timeline.filter((entry) => AED_TYPES.includes(entry.type));
  if (aedEntries.some((entry) => entry.viewMode === VIEW_MODES.pro)) return false;
  return aedEntries.some((entry, index) => {
    const gapMs = sumDurations(segments, ARREST_KINDS, { startAt: entry.at, endAt: aedEntries[index + 1]?.at });
    return gapMs > ROUND_DURATION_MS + REMINDER_DURATION_MS;
  });
};

const isDecisionMissing = (timeline) => {
  const analyses = filterByType(timeline, ENTRY_TYPES.aedAnalysis);
  if (analyses.length > 0) return analyses.some((analysis) => !analysis.hasOutcome);
  return timeline.some((entry) => entry.type === ENTRY_TYPES.aedArrived) && !timeline.some(isShockDecision);
};

/** Release 1.0.0 logged no protocol. */
const endsInCycles = (events) => {
  const lastProtocol = events.findLast((event) => event.type === EVENT_TYPES.protocol);
  return lastProtocol === undefined || lastProtocol.ventilationMode === VENTILATION_MODES.cycles;
};

/** Returns the metrics that the record does not store, as docs/record.md defines them. A metric that is not known is null. */
export const calculateMetrics = ({ events, segments, timeline }) => {
  const shocks = filterByType(timeline, ENTRY_TYPES.shock);
  return {
    ...calculateTimeMetrics(segments, timeline),
    firstShock: shocks[0] ?? null,
    lastShock: shocks.at(-1) ?? null,
    isAedOutcomeMissing: isDecisionMissing(timeline) || hasUnansweredReminder(timeline, segments),
    endsInCycles: endsInCycles(events),
  };
};
