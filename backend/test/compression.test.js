import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { buildSession } from './support/fixtures.js';
import { assertError, sendConcurrently } from './support/responses.js';
import { startTestApi } from './support/testApi.js';

describe('HTTP compression', () => {
  let api;
  before(async () => {
    api = await startTestApi();
  });
  after(() => api?.stop());

  let user;
  beforeEach(async () => {
    user = await api.signIn();
  });

  const session = buildSession({ eventCount: 100 });

  it('stores a gzipped upload', async () => {
    await user.putGzippedSession(session);

    assert.deepEqual(await user.getSessions(), [session]);
  });

  it('rejects a gzipped upload that inflates to over 8 MB', async () => {
    const response = await user.putGzippedSession({ ...session, padding: 'a'.repeat(8 * 1024 * 1024) });

    assertError(response, { status: 413, code: 'body_too_large', field: 'body' });
  });

  for (const [description, path] of [
    ['a page', '/sessions'],
    ['a single session', `/sessions/${session.id}`],
  ]) {
    it(`compresses ${description}`, async () => {
      await user.putSession(session);

      await user.http.get(path).set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
    });
  }

  it('compresses the index', async () => {
    await sendConcurrently(20, () => user.putSession(buildSession()));

    await user.http.get('/sessions/index').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
  });

  it('compresses the stored version that it returns to an outdated upload', async () => {
    const outdatedSession = { ...session, updatedAt: '2020-01-01T00:00:00.000Z' };
    await user.putSession(session);

    await user.putSession(outdatedSession).set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
  });
});
