/* Cuts a session into consecutive segments. The metrics, the chart's strip and each time off the chest are read from them. */
import { SEGMENT_KINDS } from '../../config/review/model';
import { EVENT_TYPES } from '../../config/sessionModel';
import { isSameRun, MIN_RUN_LENGTH } from '../rate';
import { HANDS_OFF_LIMIT_MS } from '../session/aedGuide';

/**
 * @typedef {object} Segment
 * @property {string} kind A value of SEGMENT_KINDS.
 * @property {number} startAt
 * @property {number} endAt
 * @property {number} durationMs
 * @property {boolean} [isEstimate] For a pause: it borders on paced or unrecorded time, so one of its ends was not measured.
 * @property {boolean} [isOverLimit] For a pause: it is longer than 10 s, in the whole seconds that are displayed.
 */

const { opening, measured, paced, pause, circulation, unrecorded } = SEGMENT_KINDS;

/** The time that the app observed, and in which nobody had reported circulation. */
export const CPR_KINDS = [opening, measured, paced, pause];

const isCompression = (event) => event.type === EVENT_TYPES.compression;
const isPacedInterval = (event) => event.type === EVENT_TYPES.paced && event.endAt > event.at;

/** A stray touch on the pad must not turn the rest of the opening into a pause. */
const removeStrayTaps = (events) => {
  const pacingStartAt = events.find(isPacedInterval)?.at ?? Infinity;
  const earlierTaps = events.filter((event) => isCompression(event) && event.at < pacingStartAt);
  return earlierTaps.length >= MIN_RUN_LENGTH ? events : events.filter((event) => !earlierTaps.includes(event));
};

const createHandsOnSpan = (event) => (isCompression(event) ? { kind: measured, endAt: event.at } : { kind: paced, endAt: event.endAt });

/** The time between two adjacent spans is measured only if both are. */
const getJoiningKind = (firstSpan, secondSpan) => (firstSpan.kind === secondSpan.kind ? firstSpan.kind : paced);

/** Returns `{ kind, endAt }` spans, each of which describes the time from the end of those before it. */
const listSpans = (events) => {
  const spans = [];
  let idleKind = opening;
  let handsOnSpan = null;

  for (const event of events) {
    const idleSpan = { kind: idleKind, endAt: event.at };
    if (isCompression(event) || event.type === EVENT_TYPES.paced) {
      const span = createHandsOnSpan(event);
      const isContinuous = handsOnSpan !== null && isSameRun(handsOnSpan.endAt, event.at);
      spans.push(isContinuous ? { kind: getJoiningKind(handsOnSpan, span), endAt: event.at } : idleSpan, span);
      const isInsidePacedInterval = isContinuous && span.endAt < handsOnSpan.endAt;
      if (!isInsidePacedInterval) handsOnSpan = span;
      idleKind = pause;
    } else if (event.type === EVENT_TYPES.interruption) {
      spans.push(idleSpan, { kind: unrecorded, endAt: event.at + event.value });
    } else if (event.type === EVENT_TYPES.rosc) {
      spans.push(idleSpan);
      idleKind = circulation;
    } else if (event.type === EVENT_TYPES.rearrest && idleKind === circulation) {
      spans.push(idleSpan);
      idleKind = pause;
    }
  }
  return [...spans, { kind: idleKind, endAt: Infinity }];
};

/** Two adjacent pauses stay apart, because a single compression lies between them. */
const mergeSpans = (spans, sessionEndAt) => {
  const segments = [];
  for (const span of spans) {
    const lastSegment = segments.at(-1);
    const startAt = lastSegment?.endAt ?? 0;
    const endAt = Math.min(span.endAt, sessionEndAt);
    if (endAt <= startAt) continue;
    if (span.kind === lastSegment?.kind && span.kind !== pause) lastSegment.endAt = endAt;
    else segments.push({ kind: span.kind, startAt, endAt });
  }
  return segments;
};

const addDerivedFields = (segment, index, segments) => {
  const durationMs = segment.endAt - segment.startAt;
  if (segment.kind !== pause) return { ...segment, durationMs };
  const adjacentKinds = [segments[index - 1]?.kind, segments[index + 1]?.kind];
  return {
    ...segment,
    durationMs,
    isEstimate: adjacentKinds.includes(paced) || adjacentKinds.includes(unrecorded),
    isOverLimit: Math.round(durationMs / 1000) > HANDS_OFF_LIMIT_MS / 1000,
  };
};

/** Returns the Segments of the effective `events`. They cover the time from 0 to the last event, without gap or overlap. */
export const buildSegments = (events) => {
  const keptEvents = removeStrayTaps(events);
  const spans = listSpans(keptEvents);
  const segments = mergeSpans(spans, events.at(-1)?.at ?? 0);
  return segments.map(addDerivedFields);
};

/** Returns the segment that leads up to the offset `at`, or undefined. */
export const findSegment = (segments, at) => segments.find((segment) => segment.startAt < at && at <= segment.endAt);

/** Returns the time in ms that segments of `kinds` cover between the offsets `startAt` and `endAt`. */
export const sumDurations = (segments, kinds, { startAt = 0, endAt = Infinity } = {}) =>
  segments
    .filter((segment) => kinds.includes(segment.kind))
    .map((segment) => Math.min(segment.endAt, endAt) - Math.max(segment.startAt, startAt))
    .reduce((sum, overlapMs) => sum + Math.max(overlapMs, 0), 0);
