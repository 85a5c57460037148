import { diffCues } from '../../src/domain/session/cues';
import { listEvents } from '../../src/domain/session/eventLog';
import { recordSensorCompressions, recordTap } from '../../src/domain/session/input';
import { createSession } from '../../src/domain/session/lifecycle';
import { getActivePrompts } from '../../src/domain/session/prompts';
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

/* A step is a function from one session state to the next, or an array of steps. */

export const buildSession = (steps = [], options = {}) =>
  steps.flat(Infinity).reduce((session, step) => step(session), createSession({ ...DEFAULT_OPTIONS, ...options }));

export const applyRule = (rule, argument) => (session) => rule(session, argument);

/** Advances in a single update, as after a suspension. */
export const skipTime = (durationMs) => (session) => advanceSession(session, session.offsetMs + durationMs);

export const elapseTime = (durationMs) => [Array(Math.floor(durationMs / TICK_MS)).fill(skipTime(TICK_MS)), skipTime(durationMs % TICK_MS)];

const recordCompression = (session) => (session.inputMode === 'tap' ? recordTap(session) : recordSensorCompressions(session, [0]));

/** Waits `intervalMs` before each compression. The default interval is a rate of 110. */
export const addCompressions = (count, intervalMs = 545) => Array(count).fill([elapseTime(intervalMs), recordCompression]);

export const listPromptIds = (session) => getActivePrompts(session).map((prompt) => prompt.id);

export const getCard = (session) => getActivePrompts(session).find((prompt) => prompt.card).card;

export const listEventsOfType = (session, type) => listEvents(session).filter((event) => event.type === type);

/** Runs `steps` and returns `{ at, speech }` for each line that the session asks the voice to speak. */
export const listCues = (steps, options) => {
  const cues = [];
  let previousPrompts = [];
  const collectCues = (session) => {
    const prompts = getActivePrompts(session);
    diffCues(previousPrompts, prompts).startedCues.forEach(({ voiceLine }) =>
      cues.push({ at: session.offsetMs, speech: voiceLine.speech })
    );
    previousPrompts = prompts;
    return session;
  };
  buildSession([collectCues, steps.flat(Infinity).map((step) => [step, collectCues])], options);
  return cues;
};

export const listCueTexts = (steps, options) => listCues(steps, options).map((cue) => cue.speech);

/** Returns the offset of each line that matches `pattern`. */
export const listCueOffsets = (pattern, steps, options) =>
  listCues(steps, options)
    .filter((cue) => pattern.test(cue.speech))
    .map((cue) => cue.at);
