import { eq } from 'drizzle-orm';
import { users } from '../db/tables.js';

export const createUserStore = (db) => {
  const findOrCreateUser = async (email) => {
    // The update changes nothing, but unlike DO NOTHING it returns the existing row.
    const [user] = await db.insert(users).values({ email }).onConflictDoUpdate({ target: users.email, set: { email } }).returning();
    return user;
  };

  const hasUser = async (userId) => {
    const rowCount = await db.$count(users, eq(users.id, userId));
    return rowCount > 0;
  };

  /** Also deletes the user's sessions and tokens, by cascade. */
  const deleteUser = async (userId) => {
    await db.delete(users).where(eq(users.id, userId));
  };

  return { findOrCreateUser, hasUser, deleteUser };
};
