import { ApiError } from '../../http/ApiError.js';

const MAX_TOTAL_BYTES = 64 * 1024 * 1024;
/** Keeps one account from taking the whole budget. */
const MAX_BYTES_PER_USER = 16 * 1024 * 1024;
const RETRY_AFTER_SEC = 5;

const createOverloadError = (code, message) => new ApiError(code, message, { retryAfterSec: RETRY_AFTER_SEC });

/** Limits the bytes that the uploads in progress hold in this process. */
export const createMemoryBudget = () => {
  const bytesByUserId = new Map();
  let totalBytes = 0;

  const getUserBytes = (userId) => bytesByUserId.get(userId) ?? 0;

  const addUserBytes = (userId, byteCount) => {
    const userBytes = getUserBytes(userId) + byteCount;
    if (userBytes === 0) bytesByUserId.delete(userId);
    else bytesByUserId.set(userId, userBytes);
    totalBytes += byteCount;
  };

  /** Returns an empty reservation for one upload. `reserveBytes` enlarges it, or throws `rate_limited` or `server_busy`. */
  const createReservation = (userId) => {
    let reservedBytes = 0;

    const reserveBytes = (byteCount) => {
      if (getUserBytes(userId) + byteCount > MAX_BYTES_PER_USER) {
        throw createOverloadError('rate_limited', `The account's concurrent uploads exceed ${MAX_BYTES_PER_USER} bytes`);
      }
      if (totalBytes + byteCount > MAX_TOTAL_BYTES) {
        throw createOverloadError('server_busy', `The server's concurrent uploads exceed ${MAX_TOTAL_BYTES} bytes`);
      }
      addUserBytes(userId, byteCount);
      reservedBytes += byteCount;
    };

    return { reserveBytes, releaseBytes: () => addUserBytes(userId, -reservedBytes) };
  };

  return { createReservation };
};
