import { isDatabaseUnavailable } from '../db/connection.js';
import { ApiError } from './ApiError.js';
import { createFieldError } from './validation.js';

const DATABASE_RETRY_AFTER_SEC = 30;

const convertToApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return createFieldError('path', 'must be valid percent-encoding');
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable', { retryAfterSec: DATABASE_RETRY_AFTER_SEC, cause: error });
  }
  return new ApiError('internal_error', 'Internal server error', { cause: error });
};

export const rejectUnknownRoute = (request) => {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
};

/** Returns the middleware that sends every error as JSON. Express recognizes it by its four parameters. */
export const createErrorHandler = (logger) => (error, request, response, next) => {
  const apiError = convertToApiError(error);
  const { status, headers, code, message, field } = apiError;
  if (status >= 500) logger.error({ error: apiError }, 'request failed');
  response.status(status).set(headers).json({ error: { code, message, field } });
};
