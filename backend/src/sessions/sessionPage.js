import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { sessions } from '../db/tables.js';

const MAX_PAGE_SESSION_COUNT = 100;
/** After compression, a page of this size downloads within 10 s at 100 kbit/s, even if its notes are incompressible. */
const MAX_PAGE_BYTES = 192 * 1024;

/** Returns how many of the leading `changes` fit in a page. The first always does, so that paging advances. */
const countFittingChanges = (changes) => {
  let pageBytes = 0;
  for (const [index, { byteCount }] of changes.entries()) {
    pageBytes += byteCount;
    const isOverLimit = index === MAX_PAGE_SESSION_COUNT || pageBytes > MAX_PAGE_BYTES;
    if (isOverLimit) return Math.max(index, 1);
  }
  return changes.length;
};

/** Returns the first page of the sessions of `userId` that were stored after the Date `since`. */
export const readSessionPage = async (db, { userId, since }) => {
  const isChanged = and(eq(sessions.userId, userId), gt(sessions.storedAt, since));

  // octet_length reads only the value's header, so records beyond the page are never loaded.
  const changes = await db
    .select({ storedAt: sessions.storedAt, byteCount: sql`octet_length(${sessions.recordJson})` })
    .from(sessions)
    .where(isChanged)
    .orderBy(sessions.storedAt)
    .limit(MAX_PAGE_SESSION_COUNT + 1);
  if (changes.length === 0) return { sessions: [], nextSince: since, hasMore: false };

  const pageLength = countFittingChanges(changes);
  const nextSince = changes[pageLength - 1].storedAt;
  const rows = await db
    .select({ recordJson: sessions.recordJson })
    .from(sessions)
    .where(and(isChanged, lte(sessions.storedAt, nextSince)))
    .orderBy(sessions.storedAt);

  // A session that was rewritten between the two queries is missing from `rows`. It is now after `nextSince`, and sets `hasMore`.
  return { sessions: rows.map((row) => JSON.parse(row.recordJson)), nextSince, hasMore: rows.length < changes.length };
};
