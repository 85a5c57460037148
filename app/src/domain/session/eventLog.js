import { addEventToTotals } from '../metrics';

// Only the open chunk is copied by an append and rewritten by a checkpoint, so neither cost grows with the session's length.
const EVENTS_PER_CHUNK = 100;

export const EMPTY_EVENT_LOG = { closedChunks: [], openChunk: [] };

const appendEvent = ({ closedChunks, openChunk }, event) =>
  openChunk.length < EVENTS_PER_CHUNK
    ? { closedChunks, openChunk: [...openChunk, event] }
    : { closedChunks: [...closedChunks, openChunk], openChunk: [event] };

/** Appends an event at the current offset of `session` and updates its totals. */
export const logEvent = (session, type, value = null) => {
  const event = { at: session.offsetMs, type, value };
  return { ...session, eventLog: appendEvent(session.eventLog, event), totals: addEventToTotals(session.totals, event) };
};

export const listEvents = ({ eventLog }) => [...eventLog.closedChunks, eventLog.openChunk].flat();
