import { ApiError } from './ApiError.js';
import { createFieldError } from './validation.js';

export const createMalformedBodyError = () => createFieldError('body', 'must be a JSON object in UTF-8, uncompressed or gzipped');

export const createBodyTooLargeError = (maxBytes) =>
  new ApiError('body_too_large', `body: must be at most ${maxBytes} bytes`, { field: 'body' });
