import { ENTRY_TYPES, SEGMENT_KINDS } from '../../config/review/model';
import { VIEW_MODES } from '../../config/sessionModel';
import { CPR_KINDS, findSegment, sumDurations } from './segments';

const MIN_LISTED_INTERRUPTION_MS = 1000;
const MIN_FIRST_PROTOCOL_MS = 10000;

const FREQUENT_TYPES = [ENTRY_TYPES.compression, ENTRY_TYPES.paced, ENTRY_TYPES.breathsDone];
const PAUSE_ENDING_TYPES = [ENTRY_TYPES.resume, ENTRY_TYPES.end, ENTRY_TYPES.unrecordedEnd];
const CIRCULATION_TYPES = [ENTRY_TYPES.rosc, ENTRY_TYPES.rearrest];

export const isShockDecision = ({ type }) => type === ENTRY_TYPES.shock || type === ENTRY_TYPES.noShock;

/** A paced cycle is complete at the end of its interval. */
const listNotableEvents = (events) =>
  events
    .map((event) => (event.isCycle ? { at: event.endAt, type: ENTRY_TYPES.cycleEnd, isEstimate: true } : event))
    .filter((event) => !FREQUENT_TYPES.includes(event.type))
    .sort((first, second) => first.at - second.at);

/** A default that the first run or the user replaces within seconds was never followed. */
const removeReplacedDefault = (events) => {
  const [firstProtocol, secondProtocol] = events.filter((event) => event.type === ENTRY_TYPES.protocol);
  const isReplaced = secondProtocol !== undefined && secondProtocol.at - firstProtocol.at < MIN_FIRST_PROTOCOL_MS;
  return isReplaced ? events.filter((event) => event !== firstProtocol) : events;
};

/** Keeps the last of consecutive cycles, with the session's `cycleCount` up to it. */
const groupCycles = (events) => {
  const groupedEvents = [];
  let cycleCount = 0;
  let isEstimate = false;
  for (const event of events) {
    if (event.type !== ENTRY_TYPES.cycleEnd) {
      groupedEvents.push(event);
      continue;
    }
    cycleCount += 1;
    if (event.isEstimate) isEstimate = true;
    if (groupedEvents.at(-1)?.type === ENTRY_TYPES.cycleEnd) groupedEvents.pop();
    groupedEvents.push({ at: event.at, type: event.type, cycleCount, isEstimate });
  }
  return groupedEvents;
};

/** A pulse settles an analysis only if it was found in that rhythm check. Normal breathing says nothing of what the AED did. */
const isPulseFoundDuring = (analysis, event, segments) =>
  event.type === ENTRY_TYPES.rosc && event.viewMode === VIEW_MODES.pro && findSegment(segments, event.at)?.startAt <= analysis.at;

const hasOutcome = (analysis, laterEvents, segments) => {
  const nextEvent = laterEvents.find(
    (event) => event.type === ENTRY_TYPES.aedAnalysis || isShockDecision(event) || isPulseFoundDuring(analysis, event, segments)
  );
  return nextEvent !== undefined && nextEvent.type !== ENTRY_TYPES.aedAnalysis;
};

/** Returns the pause from the last compression before `decision` to the first after it, or null if it is not known. */
const findOffChestPause = (decision, segments) => {
  const segment = findSegment(segments, decision.at);
  return segment?.kind === SEGMENT_KINDS.pause && !decision.isLoggedLate ? segment : null;
};

/** Time in which the app was not running is not part of a pause. */
const measurePause = (pauseEvent, laterEvents, segments) => {
  const endAt = laterEvents.find((event) => PAUSE_ENDING_TYPES.includes(event.type))?.at;
  return sumDurations(segments, CPR_KINDS, { startAt: pauseEvent.at, endAt });
};

const getEntryFields = (event, { earlierEvents, laterEvents, segments }) => {
  const earlierEventsOfType = earlierEvents.filter(({ type }) => type === event.type);
  switch (event.type) {
    case ENTRY_TYPES.protocol:
      return { previousProtocol: earlierEventsOfType.at(-1) ?? null };
    case ENTRY_TYPES.pause:
      return { durationMs: measurePause(event, laterEvents, segments) };
    case ENTRY_TYPES.interruption:
      return { durationMs: sumDurations(segments, [SEGMENT_KINDS.unrecorded], { startAt: event.at, endAt: event.at + event.value }) };
    case ENTRY_TYPES.aedAnalysis:
      return { hasOutcome: hasOutcome(event, laterEvents, segments) };
    case ENTRY_TYPES.shock:
      return { shockNumber: earlierEventsOfType.length + 1, offChestPause: findOffChestPause(event, segments) };
    case ENTRY_TYPES.noShock:
      return { offChestPause: findOffChestPause(event, segments) };
    case ENTRY_TYPES.rosc:
      return { restartAt: laterEvents.find(({ type }) => type === ENTRY_TYPES.rearrest)?.at ?? null };
    case ENTRY_TYPES.end:
      return { isInCirculation: earlierEvents.findLast(({ type }) => CIRCULATION_TYPES.includes(type))?.type === ENTRY_TYPES.rosc };
    default:
      return {};
  }
};

/** The first protocol belongs to the start entry, and a resume event to its pause. An unrecorded end is void once CPR restarts. */
const isListed = (entry, index, entries) => {
  if (entry.type === ENTRY_TYPES.protocol) return entry.previousProtocol !== null;
  if (entry.type === ENTRY_TYPES.interruption) return entry.durationMs >= MIN_LISTED_INTERRUPTION_MS;
  if (entry.type === ENTRY_TYPES.unrecordedEnd) return index === entries.length - 1;
  return entry.type !== ENTRY_TYPES.resume;
};

/** Returns the start and each notable one of the effective `events`, with the fields that its description needs. */
export const buildTimeline = (events, segments) => {
  const keptEvents = removeReplacedDefault(events);
  const notableEvents = listNotableEvents(keptEvents);
  const groupedEvents = groupCycles(notableEvents);
  const entries = groupedEvents.map((event, index) => {
    const context = { earlierEvents: groupedEvents.slice(0, index), laterEvents: groupedEvents.slice(index + 1), segments };
    return { ...event, ...getEntryFields(event, context) };
  });
  const protocol = notableEvents.find((event) => event.type === ENTRY_TYPES.protocol) ?? null;
  return [{ at: 0, type: ENTRY_TYPES.start, protocol }, ...entries.filter(isListed)];
};

/** Returns the entries that the Log and the handover list: no cycles, and no analysis that its decision stands for. */
export const listKeyEntries = (timeline) => timeline.filter((entry) => entry.type !== ENTRY_TYPES.cycleEnd && !entry.hasOutcome);
