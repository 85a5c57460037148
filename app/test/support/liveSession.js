import { recordCompression } from '../../src/domain/session/input';
import { createSession } from '../../src/domain/session/lifecycle';
import { advanceSession } from '../../src/domain/session/time';
import { START_TIME_MS } from './clock';

const TICK_MS = 100;

const DEFAULT_OPTIONS = {
  id: '11111111-1111-4111-8111-111111111111',
  startedAt: new Date(START_TIME_MS).toISOString(),
  ageGroup: 'adult',
  rescuers: 1,
  isPractice: false,
  inputMode: 'tap',
  viewMode: 'guided',
};

/* A step is a function from one session state to the next. */

const applySteps = (session, steps) => steps.reduce((state, step) => step(state), session);

export const buildSession = (steps = [], options = {}) => applySteps(createSession({ ...DEFAULT_OPTIONS, ...options }), steps);

export const applyRule = (rule, argument) => (session) => rule(session, argument);

/** Advances in a single update, as after suspended timers. */
export const skipTime = (durationMs) => (session) => advanceSession(session, session.offsetMs + durationMs);

export const elapseTime = (durationMs) => (session) =>
  applySteps(session, [...Array(Math.floor(durationMs / TICK_MS)).fill(skipTime(TICK_MS)), skipTime(durationMs % TICK_MS)]);

/** Waits `intervalMs` before each compression. The default interval is a rate of 110. */
export const addCompressions =
  (count, intervalMs = 545) =>
  (session) =>
    applySteps(
      session,
      Array(count)
        .fill([elapseTime(intervalMs), applyRule(recordCompression, session.inputMode)])
        .flat()
    );
