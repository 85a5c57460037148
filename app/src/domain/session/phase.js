import { PHASES, STATUSES } from '../../config/sessionModel';
import { logProtocolChange } from './protocol';

const CPR_PHASES = [PHASES.opening, PHASES.compressions, PHASES.breaths];

/** Returns true if `session` is active or paused. It may be null. */
export const isInProgress = (session) => session !== null && session.status !== STATUSES.ended;

export const isActive = (session) => session.status === STATUSES.active;

export const isPaused = (session) => session.status === STATUSES.paused;

/** Returns true while the beat runs, compressions count and the 2 minutes accrue. */
export const isPerformingCpr = (session) => isActive(session) && CPR_PHASES.includes(session.phase);

/** The only function that changes `phase`. */
export const enterPhase = (session, phase) => logProtocolChange({ ...session, phase, phaseMs: 0 });
