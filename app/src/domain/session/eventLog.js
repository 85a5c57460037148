import { addEventToTotals } from './totals';

// Only the open chunk is copied by an append and rewritten by a checkpoint, so neither cost grows with the session's length.
const EVENTS_PER_CHUNK = 100;

export const EMPTY_EVENT_LOG = { closedChunks: [], openChunk: [] };

const appendEvent = ({ closedChunks, openChunk }, event) =>
  openChunk.length < EVENTS_PER_CHUNK
    ? { closedChunks, openChunk: [...openChunk, event] }
    : { closedChunks: [...closedChunks, openChunk], openChunk: [event] };

/** Appends an event and updates the totals. Unless `fields` says otherwise, the event is at the current offset and has no value. */
export const logEvent = (session, type, fields) => {
  const event = { at: session.offsetMs, type, value: null, ...fields };
  return { ...session, eventLog: appendEvent(session.eventLog, event), totals: addEventToTotals(session.totals, event) };
};

/** Returns the events in order of `at`. The log itself is not sorted, because an interval is appended when it ends. */
export const listEvents = ({ eventLog }) => {
  const events = [...eventLog.closedChunks, eventLog.openChunk].flat();
  return events.sort((first, second) => first.at - second.at);
};
