import { json } from 'express';
import { ApiError } from './ApiError.js';
import { checkJsonStructure } from './jsonStructure.js';
import { createFieldError } from './validation.js';

const DEFAULT_MAX_BYTES = 2 * 1024;

const convertParserError = (error) =>
  error.type === 'entity.too.large'
    ? new ApiError('body_too_large', `body: must be at most ${error.limit} bytes`, { field: 'body' })
    : createFieldError('body', 'must be a JSON object in UTF-8');

/** Returns middleware that parses a JSON body of at most `maxBytes` into `request.body`. */
export const createJsonParser = ({ maxBytes = DEFAULT_MAX_BYTES } = {}) => {
  const parseJson = json({ limit: maxBytes, verify: (request, response, bytes) => checkJsonStructure(bytes) });
  return (request, response, next) => parseJson(request, response, (error) => next(error && convertParserError(error)));
};
