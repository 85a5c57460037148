/* The API's endpoints on an in-memory database. dev/api/backupApiContract.test.js checks them against the real server. */
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../src/api/ApiError';
import { deserializePage, deserializeSession, deserializeUploadResult, serializeSession } from '../../src/api/sessionPayload';
import { isNoteTooLong } from '../../src/domain/note';

export const SIGN_IN_CODE = '482913';

const MAX_CODE_ATTEMPTS = 5;
const PAGE_SIZE = 2;
const INDEX_PAGE_SIZE = 3;

/** The server's data. Fake clients that share it behave as phones of one deployment. */
export const createFakeDatabase = () => ({ attemptCounts: new Map(), usersByEmail: new Map(), usersByToken: new Map(), changeCount: 0 });

/** Dumps the sessions of every user, and returns a function that restores that dump. */
export const dumpDatabase = (database) => {
  const rowsByUser = [...database.usersByEmail.values()].map((user) => [user, new Map(user.rows)]);
  return () => {
    for (const [user, rows] of rowsByUser) user.rows = new Map(rows);
  };
};

export const createEndpoints = (database) => {
  const getUser = (token) => {
    const user = database.usersByToken.get(token);
    if (!user || database.usersByEmail.get(user.email) !== user) throw new ApiError({ status: 401, code: 'invalid_token' });
    return user;
  };

  return {
    requestCode(email) {
      database.attemptCounts.set(email, 0);
    },

    verifyCode(email, code) {
      const attemptCount = database.attemptCounts.get(email);
      if (attemptCount >= MAX_CODE_ATTEMPTS) throw new ApiError({ status: 429, code: 'too_many_attempts' });
      if (attemptCount !== undefined) database.attemptCounts.set(email, attemptCount + 1);
      if (attemptCount === undefined || code !== SIGN_IN_CODE) throw new ApiError({ status: 400, code: 'invalid_code' });

      const user = database.usersByEmail.get(email) ?? { userId: randomUUID(), email, rows: new Map() };
      const token = randomUUID();
      database.attemptCounts.delete(email);
      database.usersByEmail.set(email, user);
      database.usersByToken.set(token, user);
      return { token, userId: user.userId };
    },

    revokeToken(token) {
      database.usersByToken.delete(token);
    },

    putSession(token, session) {
      const { rows } = getUser(token);
      const fields = serializeSession(session);
      if (isNoteTooLong(fields.note)) throw new ApiError({ status: 400, code: 'invalid_request', field: 'note' });

      const payload = fields.deleted ? { ...fields, note: '', events: [] } : fields;
      const storedPayload = rows.get(payload.id)?.payload;
      if (storedPayload?.updatedAt >= payload.updatedAt) {
        return deserializeUploadResult({ applied: isDeepStrictEqual(storedPayload, payload), session: storedPayload });
      }

      database.changeCount += 1;
      rows.set(payload.id, { payload, storedAt: new Date(database.changeCount).toISOString() });
      return deserializeUploadResult({ applied: true });
    },

    getSession(token, id) {
      const row = getUser(token).rows.get(id);
      return row ? deserializeSession(row.payload) : null;
    },

    listSessions(token, since) {
      const cursor = since ?? new Date(0).toISOString();
      const rows = [...getUser(token).rows.values()].filter((row) => row.storedAt > cursor);
      const pageRows = rows.sort((first, second) => first.storedAt.localeCompare(second.storedAt)).slice(0, PAGE_SIZE);
      return deserializePage({
        sessions: pageRows.map((row) => row.payload),
        nextSince: pageRows.at(-1)?.storedAt ?? cursor,
        hasMore: rows.length > PAGE_SIZE,
      });
    },

    listIndex(token, after) {
      const { rows } = getUser(token);
      const ids = [...rows.keys()].filter((id) => id > (after ?? '')).sort();
      const payloads = ids.slice(0, INDEX_PAGE_SIZE).map((id) => rows.get(id).payload);
      const entries = payloads.map(({ id, updatedAt, deleted }) => ({ id, updatedAt, deleted }));
      return { entries, nextAfter: ids.length > INDEX_PAGE_SIZE ? entries.at(-1).id : null };
    },

    deleteAccount(token) {
      database.usersByEmail.delete(getUser(token).email);
    },

    sendDiagnostic() {},
  };
};
