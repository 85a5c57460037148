import { ApiError } from '../../api/ApiError';
import { formatCount } from '../../helpers/format';

const MESSAGES_BY_CODE = {
  invalid_code: 'That code is wrong or has expired.',
  too_many_attempts: 'Too many tries. Ask for a new code.',
  mail_unavailable: 'We could not send the email. Please try again in a few minutes.',
};

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

/** Returns the user's message for a failed account action. */
export const getErrorMessage = (error) => {
  if (!(error instanceof ApiError)) return 'This phone’s secure storage is not available. Please try again.';
  if (error.isUnreachable) return 'Could not reach the server. Check your connection and try again.';
  if (error.code === 'rate_limited') {
    const waitMinutes = Math.max(1, Math.ceil(error.retryAfterSec / 60));
    return `Too many tries. Try again in ${formatCount(waitMinutes, 'minute')}.`;
  }
  if (error.field === 'email') return INVALID_EMAIL_MESSAGE;
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong on our side. Please try again later.';
};
