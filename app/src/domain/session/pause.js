import { EVENT_TYPES, PHASES, STATUSES } from '../../config/sessionModel';
import { logEvent } from './eventLog';
import { NOTICES, showNotice } from './notices';
import { resetRate } from './pace';
import { closePacedStretch } from './pacing';
import { enterPhase, isActive, isPaused } from './phase';
import { resumeStep } from './steps';

const FIRST_ANNOUNCEMENT_INTERVAL_MS = 10000;
const LATER_ANNOUNCEMENT_INTERVAL_MS = 60000;

export const pauseSession = (session) => {
  if (!isActive(session)) return session;
  const closedSession = closePacedStretch(session);
  const loggedSession = logEvent(closedSession, EVENT_TYPES.pause);
  return resetRate({ ...loggedSession, status: STATUSES.paused, pauseMs: 0 });
};

/** The compressions phase starts anew, so that the wait before pacing does not reach back into the pause. */
export const resumeSession = (session) => {
  if (!isPaused(session)) return session;
  const activeSession = logEvent({ ...session, status: STATUSES.active }, EVENT_TYPES.resume);
  const steppedSession = resumeStep(activeSession);
  if (session.phase !== PHASES.compressions) return steppedSession;
  const pushingSession = enterPhase(steppedSession, PHASES.compressions);
  return showNotice(pushingSession, NOTICES.pushAgain);
};

/** Returns how far into the pause its latest announcement fell due, or 0 before the first: every 10 s for a minute, then every minute. */
export const getPauseAnnouncementMs = ({ pauseMs }) => {
  const intervalMs = pauseMs < LATER_ANNOUNCEMENT_INTERVAL_MS ? FIRST_ANNOUNCEMENT_INTERVAL_MS : LATER_ANNOUNCEMENT_INTERVAL_MS;
  return pauseMs - (pauseMs % intervalMs);
};
