import { createFieldError } from '../../http/validation.js';

const MAX_DEPTH = 8;
const MAX_VALUE_COUNT = 500_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] = Buffer.from('"\\,{}[]');

/** Returns the index of the quote that closes the string at `openingIndex`, or an index past the end if there is none. */
const findClosingQuote = (bytes, openingIndex) => {
  let index = openingIndex + 1;
  while (index < bytes.length && bytes[index] !== QUOTE) index += bytes[index] === BACKSLASH ? 2 : 1;
  return index;
};

/**
 * Throws `invalid_request` if the UTF-8 JSON in `bytes` is nested too deeply or has too many values. It does not check the syntax.
 * Call it before `JSON.parse`, which has no limits and needs hundreds of megabytes for 8 MB of `[` or `{},`.
 */
export const checkJsonStructure = (bytes) => {
  let depth = 0;
  let valueCount = 0;

  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index = findClosingQuote(bytes, index);
    } else if (byte === COMMA) {
      valueCount += 1;
    } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
      depth -= 1;
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      valueCount += 1;
      depth += 1;
      if (depth > MAX_DEPTH) throw createFieldError('body', `must have at most ${MAX_DEPTH} levels of nesting`);
    }
  }

  if (valueCount > MAX_VALUE_COUNT) throw createFieldError('body', `must have at most ${MAX_VALUE_COUNT} values, received ${valueCount}`);
};
