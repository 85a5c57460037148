import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { sendAbortedUpload } from './abortedUpload.js';
import { createUniqueEmail } from './fixtures.js';

const gzipJson = (value) => gzipSync(JSON.stringify(value));

/** Returns a client that sends `token` with every request. */
export const createUserClient = (url, token) => {
  const http = supertest.agent(url).auth(token, { type: 'bearer' });

  const getPage = async (since) => {
    const response = await http.get('/sessions').query({ since }).expect(200);
    return response.body;
  };

  return {
    http,
    getPage,
    getSessions: async () => (await getPage()).sessions,
    putGzippedSession: (session) =>
      http.put(`/sessions/${session.id}`).type('json').set('Content-Encoding', 'gzip').serialize(gzipJson).send(session),
    sendAbortedUpload: (session, encoding) => sendAbortedUpload({ url, token, session, encoding }),
    putSession: (session) => http.put(`/sessions/${session.id}`).send(session),
  };
};

/** Returns a signed-out client that reads its sign-in codes from `smtpServer`. */
export const createApiClient = (url, smtpServer) => {
  const http = supertest(url);
  const requestCode = (email) => http.post('/auth/request-code').send({ email });
  const verifyCode = ({ email, code }) => http.post('/auth/verify').send({ email, code });

  const obtainCredentials = async (email = createUniqueEmail()) => {
    await requestCode(email).expect(204);
    return { email, code: smtpServer.getLastCode(email) };
  };

  const signIn = async (email) => {
    const credentials = await obtainCredentials(email);
    const { token, userId } = (await verifyCode(credentials).expect(200)).body;
    return { ...credentials, token, userId, ...createUserClient(url, token) };
  };

  return { url, http, requestCode, verifyCode, obtainCredentials, signIn };
};
