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

export const createCodeStore = ({ db, secret }) => {
  const computeHmacs = ({ email, code }) => ({ emailHmac: computeHmac(secret, email), codeHmac: computeHmac(secret, `${email}:${code}`) });

  /** Makes `code` the only valid code for `email`. */
  const saveCode = async ({ email, code }) => {
    const { emailHmac, codeHmac } = computeHmacs({ email, code });
    const values = { codeHmac, attemptCount: 0, expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})` };
    await db
      .insert(signInCodes)
      .values({ emailHmac, ...values })
      .onConflictDoUpdate({ target: signInCodes.emailHmac, set: values });
  };

  /**
   * Deletes the code of `email` if it equals `code`. Otherwise throws `invalid_code` or `too_many_attempts`.
   * Safe under concurrent requests: each increments the count before it compares, and only one can delete the row.
   */
  const consumeCode = async ({ email, code }) => {
    const { emailHmac, codeHmac } = computeHmacs({ email, code });
    const isCurrentCode = and(eq(signInCodes.emailHmac, emailHmac), gt(signInCodes.expiresAt, sql`now()`));

    const [currentCode] = await db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(isCurrentCode)
      .returning();
    if (!currentCode) throw createInvalidCodeError();
    if (currentCode.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new ApiError('too_many_attempts', `code: has had its ${MAX_ATTEMPT_COUNT} attempts`, { field: 'code', retryAfterSec: 0 });
    }

    const { rowCount } = await db.delete(signInCodes).where(and(isCurrentCode, eq(signInCodes.codeHmac, codeHmac)));
    if (rowCount === 0) throw createInvalidCodeError();
  };

  return { saveCode, consumeCode };
};
