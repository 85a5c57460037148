/* The actions of a simulated rescuer. A step takes a live session, applies the app's rules to it, and returns the next one. */
import { requireAppModule } from '../requireAppModule.js';

const { getCycleTarget } = requireAppModule('config/protocols');
const { closeAedGuide, openAedGuide, registerAed, startAnalysis } = requireAppModule('domain/session/aedGuide');
const { confirmBreaths, isInBreathBreak } = requireAppModule('domain/session/breaths');
const { recordCirculation, recordNoShock, recordRearrest, recordShock } = requireAppModule('domain/session/decisions');
const { recordSensorCompressions, recordTap } = requireAppModule('domain/session/input');
const { endAtLastObservation } = requireAppModule('domain/session/lifecycle');
const { setRatio } = requireAppModule('domain/session/options');
const { pauseSession, resumeSession } = requireAppModule('domain/session/pause');
const { isInProgress } = requireAppModule('domain/session/phase');
const { isSensorMode } = requireAppModule('domain/session/sensor');
const { advanceSession } = requireAppModule('domain/session/time');

export { endAtLastObservation, recordCirculation, recordNoShock, recordRearrest, recordShock, registerAed };

const MS_PER_MINUTE = 60_000;
const UPDATE_INTERVAL_MS = 1000;
const BREATHS_DURATION_MS = 5000;
const AED_SETUP_DURATION_MS = 40_000;
const RATE_VARIATION_PER_MINUTE = 7;
const RATE_VARIATION_PERIOD_MS = 50_000;

export const applySteps = (session, steps) => steps.reduce((currentSession, step) => step(currentSession), session);

const combineSteps = (steps) => (session) => applySteps(session, steps);

const repeatStep = (count, step) => combineSteps(Array(count).fill(step));

/** Lets `durationMs` pass without input. In the compressions phase, the app paces that time. */
export const elapseTime = (durationMs) => (session) => {
  const endMs = session.offsetMs + durationMs;
  let currentSession = session;
  while (isInProgress(currentSession) && currentSession.offsetMs < endMs) {
    currentSession = advanceSession(currentSession, Math.min(currentSession.offsetMs + UPDATE_INTERVAL_MS, endMs));
  }
  return currentSession;
};

/** Returns the interval between compressions at `offsetMs`, for a rate that oscillates around `ratePerMinute`. */
const calculateIntervalMs = (ratePerMinute, offsetMs) => {
  const variation = RATE_VARIATION_PER_MINUTE * Math.sin((2 * Math.PI * offsetMs) / RATE_VARIATION_PERIOD_MS);
  return Math.round(MS_PER_MINUTE / (ratePerMinute + variation));
};

const performCompression = (ratePerMinute) => (session) => {
  const waitForCompression = elapseTime(calculateIntervalMs(ratePerMinute, session.offsetMs));
  const currentSession = waitForCompression(session);
  return isSensorMode(session) ? recordSensorCompressions(currentSession, [0]) : recordTap(currentSession);
};

export const performCompressions = (compressionCount, ratePerMinute) => repeatStep(compressionCount, performCompression(ratePerMinute));

const giveBreathsIfPrompted = (session) =>
  isInBreathBreak(session) ? applySteps(session, [elapseTime(BREATHS_DURATION_MS), confirmBreaths]) : session;

const performCycle = (ratePerMinute) => (session) => {
  const cycleTarget = getCycleTarget(session);
  return applySteps(session, [performCompressions(cycleTarget, ratePerMinute), giveBreathsIfPrompted]);
};

/** A cycle of 30 compressions lasts about 21 s with its breaths. */
export const performCycles = (cycleCount, ratePerMinute) => repeatStep(cycleCount, performCycle(ratePerMinute));

export const setUpAed = combineSteps([openAedGuide, elapseTime(AED_SETUP_DURATION_MS), closeAedGuide]);

/** `recordDecision` is `recordShock`, `recordNoShock` or `recordCirculation`. */
export const analyzeRhythm = (durationMs, recordDecision) => combineSteps([startAnalysis, elapseTime(durationMs), recordDecision]);

export const pauseCpr = (durationMs) => combineSteps([pauseSession, elapseTime(durationMs), resumeSession]);

export const setVentilationMode = (ventilationMode) => (session) => setRatio(session, { ventilationMode });
