/* While nothing is measured, the app counts beats in place of compressions. `session.pacing` is null whenever it does not. */
import { EVENT_TYPES, SENSOR_STATUSES } from '../../config/sessionModel';
import { BEAT_INTERVAL_MS } from '../beat';
import { isTimedDrill } from './drills';
import { logEvent } from './eventLog';

const PACING_DELAY_MS = 4000;

export const INITIAL_PACING = { count: 0, stretchAt: null, interval: null };

export const isPacing = (session) => session.pacing !== null;

export const isPacedEvent = (event) => event.type === EVENT_TYPES.paced;

export const countPacedBeats = (events) => events.filter(isPacedEvent).reduce((sum, event) => sum + event.value, 0);

const updatePacing = (session, changes) => ({ ...session, pacing: { ...session.pacing, ...changes } });

/** After the first run, a learner's taps or a working sensor on the chest would register any compression, so their absence is a pause. */
const isPacingAnEstimate = (session) => {
  const hasWorkingSensor = session.sensor.isOnChest && session.sensor.status === SENSOR_STATUSES.ok;
  return !session.hasMeasuredRun || !(session.isPractice || hasWorkingSensor);
};

const openInterval = (session, at) => {
  const stretchAt = session.pacing.stretchAt ?? at;
  const interval = { at, type: EVENT_TYPES.paced, value: 0, endAt: at, stretchAt, isCycle: false };
  return updatePacing(session, { stretchAt, interval });
};

const closeInterval = (session) => {
  const { interval } = session.pacing;
  const closedSession = updatePacing(session, { interval: null });
  return interval?.value > 0 ? logEvent(closedSession, EVENT_TYPES.paced, interval) : closedSession;
};

/** Logs the paced time so far. The count is kept, and the next paced beat starts a new stretch. */
export const closePacedStretch = (session) => {
  if (!isPacing(session)) return session;
  const closedSession = closeInterval(session);
  return updatePacing(closedSession, { stretchAt: null });
};

/** Returns the paced event `interval` without its beats after `cutoffAt`. */
export const trimPacedInterval = (interval, cutoffAt) => {
  if (interval.endAt <= cutoffAt) return interval;
  const removedCount = Math.min(interval.value, Math.ceil((interval.endAt - cutoffAt) / BEAT_INTERVAL_MS));
  const endAt = Math.round(interval.endAt - removedCount * BEAT_INTERVAL_MS);
  return { ...interval, value: interval.value - removedCount, endAt: Math.max(endAt, interval.at), isCycle: false };
};

/** Stops pacing at a measured run that began at `runStartAt`. The beats that the run overlaps are not counted twice. */
export const stopPacing = (session, runStartAt) => {
  if (!isPacing(session)) return session;
  const interval = session.pacing.interval && trimPacedInterval(session.pacing.interval, runStartAt - BEAT_INTERVAL_MS / 2);
  const trimmedSession = updatePacing(session, { interval });
  return { ...closeInterval(trimmedSession), pacing: null };
};

/** The interval includes the wait before pacing, because the app has no more reason to call that time a pause. */
export const startPacingIfDue = (session) => {
  const unmeasuredMs = Math.min(session.phaseMs, session.offsetMs - session.totals.lastCompressionMs);
  if (isPacing(session) || isTimedDrill(session) || unmeasuredMs < PACING_DELAY_MS) return session;
  const pacingSession = { ...session, pacing: { ...INITIAL_PACING, count: session.cycleCompressions } };
  return openInterval(pacingSession, session.offsetMs - unmeasuredMs);
};

/** Makes the beat at the current offset number `count` of the paced cycle. */
export const addPacedBeat = (session, count) => {
  const countedSession = updatePacing(session, { count });
  if (!isPacingAnEstimate(session)) return closePacedStretch(countedSession);

  const openSession = session.pacing.interval ? countedSession : openInterval(countedSession, session.offsetMs);
  const { interval } = openSession.pacing;
  return updatePacing(openSession, { interval: { ...interval, value: interval.value + 1, endAt: session.offsetMs } });
};

/** The interval stays open through the breath break, so that a run which began before the break can still shorten it. */
export const markPacedCycleComplete = (session) => {
  const { interval } = session.pacing;
  return interval ? updatePacing(session, { interval: { ...interval, isCycle: true } }) : session;
};

export const resetPacedCycle = (session) => {
  if (!isPacing(session)) return session;
  const closedSession = closeInterval(session);
  return updatePacing(closedSession, { count: 0 });
};
