import { and, eq } from 'drizzle-orm';
import { sessions } from '../db/tables.js';

/** Returns the session or tombstone `id` of `userId`, or null if there is none. */
export const readSession = async (db, { userId, id }) => {
  const [row] = await db
    .select({ recordJson: sessions.recordJson })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.id, id)));
  return row ? JSON.parse(row.recordJson) : null;
};
