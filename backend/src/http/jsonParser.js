import { json } from 'express';
import { createBodyTooLargeError, createMalformedBodyError } from './bodyErrors.js';

const MAX_BODY_BYTES = 2 * 1024;

const parseJson = json({ limit: MAX_BODY_BYTES });

const convertParserError = (error) =>
  error.type === 'entity.too.large' ? createBodyTooLargeError(MAX_BODY_BYTES) : createMalformedBodyError();

/** Middleware that parses a small JSON body into `request.body`. */
export const parseJsonBody = (request, response, next) => {
  parseJson(request, response, (error) => {
    if (error) next(convertParserError(error));
    else next();
  });
};
