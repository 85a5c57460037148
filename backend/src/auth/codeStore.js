import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { signInCodes } from '../db/tables.js';
import { ApiError } from '../http/ApiError.js';
import { computeHmac } from './hmac.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

const createInvalidCodeError = () => new ApiError('invalid_code', 'code: is wrong, expired or already used', { field: 'code' });

/** The client need not wait before it requests a new code. */
const createTooManyAttemptsError = () =>
  new ApiError('too_many_attempts', `code: has had its ${MAX_ATTEMPT_COUNT} attempts`, { field: 'code', retryAfterSec: 0 });

export const createCodeStore = ({ db, secret }) => {
  const computeHmacs = ({ email, code }) => ({ emailHmac: computeHmac(secret, email), codeHmac: computeHmac(secret, `${email}:${code}`) });

  /** Earlier codes of `email` stay valid, because emails can arrive late and in any order. */
  const saveCode = async ({ email, code }) => {
    const hmacs = computeHmacs({ email, code });
    const values = { attemptCount: 0, expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})` };
    await db
      .insert(signInCodes)
      .values({ ...hmacs, ...values })
      .onConflictDoUpdate({ target: [signInCodes.emailHmac, signInCodes.codeHmac], set: values });
  };

  /** Returns true if `code` existed. */
  const deleteCode = async ({ email, code }) => {
    const { emailHmac, codeHmac } = computeHmacs({ email, code });
    const isSameCode = and(eq(signInCodes.emailHmac, emailHmac), eq(signInCodes.codeHmac, codeHmac));
    const { rowCount } = await db.delete(signInCodes).where(isSameCode);
    return rowCount > 0;
  };

  /**
   * Deletes `code` if it is valid for `email`. Otherwise throws `invalid_code` or `too_many_attempts`.
   * An attempt counts against every unexpired code of `email`, so no code is compared with more than MAX_ATTEMPT_COUNT inputs.
   * Safe under concurrent requests: each increments the counts before it compares, and only one can delete the row.
   */
  const consumeCode = async ({ email, code }) => {
    const { emailHmac, codeHmac } = computeHmacs({ email, code });
    const unexpiredRows = await db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(and(eq(signInCodes.emailHmac, emailHmac), gt(signInCodes.expiresAt, sql`now()`)))
      .returning();
    if (unexpiredRows.length === 0) throw createInvalidCodeError();

    const validRows = unexpiredRows.filter((row) => row.attemptCount <= MAX_ATTEMPT_COUNT);
    if (validRows.length === 0) throw createTooManyAttemptsError();
    if (!validRows.some((row) => row.codeHmac === codeHmac)) throw createInvalidCodeError();

    const isDeleted = await deleteCode({ email, code });
    if (!isDeleted) throw createInvalidCodeError();
  };

  return { saveCode, deleteCode, consumeCode };
};
