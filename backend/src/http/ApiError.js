const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_token: 401,
  not_found: 404,
  session_not_found: 404,
  body_too_large: 413,
  // Release 1.0.0 of the app continues its upload queue after a 413, so its deletions still arrive.
  quota_exceeded: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
  server_busy: 503,
};

/** An error whose `code`, `message`, `field`, `headers` and `retryAfterSec` are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, { field, headers = {}, retryAfterSec, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.field = field;
    this.headers = retryAfterSec === undefined ? headers : { ...headers, 'Retry-After': retryAfterSec };
  }
}
