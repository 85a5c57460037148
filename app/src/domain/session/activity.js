const UNATTENDED_TIMEOUT_MS = 7200000;
const CALL_QUIET_PERIOD_MS = 45000;

/** Notes that someone touched the screen or that a compression was measured. */
export const registerActivity = (session) => ({ ...session, lastActivity: { offsetMs: session.offsetMs, activeMs: session.activeMs } });

/** A touch outside the pad also restarts the timeout of the AED Guide. */
export const registerTouch = (session) =>
  registerActivity({ ...session, aedGuide: session.aedGuide && { ...session.aedGuide, idleMs: 0 } });

export const registerCallPress = (session) => ({ ...session, callPressedAt: session.offsetMs });

export const hasActivityTimedOut = (session) => session.offsetMs - session.lastActivity.offsetMs >= UNATTENDED_TIMEOUT_MS;

/** Returns true if a coaching line that starts at the offset `at` would talk over the first questions of the call handler. */
export const isListeningToCall = ({ callPressedAt }, at) => callPressedAt !== null && at < callPressedAt + CALL_QUIET_PERIOD_MS;
