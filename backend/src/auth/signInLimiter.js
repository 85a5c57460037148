import { createRateLimiter } from '../http/rateLimiter.js';
import { computeHmac } from './hmac.js';

/** Limits the sign-in endpoint `name` by IP address and by email. The counters are keyed by HMACs of the two. */
export const createSignInLimiter = ({ config, db, name, maxRequestsPerEmail }) => {
  const ipLimiter = createRateLimiter(db, { name: `${name}:ip`, maxRequestCount: config.AUTH_REQUESTS_PER_IP });
  const emailLimiter = createRateLimiter(db, { name: `${name}:email`, maxRequestCount: maxRequestsPerEmail });

  const computeKey = (value) => computeHmac(config.AUTH_SECRET, value);

  /** `ip` is undefined if the client has already disconnected. */
  const countRequest = async ({ ip = 'unknown', email }) => {
    // The IP address comes first, so that a blocked client cannot exhaust the limits of further emails.
    await ipLimiter.countRequest(computeKey(ip));
    await emailLimiter.countRequest(computeKey(email));
  };

  /** The request still counts for its IP address, so that one client cannot send unlimited failing messages to the SMTP server. */
  const refundRequest = (email) => emailLimiter.refundRequest(computeKey(email));

  return { countRequest, refundRequest };
};
