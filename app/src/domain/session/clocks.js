import { expireRateWindow } from '../rate';
import { advanceAedGuide } from './aedGuide';
import { advanceMeasuredBreak } from './breaths';
import { advanceNotices } from './notices';
import { isPaused, isPerformingCpr } from './phase';
import { advanceRound } from './rounds';

/** Advances the clocks and deadlines that follow real time, whether or not the app was running during `elapsedMs`. */
export const advanceClocks = (session, elapsedMs) => {
  const offsetMs = session.offsetMs + elapsedMs;
  if (isPaused(session)) return { ...session, offsetMs, pauseMs: session.pauseMs + elapsedMs };

  const timedSession = {
    ...session,
    offsetMs,
    activeMs: session.activeMs + elapsedMs,
    phaseMs: session.phaseMs + elapsedMs,
    rateWindow: expireRateWindow(session.rateWindow, offsetMs),
  };
  const roundSession = isPerformingCpr(session) ? advanceRound(timedSession, elapsedMs) : timedSession;
  const noticeSession = advanceNotices(roundSession, elapsedMs);
  const breathSession = advanceMeasuredBreak(noticeSession);
  return advanceAedGuide(breathSession, elapsedMs);
};
