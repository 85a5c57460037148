import { addCompressionToCycle, isGivingBreaths } from './cycles';
import { logEvent } from './eventLog';
import { isAtPushStep, PUSH_STEP_INDEX, showStep } from './narration';
import { addCompressionToPace, getRate } from './pace';
import { isPerformingCpr } from './phase';
import { INITIAL_SENSOR, registerSensorPeak } from './sensor';

const HANDS_FREE_SUGGESTION_DELAY_MS = 24000;

export const isInputModeAllowed = (ageGroup, inputMode) => !(ageGroup === 'infant' && inputMode === 'sensor');

export const setInputMode = (session, inputMode) => {
  if (inputMode === session.inputMode || !isInputModeAllowed(session.ageGroup, inputMode)) return session;
  return { ...session, inputMode, rateWindow: [], sensor: INITIAL_SENSOR };
};

/** A lone rescuer has no hand free to tap, and without a count would never get a breath prompt. */
export const shouldSuggestHandsFree = ({ viewMode, inputMode, totals, narrationMs }) =>
  viewMode === 'guided' && inputMode === 'tap' && totals.compressionCount === 0 && narrationMs >= HANDS_FREE_SUGGESTION_DELAY_MS;

export const isAcceptingInput = (session, source) => source === session.inputMode && isPerformingCpr(session);

const isRateMeasurable = ({ inputMode, sensor }) => inputMode === 'tap' || (inputMode === 'sensor' && sensor.status === 'ok');

/** Counts one compression at the current offset. `source` is the input mode that produced it. */
export const recordCompression = (session, source) => {
  if (!isAcceptingInput(session, source)) return session;

  let next = { ...session, countsByMode: { ...session.countsByMode, [source]: session.countsByMode[source] + 1 } };
  if (source === 'sensor') next = registerSensorPeak(next);
  else if (session.totals.compressionCount === 0) next = showStep(next, PUSH_STEP_INDEX);
  next = isRateMeasurable(session) ? addCompressionToPace(next) : { ...next, rateWindow: [] };
  return addCompressionToCycle(logEvent(next, 'compression', getRate(next)));
};

/** Counts a metronome beat as a compression if the rescuer has been told to push. */
export const recordBeat = (session) => {
  const hasStartedPushing = isAtPushStep(session) || session.countsByMode.metronome > 0;
  return hasStartedPushing && !isGivingBreaths(session) ? recordCompression(session, 'metronome') : session;
};
