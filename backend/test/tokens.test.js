import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { createUserClient } from './support/apiClient.js';
import { assertError } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

const INVALID_TOKEN = { status: 401, code: 'invalid_token' };

describe('bearer tokens', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  const backdateTokens = (interval) => api.runQuery('update tokens set expires_at = expires_at - $1::interval', [interval]);

  for (const [method, path] of [
    ['get', '/sessions'],
    ['put', '/sessions/6f1c2a54-8b0e-4d37-9a41-c52e7d90b318'],
    ['post', '/auth/sign-out'],
    ['delete', '/account'],
  ]) {
    it(`requires a token for ${method.toUpperCase()} ${path}`, async () => {
      assertError(await api.http[method](path), INVALID_TOKEN);
    });
  }

  for (const header of ['Bearer unknown', 'Bearer', 'Basic dXNlcg==']) {
    it(`rejects the Authorization header "${header}"`, async () => {
      assertError(await api.http.get('/sessions').set('Authorization', header), INVALID_TOKEN);
    });
  }

  it('checks the token before it parses the body', async () => {
    assertError(await api.http.put('/sessions/1').type('json').send('{'), INVALID_TOKEN);
  });

  it('stores only the SHA-256 hash of a token', async () => {
    const { token, userId } = await api.signIn();

    const rows = await api.runQuery('select token_hash from tokens where user_id = $1', [userId]);

    assert.deepEqual(rows, [{ token_hash: createHash('sha256').update(token).digest('hex') }]);
  });

  it('accepts a token on an instance with a rotated AUTH_SECRET', async () => {
    const { token } = await api.signIn();
    const instance = await api.startInstance({ AUTH_SECRET: 'rotated-secret-with-at-least-32-characters' });

    await createUserClient(instance.url, token).http.get('/sessions').expect(200);
  });

  it('rejects a token after 366 days without use', async () => {
    const user = await api.signIn();
    await backdateTokens('366 days');

    assertError(await user.http.get('/sessions'), INVALID_TOKEN);
  });

  it('renews a token on use', async () => {
    const user = await api.signIn();
    await backdateTokens('364 days');

    await user.getSessions();
    await backdateTokens('364 days');

    await user.http.get('/sessions').expect(200);
  });

  it('revokes the token on sign-out', async () => {
    const user = await api.signIn();

    await user.http.post('/auth/sign-out').expect(204);

    assertError(await user.http.get('/sessions'), INVALID_TOKEN);
  });

  it("keeps the user's other tokens on sign-out", async () => {
    const firstPhone = await api.signIn();
    const secondPhone = await api.signIn(firstPhone.email);

    await firstPhone.http.post('/auth/sign-out').expect(204);

    await secondPhone.http.get('/sessions').expect(200);
  });
});
