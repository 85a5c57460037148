// The index of a type is its stored code. Append new types; never reorder.
const EVENT_TYPES = ['compression', 'cycle_end', 'breaths_done', 'pause', 'resume', 'aed_arrived', 'aed_analyse', 'shock', 'end'];

const isEncodedEvent = (tuple) => Array.isArray(tuple) && Number.isFinite(tuple[0]) && EVENT_TYPES[tuple[1]] !== undefined;

/** Encodes each event as `[at, typeCode, value]`. */
export const encodeEvents = (events) => events.map(({ at, type, value }) => [at, EVENT_TYPES.indexOf(type), value]);

/** Returns null if `tuples` is not the output of `encodeEvents`. */
export const decodeEvents = (tuples) =>
  Array.isArray(tuples) && tuples.every(isEncodedEvent)
    ? tuples.map(([at, typeCode, value]) => ({ at, type: EVENT_TYPES[typeCode], value }))
    : null;
