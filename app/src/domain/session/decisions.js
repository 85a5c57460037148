/* A decision is a shock, no shock, or a return of circulation. Each can be undone. */
import { EVENT_TYPES, PHASES } from '../../config/sessionModel';
import { startRound, isInAnalysis, logAnalysisOnce } from './aedGuide';
import { logEvent } from './eventLog';
import { hideNotice, NOTICES, showNotice } from './notices';
import { resumeSession } from './pause';
import { restartCompressions, stopCompressions } from './transitions';

/** A finger that was tapping the pad when the analysis began must not make a decision. */
const DECISION_DELAY_MS = 1500;

export const canDecide = (session) => isInAnalysis(session) && session.phaseMs >= DECISION_DELAY_MS;

const logDecision = (session, type, fields) =>
  logEvent({ ...session, decisions: [...session.decisions, { at: session.offsetMs, type, ...fields }] }, type, fields);

const decideAnalysis = (session, type) => {
  const analyzedSession = logAnalysisOnce(session);
  const decidedSession = logDecision(analyzedSession, type, { value: session.phaseMs });
  return startRound(decidedSession, NOTICES.decision);
};

export const recordShock = (session) => {
  if (!canDecide(session)) return session;
  const decidedSession = decideAnalysis(session, EVENT_TYPES.shock);
  return showNotice(decidedSession, NOTICES.shockLogged);
};

export const recordNoShock = (session) => (canDecide(session) ? decideAnalysis(session, EVENT_TYPES.noShock) : session);

/** Logs a shock that was delivered earlier. It changes neither the beat nor the round. */
export const recordMissedShock = (session) => {
  const loggedSession = logDecision(session, EVENT_TYPES.shock, { isLoggedLate: true });
  const answeredSession = hideNotice(loggedSession, NOTICES.analysisTimeout);
  return showNotice(answeredSession, NOTICES.shockLogged);
};

export const recordCirculation = (session) => {
  if (session.phase === PHASES.circulation) return session;
  const activeSession = resumeSession(session);
  const stoppedSession = stopCompressions({ ...activeSession, aedGuide: null, isAnalysisOpen: false }, PHASES.circulation);
  return logDecision(stoppedSession, EVENT_TYPES.rosc, { viewMode: session.viewMode });
};

/** Restarts CPR from any phase, with a fresh cycle and a fresh round. */
export const restartCpr = (session) => {
  const loggedSession = logEvent(session, EVENT_TYPES.rearrest);
  return startRound(loggedSession, NOTICES.pushAgain);
};

export const recordRearrest = (session) => (session.phase === PHASES.circulation ? restartCpr(session) : session);

export const findDecision = (session, { at, type }) =>
  session.decisions.findLast((decision) => decision.at === at && decision.type === type);

/** Withdraws the decision with the `at` and `type` of `event`. Withdrawing the current return of circulation restarts the beat. */
export const undoDecision = (session, event) => {
  const decision = findDecision(session, event);
  if (!decision) return session;

  const decisions = session.decisions.filter((otherDecision) => otherDecision !== decision);
  const loggedSession = logEvent({ ...session, decisions }, EVENT_TYPES.undo, { value: decision.at, targetType: decision.type });
  const correctedSession = hideNotice(loggedSession, NOTICES.shockLogged);

  const lastRosc = session.decisions.findLast(({ type }) => type === EVENT_TYPES.rosc);
  const endsCirculation = session.phase === PHASES.circulation && decision === lastRosc;
  return endsCirculation ? restartCompressions(correctedSession, NOTICES.pushAgain) : correctedSession;
};
