import { EVENT_TYPES } from '../config/sessionModel';
import { MAX_BACKUP_EVENT_COUNT } from '../config/syncModel';
import { recordSchema } from '../domain/recordSchema';
import { omitPhoneFields } from '../domain/sessionRecord';

const EVENT_INDEX_DIGITS = 8;

/** Event ids are not stored. Each is the session's UUID with its last 8 digits replaced by the event's index. */
const createEventId = (sessionId, index) => sessionId.slice(0, -EVENT_INDEX_DIGITS) + index.toString(16).padStart(EVENT_INDEX_DIGITS, '0');

/** Fits `events` to the API's limit by dropping the latest compressions. The totals in the record are unaffected. */
const limitEvents = (events) => {
  const excessCount = events.length - MAX_BACKUP_EVENT_COUNT;
  if (excessCount <= 0) return events;
  const droppedEvents = new Set(events.filter((event) => event.type === EVENT_TYPES.compression).slice(-excessCount));
  return events.filter((event) => !droppedEvents.has(event)).slice(0, MAX_BACKUP_EVENT_COUNT);
};

export const serializeSession = ({ record, events }) => ({
  ...omitPhoneFields(record),
  events: limitEvents(events).map((event, index) => ({ id: createEventId(record.id, index), sessionId: record.id, ...event })),
});

/** Returns `{ record, events }`, or null for a record of a later release that this one cannot read. */
export const deserializeSession = ({ events, ...fields }) => {
  const { success: isSupported, data: record } = recordSchema.safeParse(fields);
  return isSupported ? { record, events: events.map(({ id, sessionId, ...event }) => event) } : null;
};

/** `unsupportedIds` lists the sessions of the page that this release cannot read. */
export const deserializePage = ({ sessions: payloads, nextSince, hasMore }) => {
  const sessions = payloads.map(deserializeSession);
  const unsupportedIds = payloads.filter((_, index) => sessions[index] === null).map((payload) => payload.id);
  return { sessions: sessions.filter(Boolean), unsupportedIds, nextSince, hasMore };
};

/** If the upload was not applied, `conflictingSession` is the version that the server kept, or null if this release cannot read it. */
export const deserializeUploadResult = ({ applied, session }) => ({
  isApplied: applied,
  conflictingSession: applied ? null : deserializeSession(session),
});
