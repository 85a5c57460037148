import { AGE_GROUPS, EVENT_TYPES, INPUT_MODES, PHASES, SENSOR_STATUSES } from '../../config/sessionModel';
import { isSameRun, MIN_RUN_LENGTH } from '../rate';
import { registerActivity } from './activity';
import { endBreathBreak, isInPacedBreak } from './breaths';
import { addCompressionToCycle } from './cycles';
import { logEvent } from './eventLog';
import { addCompressionToPace, getRate, resetRate } from './pace';
import { stopPacing } from './pacing';
import { isPerformingCpr } from './phase';
import { logProtocolChange } from './protocol';
import { sensorSchema } from './schema';
import { isSensorMode, registerSensorCompression } from './sensor';
import { skipSteps } from './steps';

export const isInputModeAllowed = (ageGroup, inputMode) => !(ageGroup === AGE_GROUPS.infant && inputMode === INPUT_MODES.sensor);

export const setInputMode = (session, inputMode) => {
  if (inputMode === session.inputMode || !isInputModeAllowed(session.ageGroup, inputMode)) return session;
  return resetRate({ ...session, inputMode, sensor: sensorSchema.parse({}) });
};

export const isAcceptingInput = (session, inputMode) => inputMode === session.inputMode && isPerformingCpr(session);

/** Measurement takes over from the opening, from pacing and from a paced breath break. */
const confirmRun = (session) => {
  const measuredSession = stopPacing({ ...session, hasMeasuredRun: true }, session.run.startAt);
  if (session.phase === PHASES.opening) return skipSteps(measuredSession);
  return isInPacedBreak(session) ? endBreathBreak(measuredSession) : logProtocolChange(measuredSession);
};

const addCompressionToRun = (session, at) => {
  const { run, totals } = session;
  const nextRun = isSameRun(totals.lastCompressionMs, at) ? { ...run, length: run.length + 1 } : { length: 1, startAt: at };
  const extendedSession = { ...session, run: nextRun };
  return nextRun.length === MIN_RUN_LENGTH ? confirmRun(extendedSession) : extendedSession;
};

const logCompression = (session, at) => {
  const { countsByMode, inputMode, sensor } = session;
  const isRateMeasurable = !isSensorMode(session) || sensor.status === SENSOR_STATUSES.ok;
  const ratedSession = isRateMeasurable ? addCompressionToPace(session, at) : resetRate(session);
  const loggedSession = logEvent(ratedSession, EVENT_TYPES.compression, { at, value: getRate(ratedSession) });
  return registerActivity({ ...loggedSession, countsByMode: { ...countsByMode, [inputMode]: countsByMode[inputMode] + 1 } });
};

const addCompression = (session, at) => {
  const runSession = addCompressionToRun(session, at);
  const loggedSession = logCompression(runSession, at);
  return addCompressionToCycle(loggedSession);
};

export const recordTap = (session) => (isAcceptingInput(session, INPUT_MODES.tap) ? addCompression(session, session.offsetMs) : session);

/** Counts the compressions that the detector has just confirmed. `agesMs` gives how long ago each one was, oldest first. */
export const recordSensorCompressions = (session, agesMs) => {
  if (!isAcceptingInput(session, INPUT_MODES.sensor)) return session;
  const offsetsMs = agesMs.map((ageMs) => Math.max(session.offsetMs - ageMs, session.totals.lastCompressionMs ?? 0));
  return offsetsMs.reduce(addCompression, registerSensorCompression(session));
};
