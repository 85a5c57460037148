import assert from 'node:assert/strict';

const RETRY_AFTER_STATUSES = [429, 503];

/** Asserts the status and the error body of `response`, and that a 429 or 503 has Retry-After. Omit `field` if the error names none. */
export const assertError = (response, { status, code, field }) => {
  const { error } = response.body;
  assert.deepEqual({ status: response.status, code: error?.code, field: error?.field }, { status, code, field });
  if (RETRY_AFTER_STATUSES.includes(status)) assert.match(response.headers['retry-after'], /^\d+$/);
};

/** Calls `sendRequest(index)` `requestCount` times without waiting in between, and returns the responses. */
export const sendConcurrently = (requestCount, sendRequest) =>
  Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));

/** Returns the number of `responses` with each status, such as `{ 200: 1, 400: 4 }`. */
export const countStatuses = (responses) => {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
};

/** Sends `request` now and returns a promise of its response. On its own, supertest sends a request only when it is awaited. */
export const startRequest = (request) => Promise.resolve(request);
