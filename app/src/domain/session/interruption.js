/* An interruption is time in which the app was killed, suspended or on the Summary. Nothing is counted, sensed or shown during it. */
import { EVENT_TYPES, PHASES, STATUSES } from '../../config/sessionModel';
import { BEAT_INTERVAL_MS } from '../beat';
import { registerTouch } from './activity';
import { closeAedGuide, isInAnalysis, startRound } from './aedGuide';
import { endBreathBreakWithPrompt } from './breaths';
import { advanceClocks } from './clocks';
import { restartCpr } from './decisions';
import { isTimedDrill } from './drills';
import { logEvent } from './eventLog';
import { NOTICES, showNotice } from './notices';
import { resetRate } from './pace';
import { closePacedStretch } from './pacing';
import { resumeSession } from './pause';
import { enterPhase, isPaused } from './phase';
import { resetSensorIdleTime } from './sensor';
import { resumeStep, setInBackground, showHandsStep, skipSteps } from './steps';

/** After a longer interruption, an opening step, a breath break or a stand-clear step would only delay compressions. */
const MAX_SHORT_INTERRUPTION_MS = 30000;

/** After a longer interruption, the app is probably being opened for another emergency. */
const MAX_INTERRUPTION_MS = 1800000;

/** Returns the offset of the wall-clock time `nowMs`, which is never before the last offset that `session` reached. */
export const getWallClockOffsetMs = (session, nowMs) => Math.max(nowMs - Date.parse(session.startedAt), session.offsetMs);

/** Returns true if the interruption up to `offsetMs` is so long that only the user can resume `session`. */
export const isStale = (session, offsetMs) => offsetMs - session.offsetMs > MAX_INTERRUPTION_MS;

const resumeInCompressions = (session) => {
  if (session.phase === PHASES.circulation) return session;
  if (isInAnalysis(session)) return startRound(session, NOTICES.analysisTimeout);

  const closedSession = closeAedGuide(session);
  if (session.phase === PHASES.compressions) return showNotice(closedSession, NOTICES.pushAgain);
  if (session.phase === PHASES.breaths) return endBreathBreakWithPrompt(closedSession);

  const pushingSession = skipSteps(closedSession);
  return showHandsStep(pushingSession);
};

/** Logs the time up to `offsetMs` as an interruption. It is part of the duration unless `session` is stale or a timed drill. */
export const skipInterruption = (session, offsetMs) => {
  const interruptionMs = offsetMs - session.offsetMs;
  if (interruptionMs === 0) return session;

  const closedSession = closePacedStretch(session);
  const loggedSession = logEvent(closedSession, EVENT_TYPES.interruption, { value: interruptionMs });
  const areClocksStopped = isStale(session, offsetMs) || isTimedDrill(session);
  const timedSession = areClocksStopped ? resetRate({ ...loggedSession, offsetMs }) : advanceClocks(loggedSession, interruptionMs);
  const nextBeatIndex = Math.floor((offsetMs - session.beatOriginMs) / BEAT_INTERVAL_MS) + 1;
  const currentSession = resetSensorIdleTime({ ...timedSession, nextBeatIndex });

  // The phase starts anew, so that the wait before pacing does not reach back into the interruption.
  const restartedSession = currentSession.phase === PHASES.compressions ? enterPhase(currentSession, PHASES.compressions) : currentSession;
  return interruptionMs > MAX_SHORT_INTERRUPTION_MS ? resumeInCompressions(restartedSession) : restartedSession;
};

const returnToSession = (session, nowMs) => {
  const currentSession = skipInterruption(session, getWallClockOffsetMs(session, nowMs));
  const visibleSession = setInBackground(currentSession, false);
  return registerTouch(visibleSession);
};

/** "Resume" in "Resume or end?", at the wall-clock time `nowMs`. */
export const resumeAfterInterruption = (session, nowMs) => {
  const currentSession = returnToSession(session, nowMs);
  return isPaused(currentSession) ? resumeSession(currentSession) : resumeStep(currentSession);
};

/** "Restart CPR" on the Summary of the ended `session`, at the wall-clock time `nowMs`. */
export const reopenSession = (session, nowMs) => {
  const currentSession = returnToSession({ ...session, status: STATUSES.active }, nowMs);
  const pushingSession = skipSteps(currentSession);
  return restartCpr(pushingSession);
};
