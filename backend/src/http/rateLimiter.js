import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../db/tables.js';
import { ApiError } from './ApiError.js';

const WINDOW_SEC = 15 * 60;

/** Allows `maxRequestCount` requests per key and window. The counters are in PostgreSQL, so all instances share them. */
export const createRateLimiter = (db, { name, maxRequestCount }) => {
  const limiter = new RateLimiterDrizzle({
    storeClient: db,
    schema: rateLimits,
    keyPrefix: name,
    points: maxRequestCount,
    duration: WINDOW_SEC,
    // purgeExpiredRows deletes the expired counters.
    clearExpiredByTimeout: false,
  });

  /** Throws `rate_limited` if this request exceeds the limit for `key`. */
  const countRequest = async (key) => {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', `Rate limit exceeded, retry after ${retryAfterSec} s`, { retryAfterSec });
    }
  };

  const refundRequest = (key) => limiter.reward(key);

  return { countRequest, refundRequest };
};
