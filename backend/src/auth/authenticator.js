import { ApiError } from '../http/ApiError.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export const createInvalidTokenError = () =>
  new ApiError('invalid_token', 'The bearer token is missing, revoked or expired', { headers: { 'WWW-Authenticate': 'Bearer' } });

/** Returns middleware that sets `token` and `userId` in `response.locals`, or throws `invalid_token`. */
export const createAuthenticator = (tokenStore) => async (request, response, next) => {
  const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
  if (!token) throw createInvalidTokenError();

  const userId = await tokenStore.authenticateToken(token);
  if (!userId) throw createInvalidTokenError();

  Object.assign(response.locals, { token, userId });
  next();
};
