import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { buildSession } from './support/fixtures.js';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const VALID_BODY = '{"email":"ada@example.com"}';

describe('malformed requests', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  for (const [description, body, headers] of [
    ['truncated JSON', '{"email":', {}],
    ['a JSON array', '[]', {}],
    ['JSON null', 'null', {}],
    ['a content type other than JSON', VALID_BODY, { 'Content-Type': 'text/plain' }],
    ['an unsupported charset', VALID_BODY, { 'Content-Type': 'application/json; charset=latin1' }],
    ['a body that does not match its Content-Encoding', VALID_BODY, { 'Content-Encoding': 'gzip' }],
  ]) {
    it(`rejects ${description}`, async () => {
      const response = await api.http.post('/auth/request-code').type('json').set(headers).send(body);

      assertError(response, { status: 400, code: 'invalid_request', field: 'body' });
    });
  }

  const session = buildSession();
  const sessionJson = JSON.stringify(session);

  for (const [description, body, headers] of [
    ['no body', '', {}],
    ['truncated JSON', sessionJson.slice(0, -1), {}],
    ['JSON null', 'null', {}],
    ['8 MB of nested arrays', '['.repeat(8 * 1024 * 1024), {}],
    ['a content type other than JSON', sessionJson, { 'Content-Type': 'text/plain' }],
    ['UTF-16', Buffer.from(sessionJson, 'utf16le'), { 'Content-Type': 'application/json; charset=utf-16le' }],
    ['a body that does not match its Content-Encoding', sessionJson, { 'Content-Encoding': 'gzip' }],
    ['truncated gzip', gzipSync(sessionJson).subarray(0, -1), { 'Content-Encoding': 'gzip' }],
  ]) {
    it(`rejects an upload with ${description}`, async () => {
      const user = await api.signIn();

      const response = await user.http.put(`/sessions/${session.id}`).type('json').set(headers).serialize(Buffer.from).send(body);

      assertError(response, { status: 400, code: 'invalid_request', field: 'body' });
    });
  }

  for (const path of ['/auth/request-code', '/auth/verify', '/diagnostics']) {
    it(`rejects a body over 2 KB at ${path}`, async () => {
      const response = await api.http.post(path).send({ padding: 'a'.repeat(2048) });

      assertError(response, { status: 413, code: 'body_too_large', field: 'body' });
    });
  }

  it('rejects invalid percent-encoding in the path', async () => {
    assertError(await api.http.put('/sessions/%E0'), { status: 400, code: 'invalid_request', field: 'path' });
  });

  it('responds 404 in JSON for an unknown route', async () => {
    assertError(await api.http.get('/users'), { status: 404, code: 'not_found' });
  });

  it('grants no cross-origin access', async () => {
    const response = await api.http.options('/sessions').set('Origin', 'http://localhost:8081');

    assert.equal(response.headers['access-control-allow-origin'], undefined);
  });
});
