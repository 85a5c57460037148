import { closeAedGuide } from './aedGuide';
import { pauseSession, resumeSession } from './lifecycle';
import { isInBreathBreak } from './phase';
import { advanceSession } from './time';

const CHECKPOINT_INTERVAL_MS = 1000;
const STATE_FIELDS = ['id', 'status', 'rescuers', 'inputMode', 'viewMode', 'isHandsOnly', 'isMuted', 'note'];

/** After a longer interruption the AED has finished, and a restored stand-clear step would only delay CPR. */
const MAX_AED_GUIDE_AGE_MS = 30000;

const hasStateChanged = (previous, session) =>
  STATE_FIELDS.some((field) => previous[field] !== session[field]) ||
  isInBreathBreak(previous) !== isInBreathBreak(session) ||
  previous.aedGuide?.stepIndex !== session.aedGuide?.stepIndex;

/** `checkpointedSession` is the state that was last written, or null. Counts and timers alone cause one write per active second. */
export const shouldWriteCheckpoint = (checkpointedSession, session) =>
  checkpointedSession === null ||
  hasStateChanged(checkpointedSession, session) ||
  Math.floor(session.activeMs / CHECKPOINT_INTERVAL_MS) > Math.floor(checkpointedSession.activeMs / CHECKPOINT_INTERVAL_MS);

/** Resumes a checkpointed `session` at the wall-clock time `nowMs`, and logs the time since the checkpoint as a pause. */
export const resumeAfterInterruption = (session, nowMs) => {
  const resumedSession = resumeSession(advanceSession(pauseSession(session), nowMs - Date.parse(session.startedAt)));
  return resumedSession.offsetMs - session.offsetMs > MAX_AED_GUIDE_AGE_MS ? closeAedGuide(resumedSession) : resumedSession;
};
