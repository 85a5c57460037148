import { create as createAxios } from 'axios';
import { ApiError } from './ApiError';
import { deserializePage, deserializeSession, deserializeUploadResult, serializeSession } from './sessionPayload';

const REQUEST_TIMEOUT_MS = 10000;
const API_HEADER_NAME = 'steady-cpr-api';

// With this header, React Native gzips a string body natively. Android drops the header from a binary body, so no library can do it.
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

const createApiError = ({ status, data, headers }) =>
  new ApiError({ status, code: data?.error?.code, field: data?.error?.field, retryAfterSec: Number(headers['retry-after']) || null });

export const isApiUrlAllowed = (url, { isDevelopment }) => Boolean(url) && (isDevelopment || url.startsWith('https://'));

/**
 * Returns the client of the backup API at `baseUrl`. Every method rejects with an ApiError. A session is `{ record, events }`.
 * `adapter` is axios's transport, by default React Native's XMLHttpRequest.
 */
export const createBackupApi = ({ baseUrl, adapter, timeoutMs = REQUEST_TIMEOUT_MS }) => {
  const client = createAxios({
    adapter,
    baseURL: baseUrl,
    timeout: timeoutMs,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    validateStatus: () => true,
  });

  const fetchResponse = async ({ token, headers, ...config }) => {
    // On iOS `timeout` limits only idle time, so the whole request also has a deadline.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const tokenHeaders = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return await client.request({ ...config, headers: { ...headers, ...tokenHeaders }, signal: controller.signal });
    } catch (cause) {
      throw new ApiError({ status: null, cause });
    } finally {
      clearTimeout(timer);
    }
  };

  const sendRequest = async (config) => {
    const response = await fetchResponse(config);
    // A response without the header comes from a proxy or a captive portal, so its status says nothing about the request.
    if (!response.headers[API_HEADER_NAME]) throw new ApiError({ status: null });
    if (response.status >= 300) throw createApiError(response);
    return response.data;
  };

  return {
    requestCode: (email) => sendRequest({ method: 'post', url: '/auth/request-code', data: { email } }),

    verifyCode: (email, code) => sendRequest({ method: 'post', url: '/auth/verify', data: { email, code } }),

    revokeToken: (token) => sendRequest({ method: 'post', url: '/auth/sign-out', token }),

    async putSession(token, session) {
      const url = `/sessions/${session.record.id}`;
      const result = await sendRequest({ method: 'put', url, headers: GZIP_HEADERS, data: serializeSession(session), token });
      return deserializeUploadResult(result);
    },

    /** Resolves with null if the account holds no session with `id` that this release can read. */
    async getSession(token, id) {
      try {
        const payload = await sendRequest({ method: 'get', url: `/sessions/${id}`, token });
        return deserializeSession(payload);
      } catch (error) {
        if (error.code === 'session_not_found') return null;
        throw error;
      }
    },

    async listSessions(token, since) {
      const page = await sendRequest({ method: 'get', url: '/sessions', params: { since }, token });
      return deserializePage(page);
    },

    /** Resolves with `{ entries, nextAfter }`. An entry is `{ id, updatedAt, deleted }`. */
    listIndex: (token, after) => sendRequest({ method: 'get', url: '/sessions/index', params: { after }, token }),

    deleteAccount: (token) => sendRequest({ method: 'delete', url: '/account', token }),

    sendDiagnostic: (diagnostic) => sendRequest({ method: 'post', url: '/diagnostics', data: diagnostic }),
  };
};
