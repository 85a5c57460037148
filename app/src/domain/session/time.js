import { BEAT_INTERVAL_MS, getBeatPhaseMs } from '../beat';
import { hasActivityTimedOut } from './activity';
import { advanceClocks } from './clocks';
import { advanceCoaching } from './coaching';
import { addBeatToCycle } from './cycles';
import { isDrillComplete } from './drills';
import { skipInterruption } from './interruption';
import { endSession, endUnattendedSession } from './lifecycle';
import { isInProgress, isPaused } from './phase';
import { advanceSensorIdleTime } from './sensor';
import { advanceSteps, postponeCallLine } from './steps';

/** A longer interval between two updates means that the app was suspended. */
const MAX_UPDATE_INTERVAL_MS = 3000;

/** A smaller difference from the audio track is measurement jitter. */
const MAX_PHASE_ERROR_MS = 30;

const getNextBeatMs = (session) => Math.round(session.beatOriginMs + session.nextBeatIndex * BEAT_INTERVAL_MS);

const advanceObservedTime = (session, offsetMs) => {
  const elapsedMs = offsetMs - session.offsetMs;
  if (elapsedMs <= 0) return session;

  const timedSession = advanceClocks(session, elapsedMs);
  if (isPaused(session)) return timedSession;

  const sensedSession = advanceSensorIdleTime(timedSession, elapsedMs);
  const steppedSession = advanceSteps(sensedSession, elapsedMs);
  const postponedSession = postponeCallLine(steppedSession);
  return advanceCoaching(postponedSession);
};

const advanceThroughBeats = (session, offsetMs) => {
  let currentSession = session;
  while (getNextBeatMs(currentSession) <= offsetMs) {
    const beatSession = advanceObservedTime(currentSession, getNextBeatMs(currentSession));
    currentSession = addBeatToCycle({ ...beatSession, nextBeatIndex: beatSession.nextBeatIndex + 1 });
  }
  return advanceObservedTime(currentSession, offsetMs);
};

/** Applies every beat and deadline up to `offsetMs`. All other session rules act at the offset that this function reached. */
export const advanceSession = (session, offsetMs) => {
  if (!isInProgress(session)) return session;
  if (offsetMs - session.offsetMs > MAX_UPDATE_INTERVAL_MS) return skipInterruption(session, offsetMs);

  const currentSession = advanceThroughBeats(session, offsetMs);
  if (isDrillComplete(currentSession)) return endSession(currentSession);
  return hasActivityTimedOut(currentSession) ? endUnattendedSession(currentSession) : currentSession;
};

/** Shifts the beats by at most half an interval to match the audio track, so that no beat is repeated or skipped. */
export const alignBeat = (session, trackPositionMs) => {
  const phaseErrorMs = getBeatPhaseMs(session.offsetMs - session.beatOriginMs - trackPositionMs);
  return Math.abs(phaseErrorMs) > MAX_PHASE_ERROR_MS
    ? { ...session, beatOriginMs: Math.round(session.beatOriginMs + phaseErrorMs) }
    : session;
};
