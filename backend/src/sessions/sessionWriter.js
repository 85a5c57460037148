import { isDeepStrictEqual } from 'node:util';
import { createUserStore } from '../account/userStore.js';
import { createInvalidTokenError } from '../auth/authenticator.js';
import { ApiError } from '../http/ApiError.js';
import { readSession } from './sessionReader.js';
import { prepareUpsertQuery } from './upsertQuery.js';

const BYTES_PER_MB = 1024 * 1024;

/** Deleting a session that the quota refused adds a tombstone, so tombstones have a higher limit. */
const TOMBSTONE_QUOTA_FACTOR = 1.1;

/** Erases the content of a deleted session. `deleted` and `events` must be the last keys, for the column `sessions.deleted`. */
const convertToStoredForm = ({ deleted, events, ...fields }) =>
  deleted ? { ...fields, note: '', deleted, events: [] } : { ...fields, deleted, events };

export const createSessionWriter = ({ db, quotaMb }) => {
  const upsertQuery = prepareUpsertQuery(db);
  const userStore = createUserStore(db);
  const quotaBytes = quotaMb * BYTES_PER_MB;

  /** Returns true if `session` was stored. */
  const upsertSession = async (userId, session) => {
    const recordJson = JSON.stringify(session);
    const { rowCount } = await upsertQuery.execute({
      userId,
      id: session.id,
      updatedAt: new Date(session.updatedAt).toISOString(),
      recordJson,
      byteCount: Buffer.byteLength(recordJson),
      maxStoredBytes: session.deleted ? Math.round(quotaBytes * TOMBSTONE_QUOTA_FACTOR) : quotaBytes,
    });
    return rowCount === 1;
  };

  /**
   * Stores `upload`, a result of `parseSession`, unless the stored version has the same or a later `updatedAt`.
   * Returns `{ applied: true }` if the stored version now equals it, and otherwise `{ applied: false, session }` with that version.
   * Throws `quota_exceeded` if the account has no space for it.
   */
  const saveSession = async (userId, upload) => {
    const session = convertToStoredForm(upload);
    if (await upsertSession(userId, session)) return { applied: true };

    const storedSession = await readSession(db, { userId, id: session.id });
    if (isDeepStrictEqual(storedSession, session)) return { applied: true };

    const isOutdated = storedSession !== null && Date.parse(storedSession.updatedAt) >= Date.parse(session.updatedAt);
    if (isOutdated) return { applied: false, session: storedSession };

    // The account can be deleted after this request was authenticated.
    const hasAccount = await userStore.hasUser(userId);
    if (!hasAccount) throw createInvalidTokenError();

    throw new ApiError('quota_exceeded', `The session would exceed the account's quota of ${quotaMb} MB`);
  };

  return { saveSession };
};
