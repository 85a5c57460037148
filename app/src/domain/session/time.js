import { BEAT_INTERVAL_MS, getBeatPhaseMs } from '../beat';
import { expireRateWindow } from '../rate';
import { advanceAedGuide } from './aedGuide';
import { advanceBreathBreak } from './cycles';
import { recordBeat } from './input';
import { advanceNarration, getStepIndex, showStep } from './narration';
import { isPaused, isRunning, isStandingClear } from './phase';
import { advanceSensorIdleTime, resetSensorIdleTime } from './sensor';

/** A longer interval between two updates means that timers were suspended, as they are in the background. */
const MAX_UPDATE_INTERVAL_MS = 1000;

/** A smaller difference from the audio track is measurement jitter. */
const MAX_PHASE_ERROR_MS = 30;

const getNextBeatMs = (session) => Math.round(session.beatOriginMs + session.nextBeatIndex * BEAT_INTERVAL_MS);

const advanceTimers = (session, offsetMs) => {
  const elapsedMs = offsetMs - session.offsetMs;
  if (elapsedMs <= 0) return session;

  let next = advanceSensorIdleTime({ ...session, offsetMs, rateWindow: expireRateWindow(session.rateWindow, offsetMs) }, elapsedMs);
  if (isPaused(session)) return { ...next, pauseMs: next.pauseMs + elapsedMs };

  next = advanceAedGuide({ ...next, activeMs: next.activeMs + elapsedMs }, elapsedMs);
  if (isStandingClear(session)) return next;

  next = advanceBreathBreak({ ...next, roundMs: next.roundMs + elapsedMs }, elapsedMs);
  return advanceNarration(next, elapsedMs);
};

/** Nothing was counted, sensed or shown during a suspension, so it adds no counts or sensor idle time, and skips no opening step. */
const skipSuspension = (session, offsetMs) => {
  const nextBeatIndex = Math.floor((offsetMs - session.beatOriginMs) / BEAT_INTERVAL_MS) + 1;
  return { ...showStep(resetSensorIdleTime(advanceTimers(session, offsetMs)), getStepIndex(session)), nextBeatIndex };
};

/** Applies every beat and deadline up to `offsetMs`. All other session rules act at the offset that this function reached. */
export const advanceSession = (session, offsetMs) => {
  if (!isRunning(session)) return session;
  if (offsetMs - session.offsetMs > MAX_UPDATE_INTERVAL_MS) return skipSuspension(session, offsetMs);

  let next = session;
  while (getNextBeatMs(next) <= offsetMs) {
    next = { ...recordBeat(advanceTimers(next, getNextBeatMs(next))), nextBeatIndex: next.nextBeatIndex + 1 };
  }
  return advanceTimers(next, offsetMs);
};

/** Shifts the beats by at most half an interval to match the audio track, so that no beat is repeated or skipped. */
export const alignBeat = (session, trackPositionMs) => {
  const phaseErrorMs = getBeatPhaseMs(session.offsetMs - session.beatOriginMs - trackPositionMs);
  return Math.abs(phaseErrorMs) > MAX_PHASE_ERROR_MS
    ? { ...session, beatOriginMs: Math.round(session.beatOriginMs + phaseErrorMs) }
    : session;
};
