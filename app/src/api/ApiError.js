const VALIDATION_STATUSES = [400, 413, 422];

/** A failed API call. `status` is null if no response of the API arrived. `code` and `field` come from the server's error body. */
export class ApiError extends Error {
  constructor({ status = null, code = null, field = null, retryAfterSec = null, cause }) {
    super(`API request failed with status ${status} and code ${code}`, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
    this.retryAfterSec = retryAfterSec;
    this.isUnreachable = status === null;
    this.isUnauthorized = status === 401;
    this.isValidationError = VALIDATION_STATUSES.includes(status);
  }
}
