import { and, eq, sql } from 'drizzle-orm';
import { createInvalidTokenError } from '../auth/authenticator.js';
import { sessions, users } from '../db/tables.js';

/**
 * Prepares one statement that advances the user's sync clock and stores the session unless it is outdated.
 *
 * Advancing the clock locks the user's row until commit. A user's `storedAt` values are therefore unique and become visible in
 * increasing order, even if the system clock goes back, so a reader that has seen one value has seen all earlier ones.
 */
const prepareUpsertQuery = (db) => {
  const advancedUser = db.$with('advanced_user').as(
    db
      .update(users)
      .set({ syncClock: sql`greatest(clock_timestamp(), ${users.syncClock} + interval '1 millisecond')` })
      .where(eq(users.id, sql.placeholder('userId')))
      .returning({ id: users.id, syncClock: users.syncClock })
  );

  const newRow = db
    .select({
      userId: advancedUser.id,
      id: sql`${sql.placeholder('id')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
      storedAt: advancedUser.syncClock,
      recordJson: sql`${sql.placeholder('recordJson')}`,
    })
    .from(advancedUser);

  return db
    .with(advancedUser)
    .insert(sessions)
    .select(newRow)
    .onConflictDoUpdate({
      target: [sessions.userId, sessions.id],
      set: { updatedAt: sql`excluded.updated_at`, storedAt: sql`excluded.stored_at`, recordJson: sql`excluded.record_json` },
      setWhere: sql`excluded.updated_at > ${sessions.updatedAt}`,
    })
    .prepare('upsert_session');
};

const eraseDeletedContent = (session) => (session.deleted ? { ...session, note: '', events: [] } : session);

export const createSessionWriter = (db) => {
  const upsertQuery = prepareUpsertQuery(db);

  /**
   * Stores `session` unless the stored version has the same or a later `updatedAt`.
   * Returns `{ applied: true }` if the stored version now equals `session`, and otherwise `{ applied: false, session }` with that version.
   * `session` must come from `sessionSchema`, whose fixed key order gives equal records equal JSON.
   */
  const saveSession = async (userId, session) => {
    const recordJson = JSON.stringify(eraseDeletedContent(session));
    const updatedAt = new Date(session.updatedAt).toISOString();
    const { rowCount } = await upsertQuery.execute({ userId, id: session.id, updatedAt, recordJson });
    if (rowCount === 1) return { applied: true };

    const [storedRow] = await db
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, userId), eq(sessions.id, session.id)));
    // The account was deleted after this request was authenticated.
    if (!storedRow) throw createInvalidTokenError();

    return storedRow.recordJson === recordJson ? { applied: true } : { applied: false, session: JSON.parse(storedRow.recordJson) };
  };

  return { saveSession };
};
