import { randomUUID } from 'node:crypto';
import { requireAppModule } from '../requireAppModule.js';
import { analyzeRhythm, applySteps, elapseTime, pauseCpr, performCycles, recordShock } from './sessionSteps.js';

const { serializeSession } = requireAppModule('api/sessionPayload');
const { AGE_GROUPS, DRILLS, INPUT_MODES, VIEW_MODES } = requireAppModule('config/sessionModel');
const { createSession, endSession } = requireAppModule('domain/session/lifecycle');
const { createSessionReport } = requireAppModule('domain/session/report');
const { createSavedRecord } = requireAppModule('domain/sessionRecord');

const START_DELAY_MS = 3000;
const ANALYSIS_DURATION_MS = 14_000;
const PAUSE_DURATION_MS = 15_000;

const DEFAULT_FIELDS = {
  startedAt: '2026-01-15T10:00:00.000Z',
  ageGroup: AGE_GROUPS.adult,
  rescuers: 1,
  isPractice: false,
  inputMode: INPUT_MODES.tap,
  viewMode: VIEW_MODES.guided,
};

const listCycleSteps = ({ cycleCount = 5, ratePerMinute = 110, shockAfterCycle, pauseAfterCycle }) => {
  const steps = [elapseTime(START_DELAY_MS)];
  for (let cycleNumber = 1; cycleNumber <= cycleCount; cycleNumber += 1) {
    steps.push(performCycles(1, ratePerMinute));
    if (cycleNumber === shockAfterCycle) steps.push(analyzeRhythm(ANALYSIS_DURATION_MS, recordShock));
    if (cycleNumber === pauseAfterCycle) steps.push(pauseCpr(PAUSE_DURATION_MS));
  }
  return steps;
};

/**
 * Runs a session on the app's rules, and returns its saved `{ record, events }`. `fields` go to `createSession`.
 * The rescuer performs `steps`, or else `cycleCount` measured cycles. `shockAfterCycle` and `pauseAfterCycle` count from 1.
 * Only the default `id` is random.
 */
export const generateSavedSession = ({ steps, cycleCount, ratePerMinute, shockAfterCycle, pauseAfterCycle, ...fields } = {}) => {
  const rescuerSteps = steps ?? listCycleSteps({ cycleCount, ratePerMinute, shockAfterCycle, pauseAfterCycle });
  const newSession = createSession({ ...DEFAULT_FIELDS, id: randomUUID(), drill: fields.isPractice ? DRILLS.free : null, ...fields });
  const endedSession = applySteps(newSession, [...rescuerSteps, endSession]);
  const { record, events } = createSessionReport(endedSession);
  const endTimeMs = Date.parse(endedSession.startedAt) + endedSession.offsetMs;
  return { record: createSavedRecord(record, { owner: null, nowMs: endTimeMs }), events };
};

/** Returns the session of `generateSavedSession(options)` as the app uploads it. */
export const generateSession = (options) => {
  const savedSession = generateSavedSession(options);
  return serializeSession(savedSession);
};
