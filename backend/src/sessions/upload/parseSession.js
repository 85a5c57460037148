import { createFieldError, parseInput } from '../../http/validation.js';
import { eventSchema, sessionSchema } from '../schemas.js';

const MAX_KEY_LENGTH = 64;
const MAX_STRING_LENGTH = 2000;

const createPathError = (path, reason) => createFieldError(path.join('.') || 'body', reason);

/** Checks the limits that also apply to unknown fields, at every depth of the object or array `container`. */
const checkFieldLimits = (container, path = []) => {
  for (const key of Object.keys(container)) {
    if (key.length > MAX_KEY_LENGTH) throw createPathError(path, `must have no key of over ${MAX_KEY_LENGTH} characters`);

    const value = container[key];
    if (typeof value === 'string' && value.length > MAX_STRING_LENGTH) {
      throw createPathError([...path, key], `must be at most ${MAX_STRING_LENGTH} characters, received ${value.length}`);
    }
    if (typeof value === 'object' && value !== null) checkFieldLimits(value, [...path, key]);
  }
};

const parseEvent = (input, { index, sessionId }) => {
  const path = ['events', index];
  const event = parseInput(eventSchema, input, path);
  if (event.sessionId !== sessionId) throw createPathError([...path, 'sessionId'], `must equal id ${sessionId}`);
  return event;
};

/** Returns the session in `body` without the phone's own `syncState`, or throws an ApiError that names the first invalid field. */
export const parseSession = (body) => {
  const { syncState, ...session } = parseInput(sessionSchema, body);
  // One event at a time: for an array, zod collects the issues of every element, and those of 50,000 events exhaust the heap.
  const events = session.events.map((event, index) => parseEvent(event, { index, sessionId: session.id }));
  checkFieldLimits(session);
  return { ...session, events };
};
