import { and, eq, gt } from 'drizzle-orm';
import { sessions } from '../db/tables.js';

/** After compression, a page of this size downloads within 10 s at 100 kbit/s. */
const MAX_PAGE_ENTRY_COUNT = 2000;

/** Returns a page of `{ id, updatedAt, deleted }` for the sessions of `userId`, from the first id or from the one that follows `after`. */
export const readIndexPage = async (db, { userId, after }) => {
  const rows = await db
    .select({ id: sessions.id, updatedAt: sessions.updatedAt, deleted: sessions.deleted })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), after ? gt(sessions.id, after) : undefined))
    .orderBy(sessions.id)
    .limit(MAX_PAGE_ENTRY_COUNT + 1);

  const entries = rows.slice(0, MAX_PAGE_ENTRY_COUNT);
  const hasMore = rows.length > entries.length;
  return { entries, nextAfter: hasMore ? entries.at(-1).id : null };
};
