/* Turns a live session into the record and the events that the Summary, History and the handover read. */
import { EVENT_TYPES } from '../../config/sessionModel';
import { sanitizeNote } from '../note';
import { hasMeasuredFigures } from '../recordCounts';
import { listEvents } from './eventLog';
import { endAtLastObservation, getDurationSec } from './lifecycle';
import { countPacedBeats, isPacedEvent, trimPacedInterval } from './pacing';

const MAX_SHORT_STRETCH_MS = 30000;

const countPacedCycles = (events) => events.filter((event) => isPacedEvent(event) && event.isCycle).length;

/** An unattended session ends at an earlier offset than its last events. */
const removeEventsAfter = (events, endAt) =>
  events
    .filter((event) => event.at <= endAt)
    .map((event) => (isPacedEvent(event) ? trimPacedInterval(event, endAt) : event))
    .filter((event) => !isPacedEvent(event) || event.value > 0);

/** Where most compressions were measured, a short stretch without any is more likely a real pause than untapped CPR. */
const removeShortStretches = (events) => {
  const lateIntervals = events.filter((event) => isPacedEvent(event) && event.endAt - event.stretchAt > MAX_SHORT_STRETCH_MS);
  const longStretchStarts = new Set(lateIntervals.map((interval) => interval.stretchAt));
  return events.filter((event) => !isPacedEvent(event) || longStretchStarts.has(event.stretchAt));
};

/** The counts start from the running totals, which survive the loss of a checkpoint's event chunk. */
const calculateCounts = (totals, loggedEvents, keptEvents) => {
  const estimatedCompressions = totals.pacedBeatCount - countPacedBeats(loggedEvents) + countPacedBeats(keptEvents);
  const estimatedCycles = totals.pacedCycleCount - countPacedCycles(loggedEvents) + countPacedCycles(keptEvents);
  return {
    totalCompressions: totals.compressionCount + estimatedCompressions,
    estimatedCompressions,
    cyclesCompleted: totals.cycleCount + estimatedCycles,
    estimatedCycles,
  };
};

const calculateRateMetrics = ({ totals, hasMeasuredRun }, counts) => {
  const { rateSum, ratedCount, inTargetCount } = totals;
  if (!hasMeasuredRun || ratedCount === 0 || !hasMeasuredFigures(counts)) return { avgRate: null, inTargetPct: null };
  return { avgRate: Math.round(rateSum / ratedCount), inTargetPct: Math.round((100 * inTargetCount) / ratedCount) };
};

/** Returns the input mode that counted the most compressions. The current mode wins a tie. */
const getDominantInputMode = ({ countsByMode, inputMode }) =>
  Object.keys(countsByMode).reduce((dominant, mode) => (countsByMode[mode] > countsByMode[dominant] ? mode : dominant), inputMode);

/**
 * Returns `{ record, events }`. Every paced event in it is an estimate that the record includes.
 * For a session in progress it is a snapshot: the record keeps the session's `status`, and the last event is an unrecorded end.
 */
export const createSessionReport = (liveSession) => {
  const session = endAtLastObservation(liveSession);
  const { totals } = session;

  const loggedEvents = listEvents(session);
  const observedEvents = removeEventsAfter(loggedEvents, session.offsetMs);
  const observedCounts = calculateCounts(totals, loggedEvents, observedEvents);
  const isMostlyMeasured = totals.compressionCount > observedCounts.estimatedCompressions;
  const events = isMostlyMeasured ? removeShortStretches(observedEvents) : observedEvents;

  const counts = calculateCounts(totals, loggedEvents, events);
  const isEndRecorded = events.at(-1)?.type === EVENT_TYPES.end;
  const record = {
    id: session.id,
    startedAt: session.startedAt,
    endedAt: isEndRecorded ? new Date(Date.parse(session.startedAt) + session.offsetMs).toISOString() : null,
    ageGroup: session.ageGroup,
    rescuers: session.rescuers,
    isPractice: session.isPractice,
    drill: session.drill,
    inputMode: getDominantInputMode(session),
    durationSec: getDurationSec(session),
    ...counts,
    ...calculateRateMetrics(session, counts),
    shocks: totals.shockCount,
    note: sanitizeNote(session.note),
    status: liveSession.status,
  };
  return { record, events };
};
