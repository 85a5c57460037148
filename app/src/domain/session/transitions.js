/* The transitions between CPR and the two phases in which nobody pushes. */
import { PHASES } from '../../config/sessionModel';
import { hideAllNotices, showNotice } from './notices';
import { resetRate } from './pace';
import { closePacedStretch, resetPacedCycle } from './pacing';
import { enterPhase } from './phase';
import { markPhoneLifted } from './sensor';
import { skipSteps } from './steps';

/** Enters `phase`, which is analysis or circulation. */
export const stopCompressions = (session, phase) => {
  const pushingSession = skipSteps(session);
  const closedSession = closePacedStretch(pushingSession);
  const unratedSession = resetRate(closedSession);
  const liftedSession = markPhoneLifted(unratedSession);
  const silentSession = hideAllNotices(liftedSession);
  return enterPhase(silentSession, phase);
};

/** Starts a fresh cycle, announced by `notice`. */
export const restartCompressions = (session, notice) => {
  const resetSession = resetPacedCycle({ ...session, cycleCompressions: 0 });
  const pushingSession = enterPhase(resetSession, PHASES.compressions);
  return showNotice(pushingSession, notice);
};
