import { PROTOCOLS } from '../../config/protocols';
import { AGE_GROUPS, EVENT_TYPES, PHASES, VENTILATION_MODES, VIEW_MODES } from '../../config/sessionModel';
import { isTimedDrill } from './drills';
import { logEvent } from './eventLog';

export const isGuidedView = (session) => session.viewMode === VIEW_MODES.guided;

export const getProtocol = (session) => PROTOCOLS[session.ageGroup];

/** The guidelines advise hands-only CPR for an untrained rescuer who is alone with an adult. A measured run suggests training or help. */
const isHandsOnlyByDefault = (session) => {
  const isAloneWithAdult = session.ageGroup === AGE_GROUPS.adult && session.rescuers === 1;
  const isPacedOnly = session.phase !== PHASES.opening && !session.hasMeasuredRun && !isTimedDrill(session);
  return isAloneWithAdult && isGuidedView(session) && isPacedOnly;
};

export const getVentilationMode = (session) =>
  session.ventilationMode ?? (isHandsOnlyByDefault(session) ? VENTILATION_MODES.handsOnly : VENTILATION_MODES.cycles);

export const hasBreathCycles = (session) => getVentilationMode(session) === VENTILATION_MODES.cycles;

export const hasAdvancedAirway = (session) => session.ventilationMode === VENTILATION_MODES.advancedAirway;

/** Logs the age group, rescuers and ventilation mode if compressions have begun and one of them differs from the last logged value. */
export const logProtocolChange = (session) => {
  const protocol = { ageGroup: session.ageGroup, rescuers: session.rescuers, ventilationMode: getVentilationMode(session) };
  const isLogged = Object.entries(protocol).every(([field, value]) => session.loggedProtocol?.[field] === value);
  if (isLogged || session.phase === PHASES.opening) return session;
  return logEvent({ ...session, loggedProtocol: protocol }, EVENT_TYPES.protocol, protocol);
};
