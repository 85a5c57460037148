export const MAX_NOTE_LENGTH = 500;

// The API rejects NUL and lone surrogates.
const INVALID_CODE_POINT = /^[\0\ud800-\udfff]$/;

/** Returns the length of `note` in Unicode code points, the unit of the API's limit. */
export const getNoteLength = (note) => [...note].length;

export const isNoteTooLong = (note) => getNoteLength(note) > MAX_NOTE_LENGTH;

/** Returns a note that the API accepts. `createSavedRecord` keeps the full text of a draft that this truncates. */
export const sanitizeNote = (note) =>
  [...note]
    .filter((codePoint) => !INVALID_CODE_POINT.test(codePoint))
    .slice(0, MAX_NOTE_LENGTH)
    .join('');
