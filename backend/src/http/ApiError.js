const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_token: 401,
  not_found: 404,
  body_too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

/** An error whose `code`, `message`, `field` and `headers` are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, { field, headers = {}, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.field = field;
    this.headers = headers;
  }
}
