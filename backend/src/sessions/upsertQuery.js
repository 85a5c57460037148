import { eq, sql } from 'drizzle-orm';
import { sessions, users } from '../db/tables.js';

/**
 * Prepares one statement that advances the user's sync clock and stores the session. It stores nothing if the session is outdated,
 * or if it is larger than the stored version and would take the account over `maxStoredBytes`.
 *
 * Advancing the clock locks the user's row until commit. A user's `storedAt` values are therefore unique and become visible in
 * increasing order, even if the system clock goes back, so a reader that has seen one value has seen all earlier ones.
 * The same lock makes concurrent uploads see one another's effect on `storedBytes`.
 */
export const prepareUpsertQuery = (db) => {
  const advancedUser = db.$with('advanced_user').as(
    db
      .update(users)
      .set({ syncClock: sql`greatest(clock_timestamp(), ${users.syncClock} + interval '1 millisecond')` })
      .where(eq(users.id, sql.placeholder('userId')))
      .returning({ id: users.id, syncClock: users.syncClock, storedBytes: users.storedBytes })
  );

  const addedBytes = sql`${sql.placeholder('byteCount')} - coalesce(octet_length(${sessions.recordJson}), 0)`;
  const newRow = sql`
    select ${advancedUser.id}, ${sql.placeholder('id')}, ${sql.placeholder('updatedAt')}, ${advancedUser.syncClock},
      ${sql.placeholder('recordJson')}
    from ${advancedUser}
    left join ${sessions} on ${sessions.userId} = ${sql.placeholder('userId')} and ${sessions.id} = ${sql.placeholder('id')}
    where ${addedBytes} <= 0 or ${advancedUser.storedBytes} + ${addedBytes} <= ${sql.placeholder('maxStoredBytes')}`;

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
