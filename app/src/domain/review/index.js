import { ENTRY_TYPES } from '../../config/review/model';
import { STATUSES } from '../../config/sessionModel';
import { findUndoneEvents, listEffectiveEvents } from '../effectiveEvents';
import { getDisplayedCounts } from '../recordCounts';
import { convertCountedBeats } from './countedBeats';
import { calculateMetrics } from './metrics';
import { buildSegments } from './segments';
import { buildTimeline, listKeyEntries } from './timeline';

/**
 * @typedef {object} Review Everything that the Summary, Session Detail, the Log and the handover say of a session, without any text.
 * @property {SessionRecord} record
 * @property {SessionEvent[]} events The effective events. Empty if they could not be read.
 * @property {boolean} isInProgress
 * @property {object} counts The result of `getDisplayedCounts`.
 * @property {Segment[]} segments
 * @property {object} metrics
 * @property {object[]} timeline
 * @property {object[]} keyEntries The part of `timeline` that the Log and the handover list.
 * @property {object[]} undoneEntries
 */

/** Returns the Review of a session report. `events` is null if they could not be read. */
export const buildReview = ({ record, events: storedEvents }) => {
  const loggedEvents = storedEvents ?? [];
  const effectiveEvents = listEffectiveEvents(loggedEvents);
  const events = convertCountedBeats(record, effectiveEvents);
  const segments = buildSegments(events);

  // The report of a session in progress closes with an unrecorded end, which is only the time of the snapshot.
  const isInProgress = record.status === STATUSES.active || record.status === STATUSES.paused;
  const timeline = buildTimeline(events, segments).filter((entry) => !isInProgress || entry.type !== ENTRY_TYPES.unrecordedEnd);

  return {
    record,
    events,
    isInProgress,
    counts: getDisplayedCounts(record),
    segments,
    metrics: calculateMetrics({ events, segments, timeline }),
    timeline,
    keyEntries: listKeyEntries(timeline),
    undoneEntries: [...findUndoneEvents(loggedEvents)].map((event) => ({ ...event, isUndone: true })),
  };
};
