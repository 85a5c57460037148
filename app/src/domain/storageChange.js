/* A change tells the session repository what to do with one stored session. */

export const CHANGE_TYPES = { none: 'none', remove: 'remove', write: 'write' };

export const NO_CHANGE = { type: CHANGE_TYPES.none };

export const REMOVAL = { type: CHANGE_TYPES.remove };

/** Without `events`, the stored events stay. */
export const createWrite = (record, events = null) => ({ type: CHANGE_TYPES.write, record, events });
