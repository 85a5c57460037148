import { DRILLS } from '../../config/sessionModel';

const DRILL_DURATION_MS = 120000;
const HOLD_PACE_BEAT_DURATION_MS = 20000;

/** A timed drill has no opening, is never paced, and ends by itself. */
export const isTimedDrill = ({ drill }) => drill === DRILLS.twoMinutes || drill === DRILLS.holdPace;

export const getDrillRemainingMs = (session) => DRILL_DURATION_MS - session.activeMs;

export const isDrillComplete = (session) => isTimedDrill(session) && getDrillRemainingMs(session) <= 0;

export const isBeatWithheld = (session) => session.drill === DRILLS.holdPace && session.activeMs >= HOLD_PACE_BEAT_DURATION_MS;
