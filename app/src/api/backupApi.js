import { create as createAxios } from 'axios';
import { ApiError } from './ApiError';
import { deserializeSession, serializeSession } from './sessionPayload';

const REQUEST_TIMEOUT_MS = 10000;

const createApiError = (response) =>
  new ApiError({
    status: response?.status,
    code: response?.data?.error?.code,
    field: response?.data?.error?.field,
    retryAfterSec: Number(response?.headers['retry-after']) || null,
  });

export const isApiUrlAllowed = (url, { isDevelopment }) => Boolean(url) && (isDevelopment || url.startsWith('https://'));

/** Returns the client of the backup API at `baseUrl`. Every method rejects with an ApiError. A session is `{ record, events }`. */
export const createBackupApi = ({ baseUrl, timeoutMs = REQUEST_TIMEOUT_MS }) => {
  const client = createAxios({ baseURL: baseUrl, timeout: timeoutMs });

  const sendRequest = async ({ token, ...config }) => {
    // On iOS `timeout` limits only idle time, so the whole request also has a deadline.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await client.request({ ...config, headers, signal: controller.signal });
      return response.data;
    } catch (error) {
      throw createApiError(error.response);
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    requestCode: (email) => sendRequest({ method: 'post', url: '/auth/request-code', data: { email } }),

    verifyCode: (email, code) => sendRequest({ method: 'post', url: '/auth/verify', data: { email, code } }),

    revokeToken: (token) => sendRequest({ method: 'post', url: '/auth/sign-out', token }),

    /** Resolves with null if `session` was stored, or with the server's version if that one won. */
    async putSession(token, session) {
      const result = await sendRequest({ method: 'put', url: `/sessions/${session.record.id}`, data: serializeSession(session), token });
      return result.applied ? null : deserializeSession(result.session);
    },

    async listSessions(token, since) {
      const page = await sendRequest({ method: 'get', url: '/sessions', params: { since }, token });
      return { ...page, sessions: page.sessions.map(deserializeSession) };
    },

    deleteAccount: (token) => sendRequest({ method: 'delete', url: '/account', token }),

    sendDiagnostic: (diagnostic) => sendRequest({ method: 'post', url: '/diagnostics', data: diagnostic }),
  };
};
