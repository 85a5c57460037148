import { recordSchema } from '../domain/recordSchema';

const MAX_EVENT_COUNT = 50000;
const EVENT_INDEX_DIGITS = 8;

/** Event ids are not stored. Each is the session's UUID with its last 8 digits replaced by the event's index. */
const createEventId = (sessionId, index) => sessionId.slice(0, -EVENT_INDEX_DIGITS) + index.toString(16).padStart(EVENT_INDEX_DIGITS, '0');

/** Fits `events` to the API's limit by dropping the latest compressions. The totals in the record are unaffected. */
const limitEvents = (events) => {
  const excessCount = events.length - MAX_EVENT_COUNT;
  if (excessCount <= 0) return events;
  const droppedEvents = new Set(events.filter((event) => event.type === 'compression').slice(-excessCount));
  return events.filter((event) => !droppedEvents.has(event)).slice(0, MAX_EVENT_COUNT);
};

export const serializeSession = ({ record, events }) => {
  const { owner, rejection, failedUploadCount, ...fields } = record;
  return {
    ...fields,
    events: limitEvents(events).map((event, index) => ({ id: createEventId(record.id, index), sessionId: record.id, ...event })),
  };
};

export const deserializeSession = ({ events, ...record }) => ({
  record: recordSchema.parse(record),
  events: events.map(({ id, sessionId, ...event }) => event),
});
