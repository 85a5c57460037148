import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { tokens } from '../db/tables.js';

const TOKEN_BYTE_COUNT = 32;
const MAX_IDLE_DAYS = 365;
const RENEWED_EXPIRY = sql`now() + make_interval(days => ${MAX_IDLE_DAYS})`;

/** A token is too long to guess, so its hash needs no key and stays valid when AUTH_SECRET is rotated. */
const hashToken = (token) => createHash('sha256').update(token).digest('hex');

export const createTokenStore = (db) => {
  const findTokenQuery = db
    .select({ userId: tokens.userId, isRenewalDue: lt(tokens.expiresAt, sql`${RENEWED_EXPIRY} - interval '1 day'`) })
    .from(tokens)
    .where(and(eq(tokens.tokenHash, sql.placeholder('tokenHash')), gt(tokens.expiresAt, sql`now()`)))
    .prepare('find_token');

  const issueToken = async (userId) => {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await db.insert(tokens).values({ tokenHash: hashToken(token), userId, expiresAt: RENEWED_EXPIRY });
    return token;
  };

  /** Returns the user id of `token`, or null if it is unknown or expired. Renews its expiry, at most once a day. */
  const authenticateToken = async (token) => {
    const tokenHash = hashToken(token);
    const [row] = await findTokenQuery.execute({ tokenHash });
    if (!row) return null;

    if (row.isRenewalDue) await db.update(tokens).set({ expiresAt: RENEWED_EXPIRY }).where(eq(tokens.tokenHash, tokenHash));
    return row.userId;
  };

  const revokeToken = async (token) => {
    await db.delete(tokens).where(eq(tokens.tokenHash, hashToken(token)));
  };

  return { issueToken, authenticateToken, revokeToken };
};
