import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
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
