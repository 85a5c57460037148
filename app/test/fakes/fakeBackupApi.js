import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../src/api/ApiError';
import { deserializeSession, serializeSession } from '../../src/api/sessionPayload';
import { isNoteTooLong } from '../../src/domain/note';

export const EMAIL = 'ada@example.com';
export const SIGN_IN_CODE = '482913';

const MAX_CODE_ATTEMPTS = 5;
const PAGE_SIZE = 2;

/** The server's data. Fake clients that share it behave as phones of one deployment. */
export const createFakeDatabase = () => ({ attemptCounts: new Map(), usersByEmail: new Map(), usersByToken: new Map(), changeCount: 0 });

const createEndpoints = (database) => {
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
      const { syncState, ...fields } = serializeSession(session);
      if (isNoteTooLong(fields.note)) throw new ApiError({ status: 400, code: 'invalid_request', field: 'note' });

      const payload = fields.deleted ? { ...fields, note: '', events: [] } : fields;
      const storedPayload = rows.get(payload.id)?.payload;
      if (storedPayload?.updatedAt >= payload.updatedAt)
        return isDeepStrictEqual(storedPayload, payload) ? null : deserializeSession(storedPayload);

      database.changeCount += 1;
      rows.set(payload.id, { payload, storedAt: new Date(database.changeCount).toISOString() });
      return null;
    },

    listSessions(token, since) {
      const cursor = since ?? new Date(0).toISOString();
      const rows = [...getUser(token).rows.values()].filter((row) => row.storedAt > cursor);
      const page = rows.sort((first, second) => first.storedAt.localeCompare(second.storedAt)).slice(0, PAGE_SIZE);
      return {
        sessions: page.map((row) => deserializeSession(row.payload)),
        nextSince: page.at(-1)?.storedAt ?? cursor,
        hasMore: rows.length > PAGE_SIZE,
      };
    },

    deleteAccount(token) {
      database.usersByEmail.delete(getUser(token).email);
    },

    sendDiagnostic() {},
  };
};

/**
 * Returns an in-memory BackupApi that records its `calls`. Tests may set `delayMs`, and set `failure` to the options of an ApiError
 * (`{}` for unreachable), which applies to all methods or only to `failingMethod`.
 */
export const createFakeBackupApi = (database = createFakeDatabase()) => {
  const api = {
    calls: [],
    delayMs: 0,
    failure: null,
    failingMethod: null,
    listCalls: (method) => api.calls.filter((call) => call.method === method),
    getLastIssuedToken: () => [...database.usersByToken.keys()].at(-1),
    listStoredSessions: (email) => [...database.usersByEmail.get(email).rows.values()].map((row) => row.payload),
  };

  for (const [method, handleRequest] of Object.entries(createEndpoints(database))) {
    api[method] = async (...args) => {
      api.calls.push({ method, args });
      if (api.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, api.delayMs));
      if (api.failure && (api.failingMethod ?? method) === method) throw new ApiError(api.failure);
      return handleRequest(...args);
    };
  }
  return api;
};
