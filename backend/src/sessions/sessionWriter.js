import { isDeepStrictEqual } from 'node:util';
import { createUserStore } from '../account/userStore.js';
import { createInvalidTokenError } from '../auth/authenticator.js';
import { ApiError } from '../http/ApiError.js';
import { readSession } from './sessionReader.js';
import { prepareUpsertQuery } from './upsertQuery.js';

const BYTES_PER_MB = 1024 * 1024;

/** Deleting a session that the quota refused adds a tombstone, so tombstones have a higher limit. */
const TOMBSTONE_QUOTA_FACTOR = 1.1;

export const createSessionWriter = ({ db, quotaMb }) => {
  const upsertQuery = prepareUpsertQuery(db);
  const userStore = createUserStore(db);
  const quotaBytes = quotaMb * BYTES_PER_MB;

  /** Returns true if the session was stored. */
  const upsertSession = async (userId, { id, updatedAt, deleted, jsonBytes }) => {
    const maxStoredBytes = deleted ? Math.round(quotaBytes * TOMBSTONE_QUOTA_FACTOR) : quotaBytes;
    const { rowCount } = await upsertQuery.execute({
      userId,
      id,
      updatedAt: updatedAt.toISOString(),
      recordJson: jsonBytes,
      byteCount: jsonBytes.length,
      maxStoredBytes,
    });
    return rowCount === 1;
  };

  /**
   * Stores `upload`, a result of `parseUpload`, unless the stored version has the same or a later `updatedAt`.
   * Returns `{ applied: true }` if the stored version now equals it, and otherwise `{ applied: false, session }` with that version.
   * Throws `quota_exceeded` if the account has no space for it.
   */
  const saveSession = async (userId, upload) => {
    const isStored = await upsertSession(userId, upload);
    if (isStored) return { applied: true };

    const storedSession = await readSession(db, { userId, id: upload.id });
    if (storedSession && new Date(storedSession.updatedAt) >= upload.updatedAt) {
      const uploadedSession = JSON.parse(upload.jsonBytes.toString());
      return isDeepStrictEqual(storedSession, uploadedSession) ? { applied: true } : { applied: false, session: storedSession };
    }

    // The account can be deleted after this request was authenticated.
    const hasAccount = await userStore.hasUser(userId);
    if (!hasAccount) throw createInvalidTokenError();

    throw new ApiError('quota_exceeded', `The session would exceed the account's quota of ${quotaMb} MB`);
  };

  return { saveSession };
};
