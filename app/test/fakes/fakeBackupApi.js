import { ApiError } from '../../src/api/ApiError';
import { createEndpoints, createFakeDatabase } from './fakeBackupServer';

export const EMAIL = 'ada@example.com';
export const OTHER_EMAIL = 'grace@example.com';

/**
 * Returns an in-memory BackupApi that records its `calls`. Tests may set `delayMs`, and set `failure` to the options of an ApiError
 * (`{}` for unreachable), which applies to all methods or only to `failingMethod`. With `isResponseLost`, the server handles a request
 * before it fails.
 */
export const createFakeBackupApi = (database = createFakeDatabase()) => {
  const api = {
    database,
    calls: [],
    delayMs: 0,
    failure: null,
    failingMethod: null,
    isResponseLost: false,
    listCalls: (method) => api.calls.filter((call) => call.method === method),
    getLastIssuedToken: () => [...database.usersByToken.keys()].at(-1),
    expireAllTokens: () => database.usersByToken.clear(),
    listStoredSessions: (email) => [...database.usersByEmail.get(email).rows.values()].map((row) => row.payload),
  };

  for (const [method, handleRequest] of Object.entries(createEndpoints(database))) {
    api[method] = async (...args) => {
      api.calls.push({ method, args });
      if (api.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, api.delayMs));

      const sendRequest = async () => handleRequest(...args);
      const isFailing = api.failure !== null && (api.failingMethod ?? method) === method;
      if (!isFailing) return sendRequest();
      if (api.isResponseLost) await Promise.allSettled([sendRequest()]);
      throw new ApiError(api.failure);
    };
  }
  return api;
};
